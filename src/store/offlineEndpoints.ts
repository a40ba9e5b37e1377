/** The endpoints whose responses are stored on the phone and shown offline. */
export const OFFLINE_ENDPOINT_NAMES: string[] = [
  'getLegalDocuments',
  'getListing',
  'getMe',
  'listMyListings',
  'searchListings',
];
