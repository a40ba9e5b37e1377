/** The endpoints whose responses are stored on the phone and shown offline. */
export const OFFLINE_ENDPOINT_NAMES: string[] = [
  'getConversation',
  'getInboxUnreadCount',
  'getLegalDocuments',
  'getListing',
  'getMe',
  'getNotificationPreferences',
  'getMessageHistory',
  'getSeller',
  'listConversations',
  'listListingReviews',
  'listMyListings',
  'listNotifications',
  'listSellerReviews',
  'listSavedVehicles',
  'searchListings',
];
