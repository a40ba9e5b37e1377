import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPublicName } from '../../components/account/publicName';
import { BusinessBadge } from '../../components/seller/BusinessBadge';
import { Avatar } from '../../components/ui/Avatar';
import { CARD_STYLE } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import { useGetSellerQuery } from '../../services/api/sellersApi';
import type { Schemas } from '../../services/api/types';
import { formatNumber, joinParts } from '../../utils/text';

export type SellerCardProps = { seller: Schemas['PublicUser'] };

/** Only a user with a verified e-mail address and phone number can post. */
export function SellerCard({ seller }: SellerCardProps): ReactElement {
  const navigation = useNavigation();
  const soldCount = useGetSellerQuery(seller.id).currentData?.soldCount ?? 0;
  const name = getPublicName(seller);
  const joinYear = new Date(seller.createdAt).getFullYear();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Seller', { sellerId: seller.id })}
      style={[CARD_STYLE, tw`flex-row items-center gap-3 p-3.5`]}
    >
      <Avatar name={name} uri={seller.avatarUrl} size={48} />
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text variant="cardTitle" style={tw`shrink`}>
            {name}
          </Text>
          <BusinessBadge user={seller} />
        </View>
        <View style={tw`flex-row items-center gap-1`}>
          <Icon glyph={CircleCheck} size={14} color="success" />
          <Text variant="caption" color="secondary" style={tw`shrink`}>
            {joinParts(
              'Verified',
              soldCount > 0 && `${formatNumber(soldCount)} sold`,
              `Since ${joinYear}`,
            )}
          </Text>
        </View>
      </View>
      <Icon glyph={ChevronRight} size={18} color="tertiary" />
    </Touchable>
  );
}
