import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { tw } from '../../constants/theme';
import { useToastClearance } from '../ui/Toast';
import { useBottomInset } from './useBottomInset';

const VERTICAL_PADDING = 12;

/** How much less than the keyboard's height an ActionBar rises, since the keyboard covers the home bar. */
export function useActionBarKeyboardOffset(): number {
  return useBottomInset() - VERTICAL_PADDING;
}

/** A screen's main actions, below its scrolling content and above the keyboard. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useBottomInset();
  const keyboardOffset = useActionBarKeyboardOffset();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <KeyboardStickyView offset={{ opened: keyboardOffset }}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[
          tw`gap-2 border-t border-border bg-background px-margin`,
          { paddingTop: VERTICAL_PADDING, paddingBottom: bottomInset },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
