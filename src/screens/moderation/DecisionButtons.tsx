import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/ui/Button';
import { tw } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import {
  type ActionType,
  isQueueItem,
  type ModerationItem,
  type Subject,
} from './types';
import { useDecision } from './useDecision';

const BUTTONS: Record<
  ActionType,
  Pick<ButtonProps, 'label' | 'icon' | 'variant'>
> = {
  dismiss: { label: 'Dismiss', variant: 'secondary' },
  hide: { label: 'Hide', icon: EyeOff, variant: 'danger' },
  suspend: { label: 'Suspend', icon: Ban, variant: 'danger' },
  restore: { label: 'Restore', icon: RotateCw, variant: 'secondary' },
  reinstate: { label: 'Reinstate', icon: RotateCw, variant: 'secondary' },
};

function listActionTypes(item: ModerationItem): ActionType[] {
  const { type, state } = item.target;
  if (isQueueItem(item)) {
    const restriction = type === 'user' ? 'suspend' : 'hide';
    return state === 'public' ? ['dismiss', restriction] : ['dismiss'];
  }
  const reversal = type === 'user' ? 'reinstate' : 'restore';
  return item.isInEffect && state === 'restricted' ? [reversal] : [];
}

export type DecisionButtonsProps = {
  item: ModerationItem;
  /** Asks for the reason of a Hide or suspension. */
  onRestrict: (subject: Subject) => void;
};

export function DecisionButtons({
  item,
  onRestrict,
}: DecisionButtonsProps): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const decision = useDecision();
  const actionTypes = listActionTypes(item);
  if (actionTypes.length === 0) {
    return null;
  }
  return (
    <View style={tw`flex-row gap-2`}>
      {actionTypes.map(type => (
        <Button
          key={type}
          {...BUTTONS[type]}
          size="small"
          isDisabled={isOffline}
          isLoading={decision.isPending(type, item.target)}
          onPress={() =>
            type === 'hide' || type === 'suspend'
              ? onRestrict(item.target)
              : decision.apply(type, item.target)
          }
          style={tw`flex-1`}
        />
      ))}
    </View>
  );
}
