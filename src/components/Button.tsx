import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, radius, size, space } from '../theme';
import { useSinglePress } from './TapShield';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'plain' | 'danger';
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's touchable, not its Button, whose one-line label cuts off Spanish and large text.
export function Button({ label, onPress, kind = 'primary', testID, style }: ButtonProps) {
  const filled = kind === 'primary' || kind === 'danger';
  return (
    <TouchableRipple
      borderless
      role="button"
      testID={testID}
      onPress={useSinglePress(onPress)}
      rippleColor={filled ? colors.pressOnLight : colors.divider}
      style={[styles.pill, styles[kind], style]}
    >
      <Text variant="strong" centered color={filled ? colors.textOnLight : undefined}>
        {label}
      </Text>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  primary: { backgroundColor: colors.selected },
  secondary: { borderColor: colors.outline, borderWidth: 1 },
  plain: { minHeight: size.touch },
  danger: { backgroundColor: colors.error },
});
