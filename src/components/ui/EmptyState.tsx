import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { tw } from '../../constants/theme';
import { IconCircle, type IconCircleProps } from './IconCircle';
import { Text } from './Text';

/** On a shorter phone, the icon would push the buttons under the tab bar. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 640;

export type EmptyStateProps = PropsWithChildren<
  Pick<IconCircleProps, 'icon' | 'tone'> & { title: string; message: string }
>;

/** The children are the buttons that fill the screen. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <View
      style={[
        tw`grow items-center justify-center gap-2.5 px-7`,
        hasIcon && tw`py-8`,
      ]}
    >
      {hasIcon && <IconCircle icon={icon} tone={tone} size={88} />}
      <Text
        role="heading"
        variant="section"
        style={tw`mt-2 max-w-72 text-center`}
      >
        {title}
      </Text>
      <Text color="secondary" style={tw`text-center`}>
        {message}
      </Text>
      {children && (
        <View style={tw`mt-2.5 min-w-28 max-w-full gap-2`}>{children}</View>
      )}
    </View>
  );
}
