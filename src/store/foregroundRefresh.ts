import { AppState } from 'react-native';

import { refetchSubscribedQueries } from '../services/api/liveQueries';
import type { AppDispatch } from './types';

/** A shorter absence, as for a code or a photo, leaves the screens as they are. */
const MIN_BACKGROUND_DURATION_MS = 60_000;

/** Refetches the visible data when the app returns from the background. Returns the unsubscribe function. */
export function refreshOnForeground(dispatch: AppDispatch): () => void {
  let backgroundedAt: number | null = null;
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      backgroundedAt = Date.now();
    } else if (appState === 'active' && backgroundedAt !== null) {
      if (Date.now() - backgroundedAt >= MIN_BACKGROUND_DURATION_MS) {
        dispatch(refetchSubscribedQueries());
      }
      backgroundedAt = null;
    }
  });
  return () => subscription.remove();
}
