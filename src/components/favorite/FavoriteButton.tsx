import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { tw } from '../../constants/theme';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { selectIsOffline } from '../../store/connectivitySlice';
import { changeFavorite, selectIsFavorite } from '../../store/favoriteThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { useShowToast } from '../ui/Toast';
import { useShowError } from '../ui/useShowError';

export const FAVORITES_BENEFIT =
  'Keep the listings you like, and hear when their prices drop.';
const OFFLINE_MESSAGE = 'You’re offline. Connect to change your favorites.';

export type FavoriteButtonProps = Pick<
  IconButtonProps,
  'variant' | 'size' | 'style'
> & { listingId: string };

export function FavoriteButton({
  listingId,
  style,
  ...props
}: FavoriteButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const runVerified = useVerifiedAction(FAVORITES_BENEFIT);
  const isOffline = useAppSelector(selectIsOffline);
  const isFavorite = useAppSelector(state =>
    selectIsFavorite(state, listingId),
  );

  const setFavorite = (value: boolean): void => {
    dispatch(changeFavorite({ listingId, isFavorite: value })).catch(showError);
  };
  const toggleFavorite = (): void => {
    if (isOffline) {
      showToast({ message: OFFLINE_MESSAGE, isError: true });
    } else if (isFavorite) {
      setFavorite(false);
      showToast({
        message: 'Removed from Favorites',
        action: { label: 'Undo', onPress: () => setFavorite(true) },
      });
    } else {
      runVerified(() => setFavorite(true));
    }
  };
  const outlineColor = props.variant === 'plain' ? 'secondary' : 'primary';

  return (
    <IconButton
      {...props}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      icon={Heart}
      color={isFavorite ? 'favorite' : outlineColor}
      isFilled={isFavorite}
      onPress={toggleFavorite}
      style={[style, isOffline && tw`opacity-40`]}
    />
  );
}
