import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, tw } from '../../constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { LIST_ROW_STYLE } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: IconGlyph;
  iconColor?: ColorName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({
  label,
  description,
  icon,
  iconColor = 'accent',
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[LIST_ROW_STYLE, isDisabled && tw`opacity-40`]}
    >
      {icon && <Icon glyph={icon} color={iconColor} />}
      <View style={tw`flex-1`}>
        <Text variant="cardTitle">{label}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          tw`h-7 w-12 justify-center rounded-full px-[3px]`,
          value ? tw`items-end bg-accent` : tw`items-start bg-border-strong`,
        ]}
      >
        <View style={tw`size-5.5 rounded-full bg-primary`} />
      </View>
    </Touchable>
  );
}
