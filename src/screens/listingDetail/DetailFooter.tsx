import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import type { ListingDetailProps } from './types';

export function DetailFooter({
  listing,
}: ListingDetailProps): ReactElement | null {
  const navigation = useNavigation();
  const isOwner = useAppSelector(selectUserId) === listing.sellerId;
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOwner || listing.status === 'hidden') {
    return null;
  }
  return (
    <ActionBar>
      <Button
        label={isOffline ? 'Connect to edit' : 'Edit listing'}
        icon={Pencil}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() =>
          navigation.navigate('EditListing', { listingId: listing.id })
        }
      />
    </ActionBar>
  );
}
