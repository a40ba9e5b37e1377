/** The endpoints whose responses are stored on the phone and shown offline. */
export const OFFLINE_ENDPOINT_NAMES: string[] = [
  'getConversation',
  'getInboxUnreadCount',
  'getLegalDocuments',
  'getListing',
  'getMe',
  'getMessageHistory',
  'listConversations',
  'listMyListings',
  'listNotifications',
  'searchListings',
];
