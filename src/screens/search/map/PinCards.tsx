import { FlashList } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FeaturedBadge } from '../../../components/listing/FeaturedBadge';
import { ListingRow } from '../../../components/listing/ListingRow';
import { ListingSkeleton } from '../../../components/listing/ListingSkeleton';
import { Notice } from '../../../components/ui/Notice';
import { SCREEN_MARGIN, tw } from '../../../constants/theme';
import { useListListingCardsQuery } from '../../../services/api/mapApi';

/** In points. Cards overlap their margins by this much, so that the next one shows at the edge. */
const MARGIN_OVERLAP = SCREEN_MARGIN + 8;
const NEXT_CARD_PEEK = 20;

type PinCardProps = { listingId: string };

function PinCard({ listingId }: PinCardProps): ReactElement {
  const { currentData, isFetching, refetch } = useListListingCardsQuery({
    ids: listingId,
  });
  const listing = currentData?.items[0];
  if (!currentData && isFetching) {
    return <ListingSkeleton rowCount={1} />;
  }
  return (
    <View style={tw`px-margin`}>
      {listing ? (
        <ListingRow listing={listing} />
      ) : (
        <Notice
          icon={TriangleAlert}
          iconColor="danger"
          message={
            currentData
              ? 'This listing is no longer for sale.'
              : 'Couldn’t load this listing.'
          }
          action={
            currentData
              ? undefined
              : { label: 'Retry', onPress: () => void refetch() }
          }
        />
      )}
      {listing?.isFeatured && (
        <View pointerEvents="none" style={tw`absolute left-6 top-1.5`}>
          <FeaturedBadge />
        </View>
      )}
    </View>
  );
}

export type PinCardsProps = { listingIds: string[] };

/** The card of the selected pin, or a row of cards for listings that share a point. */
export function PinCards({ listingIds }: PinCardsProps): ReactElement {
  const [width, setWidth] = useState(0);
  const pageWidth = width - MARGIN_OVERLAP - NEXT_CARD_PEEK;
  const [firstId] = listingIds;
  if (firstId && listingIds.length === 1) {
    return <PinCard listingId={firstId} />;
  }
  return (
    <View
      testID="pin-cards"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <FlashList
          key={firstId}
          horizontal
          data={listingIds}
          keyExtractor={listingId => listingId}
          renderItem={({ item }) => (
            <View style={{ width: pageWidth }}>
              <View style={{ marginRight: -MARGIN_OVERLAP }}>
                <PinCard listingId={item} />
              </View>
            </View>
          )}
          snapToInterval={pageWidth}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingRight: width - pageWidth }}
        />
      )}
    </View>
  );
}
