import type { ReactElement } from 'react';

import { type ColorName, tw } from '../../constants/theme';
import { Card } from './Card';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

export type NoticeProps = {
  icon: IconGlyph;
  iconColor?: ColorName;
  message: string;
  action?: TextButtonProps;
};

export function Notice({
  icon,
  iconColor = 'accent',
  message,
  action,
}: NoticeProps): ReactElement {
  const isRecoverableError = iconColor === 'danger' && action !== undefined;
  useAnnouncement(isRecoverableError ? message : undefined);
  return (
    <Card
      style={tw`min-h-11.5 flex-row items-center gap-2.5 rounded-input px-3.5 py-2.5`}
    >
      <Icon glyph={icon} size={18} color={iconColor} />
      <Text variant="secondary" color="secondary" style={tw`flex-1`}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </Card>
  );
}
