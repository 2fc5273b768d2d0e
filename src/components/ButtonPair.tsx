import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { useLargeText } from './platform/useLargeText';

/** Two equal pills, side by side unless the system's text is large. */
export function ButtonPair({ left, right }: { left: ButtonProps; right: ButtonProps }) {
  const sideBySide = !useLargeText();
  return (
    <View style={[styles.pair, sideBySide && styles.row]}>
      <Button kind="secondary" {...left} style={sideBySide && styles.half} />
      <Button {...right} style={sideBySide && styles.half} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, minWidth: '45%', paddingHorizontal: space.sm },
});
