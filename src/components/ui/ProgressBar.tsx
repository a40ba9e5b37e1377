import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';

export type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({
  label,
  progress,
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw`h-1.5 overflow-hidden rounded-full bg-surface-selected`}
    >
      <View
        style={[
          tw`h-full min-w-1.5 rounded-full bg-accent`,
          { width: `${percentage}%` },
        ]}
      />
    </View>
  );
}
