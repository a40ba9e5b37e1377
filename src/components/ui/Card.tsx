import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { tw } from '../../constants/theme';

/** For a tappable card, pass this style to Touchable. */
export const CARD_STYLE = tw`overflow-hidden rounded-card border border-border bg-surface`;

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[CARD_STYLE, style]} {...props} />;
}
