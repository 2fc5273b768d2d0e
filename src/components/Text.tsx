import type { ComponentProps } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, typeScale } from '../theme';

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof typeScale;
  /** A theme colour. */
  color?: string;
  quiet?: boolean;
  centered?: boolean;
}

// Text that is already large grows less with the system's font size, so that words stay whole.
const maxGrowth: Partial<Record<keyof typeof typeScale, number>> = {
  score: 1.4,
  question: 1.4,
  metric: 1.4,
  title: 1.4,
  cardTitle: 1.7,
};

export function Text({ variant = 'body', color, quiet, centered, style, ...rest }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxGrowth[variant]}
      {...rest}
      style={[
        variants[variant],
        quiet ? styles.quiet : styles.plain,
        centered && styles.centered,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({ ...typeScale });

const styles = StyleSheet.create({
  plain: { color: colors.text, flexShrink: 1 },
  quiet: { color: colors.secondaryText, flexShrink: 1 },
  centered: { textAlign: 'center' },
});
