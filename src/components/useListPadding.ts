import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gutterFor, size, space } from '../theme';

/** Lines a full-width list's rows up with the content column, and clear of the home bar. */
export function useListPadding() {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingBottom: bottom + space.lg,
      paddingHorizontal: gutterFor(width) + Math.max(0, width - size.content) / 2,
    }),
    [width, bottom],
  );
}
