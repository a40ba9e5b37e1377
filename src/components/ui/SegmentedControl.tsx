import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** A compact control is as wide as its labels; otherwise it fills its row. */
  isCompact?: boolean;
  hasError?: boolean;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  hasError = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      // The options' hit slop must lie within that of their parent.
      hitSlop={{ top: 4, bottom: 4 }}
      style={[
        tw`flex-row rounded-full border bg-surface p-[3px]`,
        hasError ? tw`border-danger` : tw`border-border`,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => onChange(option.value)}
            style={[
              tw`flex-row items-center justify-center gap-1.5 rounded-full`,
              isCompact
                ? tw`min-h-7 min-w-11 px-3`
                : tw`min-h-9 shrink grow px-0.5`,
              isSelected && tw`bg-surface-selected`,
            ]}
          >
            {option.icon && (
              <Icon glyph={option.icon} size={15} color={color} />
            )}
            <Text
              variant="control"
              color={color}
              numberOfLines={1}
              style={!isCompact && tw`text-[14px]`}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
