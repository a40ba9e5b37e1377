import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from '../ui/Touchable';
import type { ListingCardProps } from './types';

export type ListingLinkProps = ListingCardProps & TouchableProps;

/** Opens Listing Detail, which shows the card's data while the rest loads. */
export function ListingLink({
  listing,
  ...props
}: ListingLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() =>
        navigation.navigate('ListingDetail', {
          listingId: listing.id,
          card: listing,
        })
      }
      {...props}
    />
  );
}
