import { api } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import type { Schemas } from './types';

export type NotificationItem = Schemas['NotificationItem'];

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<
      Schemas['NotificationPage'],
      void,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam },
      }),
    }),
    getNotificationUnreadCount: build.query<
      Schemas['NotificationUnreadCount'],
      void
    >({
      query: () => ({ url: '/notifications/unread-count' }),
    }),
    markNotificationRead: build.mutation<void, string>({
      query: id => ({ url: `/notifications/${id}/read`, method: 'POST' }),
    }),
    markAllNotificationsRead: build.mutation<void, void>({
      query: () => ({ url: '/notifications/read-all', method: 'POST' }),
    }),
    registerPushToken: build.mutation<void, Schemas['PushTokenRegistration']>({
      query: data => ({ url: '/me/push-tokens', method: 'POST', data }),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetNotificationUnreadCountQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = notificationsApi;
