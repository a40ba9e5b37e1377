import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AreaControl } from '../../components/area/AreaControl';
import { useAreaSynchronization } from '../../components/area/useAreaSynchronization';
import { Screen } from '../../components/layout/Screen';
import { ListingList } from '../../components/listing/ListingList';
import { SearchShortcut } from '../../components/search/SearchShortcut';
import { tw } from '../../constants/theme';
import { useSearchListingsInfiniteQuery } from '../../services/api/searchApi';
import type { Schemas } from '../../services/api/types';
import { selectAreaQuery } from '../../store/areaSlice';
import { useAppSelector } from '../../store/hooks';
import { formatDate, formatTime, type Timestamp } from '../../utils/dates';
import { BrowseHeader } from './BrowseHeader';
import { CategoryChips } from './CategoryChips';
import { EmptyFeed } from './EmptyFeed';
import { FeedAd } from './FeedAd';

function describeCachedFeed(fetchedAt: Timestamp): string {
  const date = formatDate(fetchedAt);
  const isToday = date === formatDate(Date.now());
  return `Showing listings from ${isToday ? formatTime(fetchedAt) : date}`;
}

export function BrowseScreen(): ReactElement {
  useAreaSynchronization();
  const area = useAppSelector(selectAreaQuery);
  const [category, setCategory] = useState<Schemas['Category']>();
  const search = { ...area, category };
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
            <CategoryChips value={category} onChange={setCategory} />
            <View style={tw`px-margin pb-3.5 pt-1.5`}>
              <AreaControl />
            </View>
          </>
        }
        renderAfterCard={cardIndex => <FeedAd cardIndex={cardIndex} />}
        emptyState={
          <EmptyFeed
            search={search}
            onClearCategory={() => setCategory(undefined)}
          />
        }
      />
    </Screen>
  );
}
