import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';

import { WiderAreaButton } from '../../components/area/WiderAreaButton';
import { ListingSkeleton } from '../../components/listing/ListingSkeleton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { CATEGORY_LABELS } from '../../constants/listingLabels';
import {
  type ListingSearch,
  useCountListingsQuery,
} from '../../services/api/searchApi';
import { formatDistance } from '../../utils/geo';

function EmptyMarketplace(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={PackageOpen}
      title="No listings yet — be the first to sell"
      message="Posting is free and takes about a minute."
    >
      <Button
        label="Sell"
        onPress={() => navigation.navigate('Tabs', { screen: 'Sell' })}
      />
    </EmptyState>
  );
}

export type EmptyFeedProps = {
  search: ListingSearch;
  onClearFilters: () => void;
};

/** Offers the smallest change of area that has listings, and the unfiltered feed. */
export function EmptyFeed({
  search,
  onClearFilters,
}: EmptyFeedProps): ReactElement {
  const { category, radiusKm, fitsModel } = search;
  const isFiltered = Boolean(category ?? fitsModel);
  const { currentData: count, isError } = useCountListingsQuery(
    radiusKm ? search : skipToken,
  );
  if (radiusKm && !count && !isError) {
    return <ListingSkeleton rowCount={5} />;
  }
  const canWiden = Boolean(radiusKm) && count?.widerArea !== null;
  if (!canWiden && !isFiltered) {
    return <EmptyMarketplace />;
  }
  const subject = category
    ? `Nothing in ${CATEGORY_LABELS[category]}`
    : 'Nothing';
  const extent =
    canWiden && radiusKm ? `within ${formatDistance(radiusKm)}` : 'yet';
  return (
    <EmptyState
      icon={canWiden ? MapPin : PackageOpen}
      title={`${subject}${fitsModel ? ` for your ${fitsModel}` : ''} ${extent}`}
      message={
        canWiden
          ? 'The right part may be worth a longer drive.'
          : 'Have a look at everything else.'
      }
    >
      {canWiden && <WiderAreaButton radiusKm={count?.widerArea?.radiusKm} />}
      {isFiltered && (
        <Button
          label={fitsModel ? 'Show everything' : 'Show all categories'}
          variant={canWiden ? 'secondary' : 'primary'}
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
}
