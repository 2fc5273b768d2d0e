import { StyleSheet } from 'react-native';

import { useWording } from '../i18n/wording';
import { colors, space } from '../theme';
import { Column } from './layout';
import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';

export function Wordmark() {
  const { t } = useWording();
  return (
    <Column style={styles.header}>
      <ScreenTitle>
        {t('app.nameStart')}{' '}
        <Text variant="title" color={colors.accent}>
          {t('app.nameEnd')}
        </Text>
      </ScreenTitle>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', minHeight: 64, paddingVertical: space.sm },
});
