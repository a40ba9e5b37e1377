import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Review } from '../../services/api/reviewsApi';
import { formatAge } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { getPublicName } from '../account/publicName';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { STAR_VALUES } from './ratings';
import type { ReviewActions } from './ReviewSheets';

type ReviewProps = { review: Review };

function Stars({ review: { stars } }: ReviewProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(stars, 'star')}
      style={tw`flex-row gap-0.5`}
    >
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          glyph={Star}
          size={14}
          color={value <= stars ? 'featured' : 'tertiary'}
          isFilled={value <= stars}
        />
      ))}
    </View>
  );
}

function ListingTitle({ review }: ReviewProps): ReactElement {
  const navigation = useNavigation();
  const { listingId, listingTitle } = review;
  return (
    <Touchable
      role="link"
      disabled={listingTitle === null}
      hitSlop={13}
      onPress={() => navigation.navigate('ListingDetail', { listingId })}
    >
      <Text
        variant="control"
        color={listingTitle ? 'accent' : 'tertiary'}
        numberOfLines={1}
      >
        {listingTitle ?? 'Listing no longer available'}
      </Text>
    </Touchable>
  );
}

export type ReviewCardProps = ReviewProps & {
  actions: ReviewActions;
  showsListing?: boolean;
};

function ActionButton({ review, actions }: ReviewCardProps): ReactElement {
  const props =
    review.authorId === actions.viewerId
      ? {
          label: 'Delete your review',
          icon: Trash,
          onPress: () => actions.deletion.open(review),
        }
      : {
          label: `Report the review by ${getPublicName(review.author)}`,
          icon: Flag,
          onPress: () =>
            actions.report.open({ targetType: 'review', targetId: review.id }),
        };
  return (
    <IconButton
      {...props}
      variant="plain"
      size={28}
      color="tertiary"
      style={tw`-mr-1.5`}
    />
  );
}

export function ReviewCard({
  review,
  actions,
  showsListing = false,
}: ReviewCardProps): ReactElement {
  const name = getPublicName(review.author);
  const isOwn = review.authorId === actions.viewerId;
  return (
    <Card testID="review-card" style={tw`gap-2.5 p-3.5`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <Avatar name={name} uri={review.author.avatarUrl} size={36} />
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row items-center gap-2`}>
            <Text variant="cardTitle" numberOfLines={1} style={tw`shrink`}>
              {name}
            </Text>
            {review.isByBuyer && (
              <View>
                <Badge label="Buyer" tone="success" icon={BadgeCheck} />
              </View>
            )}
          </View>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Stars review={review} />
            <Text variant="caption" color="tertiary">
              {joinParts(isOwn && 'Your review', formatAge(review.createdAt))}
            </Text>
          </View>
        </View>
        {review.status === 'visible' && (
          <ActionButton review={review} actions={actions} />
        )}
      </View>
      <Text selectable>{review.text}</Text>
      {showsListing && <ListingTitle review={review} />}
      {review.hideReason ? (
        <Text variant="secondary" color="danger">
          Hidden by a moderator: {review.hideReason}
        </Text>
      ) : null}
    </Card>
  );
}
