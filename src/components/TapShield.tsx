import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export const doubleTapMs = 350;

const useShield = create<{ press: object | null }>(() => ({ press: null }));

/**
 * For a press that changes what is under the finger. The second half of a double tap is dropped,
 * whether it lands on this control or on whatever has taken its place.
 */
export function useSinglePress(onPress: () => void): () => void {
  const lastPress = useRef<object>(undefined);
  return () => {
    if (useShield.getState().press === lastPress.current) return;
    lastPress.current = {};
    useShield.setState({ press: lastPress.current });
    onPress();
  };
}

/** Covers its parent for a moment after a single press. Each window needs one. */
export function TapShield() {
  const press = useShield((shield) => shield.press);
  useEffect(() => {
    if (!press) return;
    const timer = setTimeout(() => useShield.setState({ press: null }), doubleTapMs);
    return () => clearTimeout(timer);
  }, [press]);
  return press && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
