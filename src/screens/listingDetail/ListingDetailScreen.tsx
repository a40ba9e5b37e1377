import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/types';
import { useGetListingQuery } from '../../services/api/listingsApi';

export function ListingDetailScreen({
  route,
}: RootScreenProps<'ListingDetail'>): ReactElement {
  const { data: listing } = useGetListingQuery(route.params.listingId);
  return (
    <Screen>
      <StackHeader title={listing?.title} />
    </Screen>
  );
}
