import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { tw } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { useGetListingQuery } from '../../services/api/listingsApi';
import type { Schemas } from '../../services/api/types';
import { EditForm } from './EditForm';

const SKELETON_FIELD_HEIGHTS = [104, 52, 52, 44, 52];

function FormSkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-2 px-margin`}>
      {SKELETON_FIELD_HEIGHTS.flatMap((height, index) => [
        <SkeletonBlock key={`label-${index}`} style={tw`h-4.5 w-20`} />,
        <SkeletonBlock
          key={`input-${index}`}
          style={[tw`mb-2.5 rounded-input`, { height }]}
        />,
      ])}
    </Skeleton>
  );
}

type ListingLoaderProps = { listingId: string };

/** Holds the loaded listing, so that the form outlasts a reset of the cache. */
function ListingLoader({ listingId }: ListingLoaderProps): ReactElement {
  const query = useGetListingQuery(listingId);
  const { data } = query;
  const [listing, setListing] = useState<Schemas['ListingDetail']>();
  if (!listing && data) {
    setListing(data);
  }
  if (listing) {
    return <EditForm listing={listing} />;
  }
  return (
    <QueryFallback query={query} errorTitle="Couldn’t load your listing">
      <FormSkeleton />
    </QueryFallback>
  );
}

export function EditListingScreen({
  route,
}: RootScreenProps<'EditListing'>): ReactElement {
  return (
    <Screen>
      <StackHeader title="Edit listing" />
      <ListingLoader listingId={route.params.listingId} />
    </Screen>
  );
}
