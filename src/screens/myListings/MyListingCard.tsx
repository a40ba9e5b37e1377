import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingLink } from '../../components/listing/ListingLink';
import { ListingPrice } from '../../components/listing/ListingPrice';
import { FeaturedEnd } from '../../components/owner/FeaturedEnd';
import { OwnerActionRow } from '../../components/owner/OwnerActionRow';
import { Card } from '../../components/ui/Card';
import { Icon, type IconGlyph } from '../../components/ui/Icon';
import { Photo } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { type ColorName, tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { formatCount } from '../../utils/text';

type CaptionProps = { icon: IconGlyph; text: string; color?: ColorName };

function Caption({
  icon,
  text,
  color = 'secondary',
}: CaptionProps): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <Icon glyph={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}

export type MyListingCardProps = { listing: Schemas['MyListing'] };

export function MyListingCard({ listing }: MyListingCardProps): ReactElement {
  const { status, viewCount, messageCount, buyerName } = listing;
  return (
    <Card style={tw`gap-3 p-3`}>
      <ListingLink listing={listing} style={tw`flex-row gap-3`}>
        <Photo
          uri={listing.thumbnailUrl}
          style={[
            tw`size-20 rounded-input`,
            status !== 'active' && tw`opacity-60`,
          ]}
        />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="cardTitle" numberOfLines={2}>
            {listing.title}
          </Text>
          <ListingPrice listing={listing} />
          <View style={tw`flex-row flex-wrap gap-x-3.5 gap-y-0.5`}>
            <Caption icon={Eye} text={formatCount(viewCount, 'view')} />
            <Caption
              icon={MessageCircle}
              text={formatCount(messageCount, 'message')}
            />
          </View>
          <FeaturedEnd listing={listing} />
          {status === 'sold' && buyerName ? (
            <Caption
              icon={Handshake}
              color="success"
              text={`Sold to ${buyerName}`}
            />
          ) : null}
        </View>
      </ListingLink>
      {status === 'hidden' && (
        <Caption
          icon={EyeOff}
          color="danger"
          text={
            listing.hideReason
              ? `Hidden by a moderator: ${listing.hideReason}`
              : 'Hidden by a moderator. Buyers can’t see it.'
          }
        />
      )}
      <OwnerActionRow listing={listing} />
    </Card>
  );
}
