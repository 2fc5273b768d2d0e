import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { steps, type Step } from '../../domain/answers';
import { useWording } from '../../i18n/wording';
import { radius, size, space } from '../../theme';
import { Column } from '../layout';
import { Text } from '../Text';

const moving = { animation: { scale: 1 } };

export function StepProgress({ step }: { step: Step }) {
  const { t } = useWording();
  const progress = t('questionnaire.progress', { step });
  return (
    <Column gap="sm" style={styles.progress}>
      <Text variant="label" quiet testID="step">
        {progress}
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={progress}
          aria-valuemin={0}
          aria-valuemax={steps.length}
          aria-valuenow={step}
          aria-busy={false}
          progress={step / steps.length}
          theme={useReducedMotion() ? undefined : moving}
          style={styles.bar}
          fillStyle={styles.bar}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: space.sm },
  bar: { borderRadius: radius.pill, height: size.bar },
});
