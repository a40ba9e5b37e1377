import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAvailabilityLabel } from '../../components/chat/chatText';
import { ListingLink } from '../../components/listing/ListingLink';
import { ListingPrice } from '../../components/listing/ListingPrice';
import { Badge } from '../../components/ui/Badge';
import { CARD_STYLE } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Photo } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import type { ConversationProps } from './types';

export function ListingHeader({
  conversation: { listing, role, isReservedForBuyer },
}: ConversationProps): ReactElement {
  const canOpen = listing.status === 'active' || listing.status === 'sold';
  const label =
    isReservedForBuyer && role === 'buyer'
      ? 'Reserved for you'
      : getAvailabilityLabel(listing);
  return (
    <ListingLink
      listing={listing}
      disabled={!canOpen}
      style={[
        CARD_STYLE,
        tw`mx-margin mb-1 flex-row items-center gap-3 p-2 pr-3`,
      ]}
    >
      <Photo uri={listing.thumbnailUrl} style={tw`size-12 rounded-xl`} />
      <View style={tw`flex-1`}>
        <Text variant="cardTitle" numberOfLines={1}>
          {listing.title}
        </Text>
        <View style={tw`flex-row items-center gap-2`}>
          <ListingPrice listing={listing} variant="figure" />
          {label && (
            <Badge
              label={label}
              tone={listing.status === 'active' ? 'success' : 'danger'}
            />
          )}
        </View>
      </View>
      {canOpen && <Icon glyph={ChevronRight} size={18} color="secondary" />}
    </ListingLink>
  );
}
