import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../theme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChoiceProps extends TappableProps {
  label: string;
  selected: boolean;
}

/** One option of a radio group. */
export function Choice({ label, selected, style, ...rest }: ChoiceProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      {...rest}
      style={[styles.choice, style, selected && styles.selected]}
    >
      <Text variant="strong" color={selected ? colors.textOnLight : undefined}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    borderRadius: radius.pill,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  selected: { backgroundColor: colors.selected },
});
