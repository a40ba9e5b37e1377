import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import * as s from 'superstruct';

import { usePlatform } from '../platform/PlatformContext';
import { notificationsApi } from '../services/api/notificationsApi';
import type { Schemas } from '../services/api/types';
import { useAppDispatch } from '../store/hooks';
import type { RootStackParamList } from './types';

type Navigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;
type TargetType = Schemas['NotificationTargetType'];

const TARGET_OPENERS: Record<
  TargetType,
  (navigation: Navigation, id: string) => void
> = {
  conversation: (navigation, conversationId) =>
    navigation.navigate('Chat', { conversationId }),
  listing: (navigation, listingId) =>
    navigation.navigate('ListingDetail', { listingId }),
  saved_search: (navigation, savedSearchId) =>
    navigation.navigate('SavedSearches', { savedSearchId }),
};

/** An id becomes part of an API path. */
const idSchema = s.pattern(s.string(), /^[\w-]+$/);
const pushDataSchema = s.type({
  notificationId: idSchema,
  targetType: s.enums(Object.keys(TARGET_OPENERS) as TargetType[]),
  targetId: idSchema,
});

export function openNotificationTarget(
  navigation: Navigation,
  { type, id }: Schemas['NotificationTarget'],
): void {
  TARGET_OPENERS[type](navigation, id);
}

/** Opens the target of a tapped push. A push that this release cannot read only opens the app. */
export function usePushTaps(): void {
  const { push } = usePlatform();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      push?.subscribeToTaps(data => {
        if (s.is(data, pushDataSchema)) {
          const { notificationId, targetType: type, targetId: id } = data;
          openNotificationTarget(navigation, { type, id });
          void dispatch(
            notificationsApi.endpoints.markNotificationRead.initiate(
              notificationId,
            ),
          );
        }
      }),
    [push, navigation, dispatch],
  );
}
