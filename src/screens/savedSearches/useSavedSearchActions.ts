import { useOpenSearch } from '../../components/search/useOpenSearch';
import { useShowToast } from '../../components/ui/Toast';
import { useShowError } from '../../components/ui/useShowError';
import {
  type SavedSearch,
  useDeleteSavedSearchMutation,
  useOpenSavedSearchMutation,
  useUpdateSavedSearchMutation,
} from '../../services/api/savedSearchesApi';
import { searchApi } from '../../services/api/searchApi';
import {
  placeSelected,
  RADIUS_OPTIONS_KM,
  radiusSelected,
  selectAreaPlace,
  worldwideSelected,
} from '../../store/areaSlice';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { omitUnsetFilters } from '../search/savedSearches';

function restoreArea(area: SavedSearch['area']): AppThunk {
  return (dispatch, getState) => {
    if (!area) {
      dispatch(worldwideSelected());
      return;
    }
    const { lat, lng, placeName = null } = area;
    // A place that is already selected keeps following the device.
    const place = selectAreaPlace(getState());
    const isSelected = place?.lat === lat && place.lng === lng;
    dispatch(
      placeSelected(
        isSelected ? place : { lat, lng, placeName, source: 'typed' },
      ),
    );
    // The API accepts any radius, whereas the area control offers only these.
    const radiusKm = RADIUS_OPTIONS_KM.find(option => option >= area.radiusKm);
    dispatch(radiusSelected(radiusKm ?? Math.max(...RADIUS_OPTIONS_KM)));
  };
}

export type SavedSearchActions = Record<
  'openSearch' | 'toggleMuted' | 'deleteSearch',
  (search: SavedSearch) => void
>;

export function useSavedSearchActions(): SavedSearchActions {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const showResults = useOpenSearch();
  const [updateSearch] = useUpdateSavedSearchMutation();
  const [markOpened] = useOpenSavedSearchMutation();
  const [deleteSearch] = useDeleteSavedSearchMutation();

  return {
    openSearch({ id, filters, area }) {
      void markOpened(id);
      // Cached results would lack the new matches.
      dispatch(searchApi.util.invalidateTags(['ListingList']));
      dispatch(restoreArea(area));
      showResults(omitUnsetFilters(filters));
    },
    toggleMuted({ id, isMuted }) {
      updateSearch({ id, isMuted: !isMuted }).unwrap().catch(showError);
    },
    deleteSearch({ id }) {
      deleteSearch(id)
        .unwrap()
        .then(() => showToast({ message: 'Saved search deleted' }), showError);
    },
  };
}
