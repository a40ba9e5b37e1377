import { create } from 'twrnc';

export const colors = {
  background: '#08090C',
  sheet: '#0E1015',
  surface: '#13151B',
  'surface-elevated': '#1C1F28',
  'surface-selected': '#2A2F3C',
  border: 'rgba(255, 255, 255, 0.08)',
  'border-strong': 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(8, 9, 12, 0.72)',
  primary: '#F6F7FB',
  secondary: '#A3A7B3',
  tertiary: '#858A98',
  accent: '#4DA3FF',
  'accent-strong': '#1C5FC4',
  'accent-tint': 'rgba(77, 163, 255, 0.14)',
  'accent-glow': 'rgba(77, 163, 255, 0.35)',
  'on-accent': '#04101F',
  avatar: '#1F3558',
  'on-avatar': '#A9D0FF',
  featured: '#FFD166',
  'featured-tint': 'rgba(255, 209, 102, 0.14)',
  success: '#67E8B6',
  'success-tint': 'rgba(103, 232, 182, 0.12)',
  danger: '#FF7A8E',
  'danger-tint': 'rgba(255, 122, 142, 0.14)',
  favorite: '#FF5D7A',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** One family per weight: with `fontWeight` set, Android falls back to the system font. */
const fonts = {
  regular: 'Manrope-Medium',
  strong: 'Manrope-SemiBold',
  title: 'Manrope-Bold',
  display: 'Manrope-ExtraBold',
  mono: 'JetBrainsMono-Medium',
  figure: 'JetBrainsMono-Bold',
} as const;

export const SCREEN_MARGIN = 18;
export const MIN_TOUCH_TARGET = 44;
export const MAX_FONT_SCALE = 1.4;

export const tw = create({
  theme: {
    colors,
    fontFamily: fonts,
    extend: {
      spacing: { margin: `${SCREEN_MARGIN}px` },
      borderRadius: {
        input: '14px',
        card: '18px',
        'card-large': '22px',
        sheet: '26px',
      },
    },
  },
});
