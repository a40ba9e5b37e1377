import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';

export type LogoProps = { size?: number };

export function Logo({ size = 30 }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 28 28">
      <Path
        d="M14 2l10.4 6v12L14 26 3.6 20V8z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M15.6 6.5L9 15.3h4.3l-.9 6.2 6.6-8.8h-4.3z"
        fill={colors['on-accent']}
      />
    </Svg>
  );
}
