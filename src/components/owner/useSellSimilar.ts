import { useNavigation } from '@react-navigation/native';

import { usePlatform } from '../../platform/PlatformContext';
import { listingsApi } from '../../services/api/listingsApi';
import { prefillDraft } from '../../store/draftThunks';
import { useAppDispatch } from '../../store/hooks';
import { convertToFormValues } from '../listingForm/conversion';
import { useShowToast } from '../ui/Toast';

/** Returns a function that replaces the draft with a listing's fields, and opens Sell. */
export function useSellSimilar(): (listingId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { locale } = usePlatform();
  const [fetchListing] = listingsApi.useLazyGetListingQuery();

  return async listingId => {
    const listing = await fetchListing(listingId).unwrap();
    dispatch(prefillDraft(convertToFormValues(listing, locale)));
    navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true });
    showToast({ message: 'Details copied. Add new photos.' });
  };
}
