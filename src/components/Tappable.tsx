import type { ComponentProps } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { pressedOpacity, size } from '../theme';
import { useSinglePress } from './TapShield';

export interface TappableProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> {
  onPress: () => void;
  /** The press opens another screen or a dialog, so a double tap counts once. */
  leadsAway?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ onPress, leadsAway, style, ...rest }: TappableProps) {
  const pressOnce = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={leadsAway ? pressOnce : onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: pressedOpacity },
});
