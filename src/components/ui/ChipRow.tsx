import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { tw } from '../../constants/theme';

/** One horizontally scrolling line of chips, from screen edge to screen edge. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-margin py-1.5`}
    >
      {children}
    </ScrollView>
  );
}
