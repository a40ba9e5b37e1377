import CircleCheck from 'lucide-react-native/icons/circle-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { BUSINESS_TYPE_LABELS } from '../../constants/accountLabels';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { joinParts } from '../../utils/text';

export type SellerCardProps = { seller: Schemas['PublicUser'] };

/** Only a user with a verified e-mail address and phone number can post. */
export function SellerCard({ seller }: SellerCardProps): ReactElement {
  const name = seller.businessName ?? seller.displayName;
  const joinYear = new Date(seller.createdAt).getFullYear();
  return (
    <Card style={tw`flex-row items-center gap-3 p-3.5`}>
      <Avatar name={name} uri={seller.avatarUrl} size={48} />
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text variant="cardTitle" style={tw`shrink`}>
            {name}
          </Text>
          {seller.businessType && (
            <Badge
              label={BUSINESS_TYPE_LABELS[seller.businessType]}
              tone="accent"
              icon={Store}
            />
          )}
        </View>
        <View style={tw`flex-row items-center gap-1`}>
          <Icon glyph={CircleCheck} size={14} color="success" />
          <Text variant="caption" color="secondary" style={tw`shrink`}>
            {joinParts('Verified', `Since ${joinYear}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
