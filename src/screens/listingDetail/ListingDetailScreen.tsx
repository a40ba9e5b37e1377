import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/ui/Notice';
import { tw } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorMessage, hasErrorCode } from '../../services/api/errors';
import { useGetListingQuery } from '../../services/api/listingsApi';
import { DetailFooter } from './DetailFooter';
import { DetailScrollView } from './DetailScrollView';
import { DetailSections } from './DetailSections';
import { SectionsSkeleton, SummarySkeleton } from './DetailSkeletons';
import { FitNotice } from './FitNotice';
import { ListingSummary } from './ListingSummary';
import { PhotoCarousel } from './PhotoCarousel';
import { SpecificationGrid } from './SpecificationGrid';
import { StatusNotice } from './StatusNotice';
import { UnavailableListing } from './UnavailableListing';

export function ListingDetailScreen({
  route,
}: RootScreenProps<'ListingDetail'>): ReactElement {
  const { listingId, card } = route.params;
  const query = useGetListingQuery(listingId);
  const listing = query.currentData;
  const summary = listing ?? card;
  const hasFailed = query.isError && !query.isFetching;

  if (hasErrorCode(query.error, 'not_found')) {
    return <UnavailableListing />;
  }
  return (
    // A link can replace the listing of an open screen; the key resets its scroll and photo.
    <View key={listingId} style={tw`flex-1 bg-background`}>
      <DetailScrollView
        listing={summary}
        hero={<PhotoCarousel card={summary} images={listing?.images} />}
      >
        {summary && (
          <>
            <ListingSummary listing={summary} />
            <StatusNotice listing={summary} />
            {summary.fitsVehicle && <FitNotice />}
            <SpecificationGrid listing={summary} />
          </>
        )}
        {!summary && !hasFailed && <SummarySkeleton />}
        {listing && <DetailSections listing={listing} />}
        {!listing && !hasFailed && <SectionsSkeleton />}
        {!listing && hasFailed && (
          <Notice
            icon={TriangleAlert}
            iconColor="danger"
            message={`Couldn’t load the details. ${getErrorMessage(query.error)}`}
            action={{ label: 'Retry', onPress: () => void query.refetch() }}
          />
        )}
      </DetailScrollView>
      {listing && <DetailFooter listing={listing} />}
    </View>
  );
}
