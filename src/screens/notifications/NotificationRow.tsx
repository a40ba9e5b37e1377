import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatActivityTime } from '../../components/chat/chatDates';
import { CountBadge } from '../../components/ui/CountBadge';
import {
  IconCircle,
  type IconCircleProps,
} from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import { openNotificationTarget } from '../../navigation/notificationTargets';
import {
  type NotificationItem,
  useMarkNotificationReadMutation,
} from '../../services/api/notificationsApi';
import { joinParts } from '../../utils/text';

const TYPE_ICONS: Record<NotificationItem['type'], IconCircleProps> = {
  message: { icon: MessageCircle },
  offer: { icon: HandCoins },
  review: { icon: Star, tone: 'featured' },
  moderation: { icon: ShieldAlert, tone: 'danger' },
  price_drop: { icon: TrendingDown, tone: 'success' },
  saved_search_match: { icon: Search },
};

export type NotificationRowProps = { notification: NotificationItem };

export function NotificationRow({
  notification,
}: NotificationRowProps): ReactElement {
  const { id, type, title, body, target, eventCount, isRead } = notification;
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationReadMutation();
  const time = formatActivityTime(notification.updatedAt);
  const openTarget = (): void => {
    openNotificationTarget(navigation, target);
    if (!isRead) {
      void markRead(id);
    }
  };
  return (
    <Touchable
      role="link"
      aria-label={joinParts(!isRead && 'Unread', title, body, time)}
      onPress={openTarget}
      style={[
        tw`flex-row items-center gap-3 border-b border-border px-margin py-3.5`,
        !isRead && tw`bg-surface`,
      ]}
    >
      {!isRead && (
        <View
          style={tw`absolute inset-y-3.5 left-1.5 w-[3px] rounded-full bg-accent`}
        />
      )}
      <IconCircle {...TYPE_ICONS[type]} size={44} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text
          variant="secondary"
          color={isRead ? 'secondary' : 'primary'}
          numberOfLines={3}
        >
          {body}
        </Text>
      </View>
      <View style={tw`items-end gap-1.5 self-start pt-0.5`}>
        <Text variant="caption" color={isRead ? 'tertiary' : 'accent'}>
          {time}
        </Text>
        {!isRead && eventCount > 1 && <CountBadge count={eventCount} />}
      </View>
    </Touchable>
  );
}
