import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { colors, MAX_FONT_SCALE, tw } from '../../constants/theme';

export type TextInputHandle = NativeTextInput;

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<TextInputHandle>;
};

/** Also spread onto the inputs of other libraries, such as the masked phone input. */
export const TEXT_INPUT_APPEARANCE = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.tertiary,
  selectionColor: colors.accent,
  style: tw`min-w-0 flex-1 self-stretch px-0 py-0 font-strong text-[16px] text-primary`,
} satisfies NativeTextInputProps;

/** Unframed text entry, for fields, the search pill and the composer. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      {...TEXT_INPUT_APPEARANCE}
      style={[TEXT_INPUT_APPEARANCE.style, style]}
      {...props}
    />
  );
}
