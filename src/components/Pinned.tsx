import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../theme';
import { Column } from './layout';

/** Stays above a screen's content. With large text it scrolls, and so never crowds the rest out. */
export function Pinned({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} style={styles.area}>
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  content: { paddingBottom: space.xs },
});
