import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useShowError } from '../../components/ui/useShowError';
import { tw } from '../../constants/theme';
import { usePermission } from '../../hooks/usePermission';
import {
  type NotificationPreferences,
  useGetNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
} from '../../services/api/notificationPreferencesApi';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';

const TITLE = 'Notifications';
const ROWS = [
  { category: 'messages', label: 'Messages and offers', icon: MessageCircle },
  { category: 'savedSearches', label: 'Saved search matches', icon: Bell },
  { category: 'priceDrops', label: 'Price drops', icon: TrendingDown },
  { category: 'reviews', label: 'Reviews', icon: Star },
] as const;

function PreferenceSwitches({
  preferences,
}: {
  preferences: NotificationPreferences;
}): ReactElement {
  const showError = useShowError();
  const isOffline = useAppSelector(selectIsOffline);
  const [setPreference] = useSetNotificationPreferenceMutation();

  return (
    <ListGroup title={TITLE}>
      {ROWS.map(({ category, label, icon }) => (
        <SwitchRow
          key={category}
          label={label}
          icon={icon}
          value={preferences[category]}
          isDisabled={isOffline}
          onChange={isEnabled =>
            void setPreference({ category, isEnabled })
              .unwrap()
              .catch(showError)
          }
        />
      ))}
    </ListGroup>
  );
}

function Preferences(): ReactElement {
  const { data, isFetching, refetch } = useGetNotificationPreferencesQuery();

  if (data) {
    return <PreferenceSwitches preferences={data} />;
  }
  if (isFetching) {
    return (
      <ListGroup title={TITLE}>
        <Skeleton style={tw`h-55 justify-around px-3.5`}>
          {ROWS.map(({ category }) => (
            <SkeletonBlock key={category} style={tw`h-6`} />
          ))}
        </Skeleton>
      </ListGroup>
    );
  }
  return (
    <Notice
      icon={TriangleAlert}
      iconColor="danger"
      message="Couldn’t load your notification settings."
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

/** The switches also govern the list inside the app, so they work without the permission. */
export function NotificationGroup(): ReactElement {
  const permission = usePermission('notifications');

  return (
    <>
      <Preferences />
      {permission.status === 'denied' && (
        <Notice
          icon={BellOff}
          iconColor="featured"
          message="Notifications are off on this phone, so you only see them in the app."
          action={{ label: 'Settings', onPress: permission.openSettings }}
        />
      )}
    </>
  );
}
