import {
  useMarkListingSoldMutation,
  useRelistListingMutation,
} from '../../services/api/myListingsApi';
import { useShowToast } from '../ui/Toast';
import { useShowError } from '../ui/useShowError';

export type StatusChanges = {
  markSold: (listingId: string, buyerId: string | null) => Promise<void>;
  relist: (listingId: string) => Promise<void>;
};

/** Each change confirms its success with a toast, and rejects with the API's error. */
export function useStatusChanges(): StatusChanges {
  const showToast = useShowToast();
  const showError = useShowError();
  const [markListingSold] = useMarkListingSoldMutation();
  const [relistListing] = useRelistListingMutation();

  const relist = async (listingId: string): Promise<void> => {
    await relistListing(listingId).unwrap();
    showToast({ message: 'Back on sale' });
  };

  const undoSale = (listingId: string): void => {
    relist(listingId).catch(showError);
  };

  return {
    relist,
    async markSold(listingId, buyerId) {
      await markListingSold({ listingId, buyerId }).unwrap();
      showToast({
        message: 'Marked as sold',
        action: { label: 'Undo', onPress: () => undoSale(listingId) },
      });
    },
  };
}
