import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconGlyph } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import {
  type OwnedListing,
  type OwnerAction,
  useOwnerActions,
} from './OwnerActionsContext';

type ActionButton = Pick<ButtonProps, 'label' | 'icon' | 'variant'> & {
  action: OwnerAction;
};

type RowContent = {
  buttons: ActionButton[];
  iconButton?: ActionButton & { icon: IconGlyph };
};

const DELETE_BUTTON = {
  action: 'delete',
  label: 'Delete',
  icon: Trash,
} as const;

const CONTENT_BY_STATUS: Record<OwnedListing['status'], RowContent> = {
  active: {
    buttons: [
      { action: 'edit', label: 'Edit' },
      { action: 'markSold', label: 'Mark Sold' },
      {
        action: 'feature',
        label: 'Feature',
        icon: Zap,
        variant: 'featuredSecondary',
      },
    ],
    iconButton: { action: 'showMenu', label: 'More actions', icon: Ellipsis },
  },
  sold: {
    buttons: [
      { action: 'relist', label: 'Relist', icon: RotateCcw },
      { action: 'sellSimilar', label: 'Sell similar', icon: Copy },
    ],
    iconButton: DELETE_BUTTON,
  },
  hidden: { buttons: [DELETE_BUTTON] },
  deleted: { buttons: [] },
};

export type OwnerActionRowProps = { listing: OwnedListing };

/** The seller's actions for a listing's status. Requires an OwnerActionsProvider. */
export function OwnerActionRow({ listing }: OwnerActionRowProps): ReactElement {
  const { runningAction, runAction } = useOwnerActions();
  const isOffline = useAppSelector(selectIsOffline);
  const { buttons, iconButton } = CONTENT_BY_STATUS[listing.status];
  return (
    <View
      role="group"
      aria-label={`Manage ${listing.title}`}
      style={tw`flex-row flex-wrap items-center gap-1.5`}
    >
      {buttons.map(({ action, variant = 'secondary', ...button }) => (
        <Button
          key={action}
          size="small"
          variant={variant}
          isLoading={
            runningAction?.listingId === listing.id &&
            runningAction.action === action
          }
          isDisabled={isOffline}
          onPress={() => runAction(action, listing)}
          style={tw`min-w-11 grow px-1`}
          {...button}
        />
      ))}
      {iconButton && (
        <IconButton
          label={iconButton.label}
          icon={iconButton.icon}
          variant="elevated"
          size={40}
          color="secondary"
          isDisabled={isOffline}
          onPress={() => runAction(iconButton.action, listing)}
        />
      )}
    </View>
  );
}
