import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme';
import { Stack } from './layout';
import { ScrollingColumn } from './Screen';
import { Alert } from './Alert';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The way on: one or two buttons. */
  children: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps) {
  return (
    <ScrollingColumn>
      <Stack gap="lg" style={styles.middle}>
        <Stack>
          <Alert variant="title" centered>
            {title}
          </Alert>
          {message && (
            <Text quiet centered>
              {message}
            </Text>
          )}
        </Stack>
        <Stack>{children}</Stack>
      </Stack>
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  middle: {
    alignSelf: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: 420,
    paddingBottom: space.xxl,
    paddingTop: space.lg,
    width: '100%',
  },
});
