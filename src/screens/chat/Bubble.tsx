import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { type ColorName, tw } from '../../constants/theme';

export type TextBubbleProps = {
  text: string;
  isOwn: boolean;
  isPending?: boolean;
};

export function TextBubble({
  text,
  isOwn,
  isPending = false,
}: TextBubbleProps): ReactElement {
  return (
    <View
      style={[
        tw`max-w-[80%] rounded-card px-3.5 py-2.5`,
        isOwn
          ? tw`rounded-br-md bg-accent-strong`
          : tw`rounded-bl-md bg-surface-elevated`,
        isPending && tw`opacity-70`,
      ]}
    >
      <Text selectable>{text}</Text>
    </View>
  );
}

export type MessageFooterProps = {
  label: string;
  icon?: IconGlyph;
  iconColor?: ColorName;
};

export function MessageFooter({
  label,
  icon,
  iconColor = 'tertiary',
}: MessageFooterProps): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-1 px-0.5`}>
      {icon && <Icon glyph={icon} size={14} color={iconColor} />}
      <Text variant="caption" color="tertiary">
        {label}
      </Text>
    </View>
  );
}
