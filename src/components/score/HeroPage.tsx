import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, space } from '../../theme';
import { Column } from '../layout';
import { Glow } from './Glow';

/** The shape of Home and Results: a hero over the glow, then a rounded sheet with the rest. */
export function HeroPage({ hero, children }: { hero: ReactNode; children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View testID="hero" style={styles.hero}>
        <Glow />
        {hero}
      </View>
      <View style={[styles.sheet, { paddingBottom }]}>
        <Column gap="lg">{children}</Column>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  hero: { gap: space.md, paddingBottom: space.sm },
  sheet: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexGrow: 1,
    paddingTop: space.lg,
  },
});
