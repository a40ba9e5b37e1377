import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export type OfflineBannerProps = {
  /** What being offline means on this screen, such as "Showing listings from 9:12". */
  offlineDetail?: string;
};

export function OfflineBanner({
  offlineDetail = 'Waiting for a connection',
}: OfflineBannerProps): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <View
      accessible
      role="status"
      style={tw`mx-margin my-1 min-h-9 flex-row items-center justify-center gap-2 rounded-full bg-surface-elevated px-4 py-1`}
    >
      <Icon glyph={WifiOff} size={16} color="featured" />
      <Text variant="control">Offline</Text>
      <Text variant="secondary" color="secondary" style={tw`shrink`}>
        {offlineDetail}
      </Text>
    </View>
  );
}
