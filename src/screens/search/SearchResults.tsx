import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListingList } from '../../components/listing/ListingList';
import { ListingSkeleton } from '../../components/listing/ListingSkeleton';
import type { VisibleArea } from '../../components/map/TileMap';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import {
  useCountListingsQuery,
  useSearchListingsInfiniteQuery,
} from '../../services/api/searchApi';
import type { Schemas } from '../../services/api/types';
import { useAppDispatch } from '../../store/hooks';
import { criteriaChanged, type SearchCriteria } from '../../store/searchSlice';
import { EmptyResults } from './EmptyResults';
import { FilterChips } from './FilterChips';
import { ResultsMap } from './map/ResultsMap';
import { useMapPins } from './map/useMapPins';
import { formatResultCount } from './resultCount';
import { type ResultsLayout, ResultsToolbar } from './ResultsToolbar';
import { SaveSearchRow } from './SaveSearchRow';
import { SortButton } from './SortButton';
import { useSearchQuery } from './useSearchQuery';

/** The index, among the listings of all pages, of the first that matches only some words. */
function findFirstPartialIndex(
  pages: Schemas['SearchPage'][],
): number | undefined {
  let offset = 0;
  for (const { items, firstPartialIndex } of pages) {
    if (firstPartialIndex !== null) {
      return offset + firstPartialIndex;
    }
    offset += items.length;
  }
}

export type SearchResultsProps = { criteria: SearchCriteria };

export function SearchResults({ criteria }: SearchResultsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [layout, setLayout] = useState<ResultsLayout>('list');
  const [visibleArea, setVisibleArea] = useState<VisibleArea>();
  const isList = layout === 'list';
  const query = useSearchQuery(criteria);
  const results = useSearchListingsInfiniteQuery(query ?? skipToken);
  const count = useCountListingsQuery(query ?? skipToken);
  const pins = useMapPins(criteria, isList ? undefined : visibleArea);
  const pages = results.currentData?.pages ?? [];
  const correctedQuery = pages[0]?.correctedQuery;
  const total = isList ? count.currentData : pins.total;

  return (
    <>
      <FilterChips
        criteria={criteria}
        radiusKm={isList ? query?.radiusKm : null}
      />
      <ResultsToolbar
        countLabel={total && formatResultCount(total)}
        layout={layout}
        onLayoutChange={setLayout}
      >
        {isList ? (
          <SortButton
            query={query ?? criteria}
            onChange={sort => dispatch(criteriaChanged({ ...criteria, sort }))}
          />
        ) : (
          <Text variant="control" color="secondary">
            in view
          </Text>
        )}
      </ResultsToolbar>
      {correctedQuery ? (
        <Text variant="secondary" color="secondary" style={tw`px-margin pb-3`}>
          Showing results for “{correctedQuery}”
        </Text>
      ) : null}
      {isList ? (
        // The key starts each new search at the top.
        <ListingList
          key={JSON.stringify(query)}
          query={results}
          header={
            <View style={tw`px-margin pb-3`}>
              <SaveSearchRow
                criteria={criteria}
                correctedQuery={correctedQuery}
              />
            </View>
          }
          section={{
            title: 'Partial matches',
            startIndex: findFirstPartialIndex(pages),
          }}
          emptyState={
            count.isFetching && !count.currentData ? (
              <ListingSkeleton rowCount={5} />
            ) : (
              <EmptyResults criteria={criteria} count={count.currentData} />
            )
          }
        />
      ) : (
        <ResultsMap
          pins={pins}
          firstListing={pages[0]?.items[0]}
          visibleArea={visibleArea}
          onVisibleAreaChange={setVisibleArea}
        />
      )}
    </>
  );
}
