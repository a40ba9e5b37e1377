import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '../constants/theme';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.primary,
    border: colors.border,
    notification: colors.accent,
  },
};
