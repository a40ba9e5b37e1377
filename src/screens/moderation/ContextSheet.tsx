import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getPublicName } from '../../components/account/publicName';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import type { SheetController } from '../../components/ui/useSheet';
import { TARGET_TYPE_LABELS } from '../../constants/reportLabels';
import type { DecisionButtonsProps } from './DecisionButtons';
import { OUTCOME_LABELS } from './labels';
import { ReportNotes } from './ReportNotes';
import { TargetSummary } from './TargetSummary';
import { isQueueItem } from './types';

export type ContextSheetProps = DecisionButtonsProps & {
  sheet: SheetController;
};

/** The whole content, what was said about it, and the ways to its listing and owner. */
export function ContextSheet({
  sheet,
  item,
  onRestrict,
}: ContextSheetProps): ReactElement {
  const navigation = useNavigation();
  const { target } = item;
  const { owner, listingId } = target;
  const ownerName = owner ? getPublicName(owner) : '';
  return (
    <Sheet sheet={sheet} title={TARGET_TYPE_LABELS[target.type]}>
      <TargetSummary
        target={target}
        caption={owner && target.type !== 'user' ? `By ${ownerName}` : ''}
      />
      {target.text ? <Text selectable>{target.text}</Text> : null}
      {isQueueItem(item) ? (
        <ReportNotes item={item} />
      ) : (
        <Text color="secondary">
          {OUTCOME_LABELS[item.type]} by {item.moderatorName}
          {item.reason ? `: “${item.reason}”` : '.'}
        </Text>
      )}
      {owner && (
        <ListGroup>
          {listingId && (
            <ListRow
              label="Open listing"
              icon={Tag}
              onPress={() =>
                sheet.closeThen(() =>
                  navigation.navigate('ListingDetail', { listingId }),
                )
              }
            />
          )}
          <ListRow
            label="Open profile"
            icon={UserRound}
            value={target.isOwnerSuspended ? 'Suspended' : undefined}
            onPress={() =>
              sheet.closeThen(() =>
                navigation.navigate('Seller', { sellerId: owner.id }),
              )
            }
          />
          {!target.isOwnerSuspended && (
            <ListRow
              label={`Suspend ${ownerName}`}
              icon={Ban}
              variant="danger"
              onPress={() =>
                sheet.closeThen(() =>
                  onRestrict({ type: 'user', id: owner.id, title: ownerName }),
                )
              }
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
