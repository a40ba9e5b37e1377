import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { OptionRow } from '../ui/OptionRow';
import { Text } from '../ui/Text';
import type { SheetController } from '../ui/useSheet';
import { FeaturedWarning } from './FeaturedWarning';
import type { OwnedListing } from './OwnerActionsContext';
import { useStatusChanges } from './useStatusChanges';

const UNNAMED_BUYER = { id: null, displayName: 'Someone else' };

export type MarkSoldSheetProps = {
  sheet: SheetController;
  listing: OwnedListing;
  buyers: Schemas['PublicUser'][];
};

export function MarkSoldSheet({
  sheet,
  listing,
  buyers,
}: MarkSoldSheetProps): ReactElement {
  const { markSold } = useStatusChanges();
  const [buyerId, setBuyerId] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const confirmSale = (): void => {
    setIsSubmitting(true);
    setErrorMessage(undefined);
    markSold(listing.id, buyerId).then(sheet.close, (error: unknown) => {
      setErrorMessage(getErrorMessage(error));
      setIsSubmitting(false);
    });
  };

  return (
    <ConfirmSheet
      sheet={sheet}
      title="Mark as sold?"
      message={`“${listing.title}” leaves Browse and Search. You can relist it any time.`}
      confirmLabel="Mark as sold"
      offlineLabel="Connect to mark as sold"
      confirmVariant="primary"
      isLoading={isSubmitting}
      error={errorMessage}
      onConfirm={confirmSale}
    >
      <FeaturedWarning listing={listing} />
      {buyers.length > 0 && (
        <View role="radiogroup" aria-label="Who bought it?">
          <Text variant="label" color="tertiary">
            Who bought it?
          </Text>
          {[...buyers, UNNAMED_BUYER].map(({ id, displayName }) => (
            <OptionRow
              key={id ?? 'unnamed'}
              label={displayName}
              isSelected={id === buyerId}
              onPress={() => setBuyerId(id)}
            />
          ))}
        </View>
      )}
    </ConfirmSheet>
  );
}
