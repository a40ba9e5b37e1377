import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type ErrorTextProps = { message: string | undefined };

export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={tw`flex-row gap-1.5`}>
      <View style={tw`pt-0.5`}>
        <Icon glyph={CircleAlert} size={14} color="danger" />
      </View>
      <Text variant="secondary" color="danger" style={tw`flex-1 font-strong`}>
        {message}
      </Text>
    </View>
  );
}
