import { StyleSheet, View } from 'react-native';

import { useWording } from '../../i18n/wording';
import { space } from '../../theme';
import { Heading } from '../Heading';
import { Column } from '../layout';
import { Text } from '../Text';
import { EmptyGauge } from './Gauge';

export function NoScoreYet() {
  const { t } = useWording();
  return (
    <Column gap="xs" style={styles.hero}>
      <View style={styles.gauge}>
        <EmptyGauge width={190} />
      </View>
      <Heading centered>{t('home.empty')}</Heading>
      <Text centered>{t('home.emptyLead')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: space.xxl + space.xl },
  gauge: { alignSelf: 'center', marginBottom: space.sm },
});
