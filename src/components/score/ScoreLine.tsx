import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '../../domain/assessment';
import { useWording } from '../../i18n/wording';
import { space } from '../../theme';
import { Row } from '../layout';
import { Text } from '../Text';
import { BandPill } from './BandPill';

interface ScoreLineProps {
  assessment: Assessment;
  testIDPrefix?: string;
  trailing?: ReactNode;
}

/** The hero number, with its band and date beneath. */
export function ScoreLine({ assessment, testIDPrefix = '', trailing }: ScoreLineProps) {
  const { format } = useWording();
  return (
    <View>
      <Text variant="score" centered testID={`${testIDPrefix}score`}>
        {assessment.result.score}
      </Text>
      <Row style={styles.details}>
        <BandPill band={assessment.result.band} testID={`${testIDPrefix}band`} />
        <Text>{format.date(assessment.completedAt)}</Text>
        {trailing}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap', justifyContent: 'center', paddingHorizontal: space.md },
});
