import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './colors';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  // Paper's motion ignores the system's reduced-motion setting, so it is off unless a part asks.
  animation: { scale: 0 },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.selected,
    background: colors.field,
    surfaceVariant: colors.field,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    error: colors.error,
    backdrop: colors.scrim,
  },
};
