import { listenForNotifications } from '../services/notifications/notificationListeners';
import { listenForListingUploads } from '../services/uploads/uploadQueue';
import { listenForCacheGrowth } from './cacheEviction';
import { listenForConnectivity } from './connectivityListeners';
import { listenForSessionExpiry } from './sessionThunks';
import type { AppStartListening } from './types';
import { listenForUnfinishedPurchases } from './purchaseThunks';

/** Starts the side effects that run outside React. */
export function startListeners(startListening: AppStartListening): void {
  listenForCacheGrowth(startListening);
  listenForConnectivity(startListening);
  listenForListingUploads(startListening);
  listenForNotifications(startListening);
  listenForSessionExpiry(startListening);
  listenForUnfinishedPurchases(startListening);
}
