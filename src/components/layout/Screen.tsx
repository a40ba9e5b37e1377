import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tw } from '../../constants/theme';
import { OfflineBanner, type OfflineBannerProps } from './OfflineBanner';

/** The root of a screen: background, top safe area and the Offline banner. */
export function Screen({
  offlineDetail,
  children,
}: PropsWithChildren<OfflineBannerProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        { paddingTop: Math.max(insets.top, 8) },
      ]}
    >
      <OfflineBanner offlineDetail={offlineDetail} />
      {children}
    </View>
  );
}
