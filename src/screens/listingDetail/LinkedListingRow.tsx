import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingCardProps } from '../../components/listing/types';
import { Icon } from '../../components/ui/Icon';
import { Photo } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';

/** Pushes the listing, so that Back returns to the one that links to it. The children follow the title. */
export function LinkedListingRow({
  listing,
  children,
}: PropsWithChildren<ListingCardProps>): ReactElement {
  const navigation = useNavigation();
  const params = { listingId: listing.id, card: listing };
  return (
    <Touchable
      role="link"
      onPress={() =>
        navigation.dispatch(StackActions.push('ListingDetail', params))
      }
      style={tw`flex-row items-center gap-3 p-2.5`}
    >
      <Photo
        uri={listing.thumbnailUrl}
        style={[
          tw`size-14 rounded-xl`,
          listing.status === 'sold' && tw`opacity-40`,
        ]}
      />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="cardTitle" numberOfLines={2}>
          {listing.title}
        </Text>
        <View style={tw`flex-row items-center gap-2`}>{children}</View>
      </View>
      <Icon glyph={ChevronRight} size={18} color="tertiary" />
    </Touchable>
  );
}
