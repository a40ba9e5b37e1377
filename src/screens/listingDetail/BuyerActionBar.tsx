import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'react-redux';

import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { tw } from '../../constants/theme';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { selectUserId } from '../../store/sessionSlice';
import type { RootState } from '../../store/types';
import type { ListingDetailProps } from './types';

export function BuyerActionBar({
  listing,
}: ListingDetailProps): ReactElement | null {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const runVerified = useVerifiedAction(
    'Message sellers and make offers. Signing up takes about a minute.',
  );
  if (listing.status !== 'active') {
    return null;
  }
  const openChat = (startsWithOffer: boolean): void =>
    runVerified(() => {
      // A guest may have signed in as the seller.
      if (selectUserId(store.getState()) !== listing.sellerId) {
        navigation.navigate('Chat', { listingId: listing.id, startsWithOffer });
      }
    });
  return (
    <ActionBar>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {listing.priceType === 'negotiable' && (
          <Button
            label="Make Offer"
            variant="secondary"
            onPress={() => openChat(true)}
            style={tw`grow px-2.5`}
          />
        )}
        <Button
          label="Message Seller"
          icon={MessageCircle}
          onPress={() => openChat(false)}
          style={tw`grow-2 px-2.5`}
        />
      </View>
    </ActionBar>
  );
}
