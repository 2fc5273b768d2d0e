import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './colors';

// Every colour that the app's Paper parts read is set here, so Paper's dark theme is not loaded.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  // Paper's motion ignores the system's reduced-motion setting, so it is off unless a part asks.
  animation: { scale: 0 },
  colors: {
    ...DefaultTheme.colors,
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
