import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AreaControl } from '../../components/area/AreaControl';
import { useAreaSynchronization } from '../../components/area/useAreaSynchronization';
import { Screen } from '../../components/layout/Screen';
import { ListingList } from '../../components/listing/ListingList';
import { SearchShortcut } from '../../components/search/SearchShortcut';
import { tw } from '../../constants/theme';
import { useSearchListingsInfiniteQuery } from '../../services/api/searchApi';
import { selectAreaQuery } from '../../store/areaSlice';
import { useAppSelector } from '../../store/hooks';
import { formatDate, formatTime, type Timestamp } from '../../utils/dates';
import { BrowseHeader } from './BrowseHeader';
import { EmptyFeed } from './EmptyFeed';
import { FeedAd } from './FeedAd';
import { FeedChips } from './FeedChips';
import { useFeedFilters } from './useFeedFilters';

function describeCachedFeed(fetchedAt: Timestamp): string {
  const date = formatDate(fetchedAt);
  const isToday = date === formatDate(Date.now());
  return `Showing listings from ${isToday ? formatTime(fetchedAt) : date}`;
}

export function BrowseScreen(): ReactElement {
  useAreaSynchronization();
  const area = useAppSelector(selectAreaQuery);
  const filters = useFeedFilters();
  const search = { ...area, ...filters.parameters };
  const feed = useSearchListingsInfiniteQuery(area ? search : skipToken);
  const fetchedAt = feed.currentData && feed.fulfilledTimeStamp;

  return (
    <Screen
      offlineDetail={fetchedAt ? describeCachedFeed(fetchedAt) : undefined}
    >
      <BrowseHeader />
      <SearchShortcut />
      <ListingList
        query={feed}
        header={
          <>
            <FeedChips filters={filters} />
            <View style={tw`px-margin pb-3.5 pt-1.5`}>
              <AreaControl />
            </View>
          </>
        }
        renderAfterCard={cardIndex => <FeedAd cardIndex={cardIndex} />}
        emptyState={
          <EmptyFeed search={search} onClearFilters={filters.clear} />
        }
      />
    </Screen>
  );
}
