import { listenForListingUploads } from '../services/uploads/uploadQueue';
import { listenForConnectivity } from './connectivityListeners';
import { listenForSessionExpiry } from './sessionThunks';
import type { AppStartListening } from './types';

/** Starts the side effects that run outside React. */
export function startListeners(startListening: AppStartListening): void {
  listenForConnectivity(startListening);
  listenForListingUploads(startListening);
  listenForSessionExpiry(startListening);
}
