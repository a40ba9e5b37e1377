import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { tw } from '../../constants/theme';

/** Keeps the focused field and its error above an ActionBar that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function FormScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1`}
      contentContainerStyle={tw`gap-4.5 px-margin pb-6`}
      {...props}
    />
  );
}
