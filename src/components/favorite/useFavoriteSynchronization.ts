import { favoritesApi } from '../../services/api/favoritesApi';
import { selectIsVerified } from '../../store/accountSelectors';
import { useAppSelector } from '../../store/hooks';

/** Keeps the favorite ids loaded for every heart, without re-rendering its caller. */
export function useFavoriteSynchronization(): void {
  const isVerified = useAppSelector(selectIsVerified);
  favoritesApi.endpoints.listFavoriteIds.useQuerySubscription(undefined, {
    skip: !isVerified,
  });
}
