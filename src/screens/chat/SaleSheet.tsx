import type { ReactElement } from 'react';

import { getPublicName } from '../../components/account/publicName';
import { FeaturedWarning } from '../../components/owner/FeaturedWarning';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import type { SheetController } from '../../components/ui/useSheet';
import { useGetListingQuery } from '../../services/api/listingsApi';
import { useMarkListingSoldMutation } from '../../services/api/myListingsApi';
import type { ConversationProps } from './types';
import { useConversationAction } from './useConversationAction';

export type SaleSheetProps = ConversationProps & { sheet: SheetController };

/** Marks the listing as sold to the conversation's buyer. */
export function SaleSheet({
  sheet,
  conversation: { id, listing, buyerId, counterpart },
}: SaleSheetProps): ReactElement {
  const [markListingSold] = useMarkListingSoldMutation();
  // A card lacks `featuredUntil`.
  const { currentData: detail } = useGetListingQuery(listing.id, {
    skip: !sheet.isOpen || !listing.isFeatured,
  });
  const { run } = useConversationAction(id);
  const confirmSale = (): void => {
    sheet.close();
    void run(
      markListingSold({ listingId: listing.id, buyerId }),
      'Marked as sold',
    );
  };
  return (
    <ConfirmSheet
      sheet={sheet}
      title={`Sold to ${getPublicName(counterpart)}?`}
      message={`“${listing.title}” leaves Browse and Search. You can relist it any time.`}
      confirmLabel="Mark as sold"
      offlineLabel="Connect to mark as sold"
      confirmVariant="primary"
      onConfirm={confirmSale}
    >
      {detail && <FeaturedWarning listing={detail} />}
    </ConfirmSheet>
  );
}
