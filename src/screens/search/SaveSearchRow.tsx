import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { type ReactElement, useState } from 'react';

import { Notice } from '../../components/ui/Notice';
import { useShowToast } from '../../components/ui/Toast';
import { useSheet } from '../../components/ui/useSheet';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { getErrorMessage } from '../../services/api/errors';
import {
  useListSavedSearchesQuery,
  useSaveSearchMutation,
} from '../../services/api/savedSearchesApi';
import { selectIsVerified } from '../../store/accountSelectors';
import { selectArea } from '../../store/areaSlice';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import type { SearchCriteria } from '../../store/searchSlice';
import {
  formatSearchName,
  isSameSearch,
  omitUnsetFilters,
  SAVED_SEARCH_BENEFIT,
  type SearchDefinition,
} from './savedSearches';
import { SpellingSheet } from './SpellingSheet';

function useSearchDefinition(criteria: SearchCriteria): SearchDefinition {
  const { scope, place, radiusKm } = useAppSelector(selectArea);
  const filters = omitUnsetFilters({ ...criteria, sort: undefined });
  if (scope !== 'local' || !place) {
    return { filters, area: null };
  }
  const { lat, lng, placeName } = place;
  return { filters, area: { lat, lng, radiusKm, placeName } };
}

export type SaveSearchRowProps = {
  criteria: SearchCriteria;
  /** The keyword that the results are for, if it differs from the typed one. */
  correctedQuery: string | null | undefined;
};

/** Mount it anew for each search: it remembers which search it has saved. */
export function SaveSearchRow({
  criteria,
  correctedQuery,
}: SaveSearchRowProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const spellingSheet = useSheet();
  const runVerified = useVerifiedAction(SAVED_SEARCH_BENEFIT);
  const isVerified = useAppSelector(selectIsVerified);
  const isOffline = useAppSelector(selectIsOffline);
  const definition = useSearchDefinition(criteria);
  const { data } = useListSavedSearchesQuery(undefined, { skip: !isVerified });
  const [saveSearch, { isLoading }] = useSaveSearchMutation();
  // The server also counts other spellings as the same search.
  const [savedId, setSavedId] = useState<string>();
  const savedSearch = data?.items.find(
    search => search.id === savedId || isSameSearch(search, definition),
  );

  const openSavedSearches = (): void => navigation.navigate('SavedSearches');
  const submitSearch = async (q: SearchCriteria['q']): Promise<void> => {
    const filters = omitUnsetFilters({ ...definition.filters, q });
    const { data: saved, error } = await saveSearch({
      ...definition,
      filters,
      name: formatSearchName(filters),
    });
    setSavedId(saved?.id);
    showToast(
      saved
        ? { message: 'Search saved. We’ll tell you about new matches.' }
        : { message: getErrorMessage(error), isError: true },
    );
  };
  const saveWithQuery = (q: SearchCriteria['q']): void =>
    runVerified(() => void submitSearch(q));

  if (savedSearch) {
    return (
      <Notice
        icon={BookmarkCheck}
        iconColor="success"
        message={`Search saved. Alerts are ${savedSearch.isMuted ? 'off' : 'on'}.`}
        action={{ label: 'Manage', onPress: openSavedSearches }}
      />
    );
  }
  return (
    <>
      <Notice
        icon={Bookmark}
        message={
          isOffline
            ? 'Connect to save this search'
            : 'Get alerts for new matches'
        }
        action={{
          label: isLoading ? 'Saving…' : 'Save search',
          isDisabled: isOffline || isLoading,
          onPress: correctedQuery
            ? spellingSheet.open
            : () => saveWithQuery(criteria.q),
        }}
      />
      {criteria.q && correctedQuery ? (
        <SpellingSheet
          sheet={spellingSheet}
          typedQuery={criteria.q}
          correctedQuery={correctedQuery}
          onSelect={saveWithQuery}
        />
      ) : null}
    </>
  );
}
