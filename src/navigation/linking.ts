import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import { buildPublicLinkPrefix } from '../utils/publicLinks';
import type { RootStackParamList } from './types';

const APP_SCHEME_PREFIX = 'boltyard://';
/** An id becomes part of an API path, so a link may only hold the characters of a UUID. */
const ID_PATTERN = '[0-9a-fA-F-]+';
const QUERY_AND_FRAGMENT = /[?#].*/;

export function createLinking(
  apiUrl: string,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [APP_SCHEME_PREFIX, buildPublicLinkPrefix(apiUrl)],
    config: {
      // Puts the tabs under the linked screen, so that Back leads to them.
      initialRouteName: 'Tabs',
      screens: {
        ListingDetail: `listings/:listingId(${ID_PATTERN})`,
        Chat: `conversations/:conversationId(${ID_PATTERN}_${ID_PATTERN})`,
      },
    },
    // A query, such as a network's tracking code, would otherwise become the screen's params.
    getStateFromPath: (path, config) =>
      getStateFromPath(path.replace(QUERY_AND_FRAGMENT, ''), config),
    // Links only lead into the app. Params can be objects, which no path can hold.
    getPathFromState: () => '/',
  };
}
