import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';

export const SIGN_UP_STEPS = [
  'credentials',
  'email',
  'phone',
  'profile',
] as const;

export type SignUpStep = (typeof SIGN_UP_STEPS)[number];

export type StepProgressProps = { stepNumber: number };

export function StepProgress({ stepNumber }: StepProgressProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${SIGN_UP_STEPS.length}`}
      style={tw`flex-row gap-1.5 px-margin py-1`}
    >
      {SIGN_UP_STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            tw`h-1 flex-1 rounded-full`,
            index < stepNumber ? tw`bg-accent` : tw`bg-surface-selected`,
          ]}
        />
      ))}
    </View>
  );
}
