import CircleCheck from 'lucide-react-native/icons/circle-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAverage } from '../../components/reviews/ratings';
import { BusinessBadge } from '../../components/seller/BusinessBadge';
import { getPublicName } from '../../components/account/publicName';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { formatCount, formatNumber } from '../../utils/text';

function formatMonth(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    month: 'long',
    year: 'numeric',
  });
}

type StatisticProps = { value: string; label: string; hasStar?: boolean };

function Statistic({ value, label, hasStar }: StatisticProps): ReactElement {
  return (
    <View accessible style={tw`flex-1 items-center gap-0.5 px-1 py-3`}>
      <View style={tw`flex-row items-center gap-1`}>
        {hasStar && <Icon glyph={Star} size={16} color="featured" isFilled />}
        <Text variant="price">{value}</Text>
      </View>
      <Text variant="caption" color="secondary" style={tw`text-center`}>
        {label}
      </Text>
    </View>
  );
}

export type SellerSummaryProps = { seller: Schemas['SellerProfile'] };

export function SellerSummary({ seller }: SellerSummaryProps): ReactElement {
  const name = getPublicName(seller);
  const isRated = seller.ratingCount > 0;
  return (
    <View style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <Avatar name={name} uri={seller.avatarUrl} size={76} />
        <View style={tw`flex-1 gap-1.5`}>
          <Text role="heading" variant="section">
            {name}
          </Text>
          <View style={tw`flex-row flex-wrap gap-1.5`}>
            <BusinessBadge user={seller} />
            {seller.isSuspended ? (
              <Badge label="Suspended" tone="danger" />
            ) : (
              <Badge label="Verified" tone="success" icon={CircleCheck} />
            )}
          </View>
          <Text variant="secondary" color="secondary">
            Member since {formatMonth(seller.createdAt)}
          </Text>
        </View>
      </View>
      <Card style={tw`flex-row`}>
        <Statistic
          value={isRated ? formatAverage(seller) : '–'}
          label={
            isRated
              ? formatCount(seller.ratingCount, 'review')
              : 'Not rated yet'
          }
          hasStar={isRated}
        />
        <View style={tw`w-px bg-border`} />
        <Statistic value={formatNumber(seller.soldCount)} label="Sold" />
        <View style={tw`w-px bg-border`} />
        <Statistic value={formatNumber(seller.activeCount)} label="For sale" />
      </Card>
    </View>
  );
}

export function SellerSummarySkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <SkeletonBlock style={tw`my-0.5 size-19 rounded-full`} />
        <View style={tw`flex-1 gap-3`}>
          <SkeletonBlock style={tw`h-5 w-3/4`} />
          <SkeletonBlock style={tw`h-3 w-1/2`} />
        </View>
      </View>
      <SkeletonBlock style={tw`h-17 rounded-card`} />
    </Skeleton>
  );
}
