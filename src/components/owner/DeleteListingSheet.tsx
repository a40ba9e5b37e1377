import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/errors';
import { useDeleteListingMutation } from '../../services/api/myListingsApi';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useShowToast } from '../ui/Toast';
import type { SheetController } from '../ui/useSheet';
import { FeaturedWarning } from './FeaturedWarning';
import type { OwnedListing } from './OwnerActionsContext';

export type DeleteListingSheetProps = {
  sheet: SheetController;
  listing: OwnedListing;
  onDeleted?: () => void;
};

export function DeleteListingSheet({
  sheet,
  listing,
  onDeleted,
}: DeleteListingSheetProps): ReactElement {
  const showToast = useShowToast();
  const [deleteListing, { isLoading, error }] = useDeleteListingMutation();

  const confirmDeletion = async (): Promise<void> => {
    const result = await deleteListing(listing.id);
    if (!result.error) {
      showToast({ message: 'Listing deleted' });
      sheet.closeThen(() => onDeleted?.());
    }
  };

  return (
    <ConfirmSheet
      sheet={sheet}
      title="Delete this listing?"
      message={`“${listing.title}” is removed for good. Your chats about it stay in your Inbox.`}
      confirmLabel="Delete listing"
      offlineLabel="Connect to delete"
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={() => void confirmDeletion()}
    >
      <FeaturedWarning listing={listing} />
    </ConfirmSheet>
  );
}
