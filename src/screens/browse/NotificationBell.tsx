import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { tw } from '../../constants/theme';
import { useGetNotificationUnreadCountQuery } from '../../services/api/notificationsApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';

export function NotificationBell(): ReactElement | null {
  const navigation = useNavigation();
  const isGuest = useAppSelector(selectUserId) === null;
  const { currentData } = useGetNotificationUnreadCountQuery(undefined, {
    skip: isGuest,
  });
  if (isGuest) {
    return null;
  }
  const count = currentData?.count ?? 0;
  return (
    <View>
      <IconButton
        label={count > 0 ? `Notifications, ${count} unread` : 'Notifications'}
        icon={Bell}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          pointerEvents="none"
          style={tw`absolute right-2.5 top-2 size-3 rounded-full border-2 border-surface bg-accent`}
        />
      )}
    </View>
  );
}
