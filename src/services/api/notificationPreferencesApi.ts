import { api } from './api';
import type { Schemas } from './types';

export type NotificationPreferences = Schemas['NotificationPreferences'];

type PreferenceChange = {
  category: keyof NotificationPreferences;
  isEnabled: boolean;
};

const PREFERENCES_URL = '/me/notification-preferences';

const preferencesApi = api.injectEndpoints({
  endpoints: build => ({
    getNotificationPreferences: build.query<NotificationPreferences, void>({
      query: () => ({ url: PREFERENCES_URL }),
    }),
  }),
});

export const {
  useGetNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
} = preferencesApi.injectEndpoints({
  endpoints: build => ({
    /** Updates the cache at once, and reverts it if the request fails. */
    setNotificationPreference: build.mutation<
      NotificationPreferences,
      PreferenceChange
    >({
      query: ({ category, isEnabled }) => ({
        url: PREFERENCES_URL,
        method: 'PATCH',
        data: { [category]: isEnabled },
      }),
      onQueryStarted: async (change, { dispatch, queryFulfilled }) => {
        const patch = dispatch(
          preferencesApi.util.updateQueryData(
            'getNotificationPreferences',
            undefined,
            preferences => {
              preferences[change.category] = change.isEnabled;
            },
          ),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});
