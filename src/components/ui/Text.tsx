import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  colors,
  MAX_FONT_SCALE,
  tw,
} from '../../constants/theme';

const VARIANT_STYLES = {
  title: tw`font-display text-[30px] leading-[38px] tracking-[-0.9px]`,
  section: tw`font-display text-[22px] leading-[28px] tracking-[-0.5px]`,
  heading: tw`font-display text-[17px] leading-[23px] tracking-[-0.2px]`,
  button: tw`font-title text-[16px] leading-[22px]`,
  cardTitle: tw`font-title text-[15px] leading-[20px] tracking-[-0.1px]`,
  input: tw`font-strong text-[16px] leading-[22px]`,
  body: tw`font-regular text-[15px] leading-[22px]`,
  control: tw`font-title text-[13px] leading-[18px]`,
  secondary: tw`font-regular text-[13px] leading-[18px]`,
  caption: tw`font-regular text-[12px] leading-[16px]`,
  badge: tw`font-title text-[11px] leading-[15px]`,
  label: tw`font-display text-[11px] leading-[15px] tracking-[1px] uppercase`,
  priceLarge: tw`font-figure text-[28px] leading-[34px] tracking-[-1px]`,
  priceMedium: tw`font-figure text-[24px] leading-[30px] tracking-[-0.8px]`,
  price: tw`font-figure text-[18px] leading-[24px] tracking-[-0.5px]`,
  figure: tw`font-figure text-[14px] leading-[20px] tracking-[-0.3px]`,
  specification: tw`font-mono text-[12px] leading-[16px] tracking-[-0.3px]`,
};

export type TextVariant = keyof typeof VARIANT_STYLES;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
};

export function Text({
  variant = 'body',
  color = 'primary',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[VARIANT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
