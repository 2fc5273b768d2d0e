import { View } from 'react-native';

import type { Assessment } from '../../domain/assessment';
import type { Dimension } from '../../domain/dimensions';
import type { Working } from '../../domain/working';
import { useWording } from '../../i18n/wording';
import { writeWorking } from '../../i18n/workingText';
import { Card } from '../layout';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

interface DimensionWorkingProps {
  dimension: Dimension;
  assessment: Assessment;
  working: Working;
}

export function DimensionWorking({ dimension, assessment, working }: DimensionWorkingProps) {
  const wording = useWording();
  return (
    <Card testID={`working-${dimension}`}>
      <Text>{wording.t(`working.measures.${dimension}`)}</Text>
      {writeWorking(dimension, assessment, working, wording).map(({ label, sum, value }) => (
        <View key={label}>
          <ValueRow label={label} value={value} />
          {sum && <Text variant="caption">{sum}</Text>}
        </View>
      ))}
    </Card>
  );
}
