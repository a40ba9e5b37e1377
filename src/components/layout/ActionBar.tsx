import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { tw } from '../../constants/theme';
import { useBottomInset } from './useBottomInset';

const VERTICAL_PADDING = 12;

/** A screen's main actions, below its scrolling content and above the keyboard. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset - VERTICAL_PADDING }}>
      <View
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
