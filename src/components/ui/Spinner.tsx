import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '../../constants/theme';

export type SpinnerProps = { color?: ColorName };

export function Spinner({ color = 'accent' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
