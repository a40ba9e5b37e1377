import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';

export type VideoThumbnailProps = {
  videoId: string;
  style: StyleProp<ViewStyle>;
};

/** A YouTube thumbnail with a play mark. The gradient shows until it loads, or if it cannot. */
export function VideoThumbnail({
  videoId,
  style,
}: VideoThumbnailProps): ReactElement {
  const { CachedImage } = usePlatform();
  return (
    <View
      aria-hidden
      style={[tw`items-center justify-center overflow-hidden`, style]}
    >
      <Gradient
        direction="right"
        from={{ color: 'accent-strong' }}
        to={{ color: 'avatar' }}
      />
      <CachedImage uri={`https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`} />
      <View
        style={tw`h-9 w-9 items-center justify-center rounded-full bg-scrim pl-0.5`}
      >
        <Icon glyph={Play} size={16} isFilled />
      </View>
    </View>
  );
}
