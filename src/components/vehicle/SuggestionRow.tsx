import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { ChipRow } from '../ui/ChipRow';

/** One line of chips under a field, which stays visible above the keyboard. */
export function SuggestionRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={tw`-mx-margin -mb-1.5`}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}
