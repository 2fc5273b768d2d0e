import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../theme';
import { Column, fill } from './layout';
import { StorageNotices } from './storage/StorageNotices';

interface ScreenProps {
  header?: ReactNode;
  /** The content runs under the home bar, and keeps clear of it itself. */
  toBottomEdge?: boolean;
  /** The content shrinks to stay above the keyboard. */
  withKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({ header, toBottomEdge, withKeyboard, children }: ScreenProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: toBottomEdge ? 0 : bottom,
    paddingLeft: left,
  };
  const page = (
    <View role="main" style={[styles.page, insets]}>
      {header}
      <StorageNotices />
      {children}
    </View>
  );
  return withKeyboard ? (
    // The keyboard covers the home bar, so that inset is given back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={fill}>
      {page}
    </KeyboardAvoidingView>
  ) : (
    page
  );
}

export function ScrollingColumn({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.grow}>
      <Column gap="lg" style={[styles.grow, styles.content]}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page, flex: 1 },
  grow: { flexGrow: 1 },
  content: { paddingBottom: space.lg, paddingTop: space.sm },
});
