import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ListingList } from '../../components/listing/ListingList';
import { createOptions, type Option } from '../../components/ui/option';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { tw } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  type MyListingFilter,
  useListMyListingsInfiniteQuery,
} from '../../services/api/myListingsApi';
import type { Schemas } from '../../services/api/types';
import { formatNumber } from '../../utils/text';
import { CreditNotice } from './CreditNotice';
import { EmptyGroup } from './EmptyGroup';
import { MyListingCard } from './MyListingCard';
import { MyListingSearch } from './MyListingSearch';
import { MyListingsSkeleton } from './MyListingsSkeleton';

type Status = MyListingFilter['status'];

/** Fewer listings are quicker to scroll through than to search. */
const MIN_SEARCHABLE_COUNT = 8;
const STATUS_OPTIONS = createOptions<Status>({
  active: 'Active',
  sold: 'Sold',
  hidden: 'Hidden',
});

function listStatusOptions(
  counts: Schemas['MyListingCounts'] | undefined,
): Option<Status>[] {
  return STATUS_OPTIONS.map(({ value, label }) => ({
    value,
    label: counts?.[value] ? `${label} ${formatNumber(counts[value])}` : label,
  }));
}

export function MyListingGroups(): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<Status>('active');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useListMyListingsInfiniteQuery({ status, q });
  const { refetch } = query;
  // `data` keeps the previous group's counts while another group loads.
  const firstPage = query.data?.pages[0];
  const isSearchable = (firstPage?.totalCount ?? 0) >= MIN_SEARCHABLE_COUNT;

  // A tab stays mounted, while its views and messages keep changing.
  useEffect(
    () => navigation.addListener('focus', () => void refetch()),
    [navigation, refetch],
  );

  return (
    <>
      <View style={tw`gap-3 px-margin pb-3`}>
        <SegmentedControl
          label="Status"
          options={listStatusOptions(firstPage?.counts)}
          value={status}
          onChange={setStatus}
        />
        {(isSearchable || searchText !== '') && (
          <MyListingSearch value={searchText} onChange={setSearchText} />
        )}
      </View>
      {query.currentData || query.isError ? (
        <ListingList
          key={`${status}:${q}`}
          query={query}
          Card={MyListingCard}
          header={<CreditNotice />}
          emptyState={
            <EmptyGroup
              status={status}
              q={q}
              onClearSearch={() => setSearchText('')}
            />
          }
        />
      ) : (
        <MyListingsSkeleton />
      )}
    </>
  );
}
