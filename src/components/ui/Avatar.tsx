import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { getInitials } from '../../utils/text';
import { Photo } from './Photo';
import { Text } from './Text';

export type AvatarProps = { name: string; uri?: string | null; size?: number };

export function Avatar({ name, uri, size = 44 }: AvatarProps): ReactElement {
  const circleStyle = [tw`rounded-full`, { width: size, height: size }];
  if (uri) {
    return <Photo uri={uri} style={circleStyle} />;
  }
  return (
    <View
      aria-hidden
      style={[tw`items-center justify-center bg-avatar`, circleStyle]}
    >
      <Text
        variant="heading"
        color="on-avatar"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
