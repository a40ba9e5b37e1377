import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tw } from '../../constants/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Shown at the end of the label's line, such as a counter. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

export function getInputBoxStyle(
  hasError: boolean,
  isFocused = false,
): StyleProp<ViewStyle> {
  return [
    tw`min-h-13 flex-row items-center gap-2 rounded-input border border-border-strong bg-surface px-3.5`,
    isFocused && tw`border-accent`,
    hasError && tw`border-danger`,
  ];
}

/** A label above any input, and its hint or error below. */
export function Field({
  label,
  labelAccessory,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={[tw`gap-2`, style]}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Text variant="control" color="secondary" style={tw`shrink`}>
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
