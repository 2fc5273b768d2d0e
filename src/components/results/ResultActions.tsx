import { StackActions, useNavigation } from '@react-navigation/native';

import type { Assessment } from '../../domain/assessment';
import { usesCurrentFormula } from '../../domain/scoring';
import { useWording } from '../../i18n/wording';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Stack } from '../layout';
import { Text } from '../Text';
import { useStartAssessment } from '../useStartAssessment';

export function ResultActions({ assessment }: { assessment: Assessment }) {
  const { dispatch } = useNavigation();
  const { t } = useWording();
  // Replacing keeps the stack flat, however often an assessment is retaken.
  const retake = useStartAssessment(
    () => dispatch(StackActions.replace('Questionnaire')),
    assessment,
  );
  return (
    <Stack gap="md">
      {usesCurrentFormula(assessment.result) && (
        <Button
          kind="secondary"
          testID="open-what-if"
          label={t('whatIf.title')}
          onPress={() =>
            dispatch(StackActions.push('Results', { id: assessment.id, whatIf: true }))
          }
        />
      )}
      <ButtonPair
        left={{ label: t('results.retake'), onPress: retake.start, testID: 'retake' }}
        right={{
          label: t('results.done'),
          onPress: () => dispatch(StackActions.popToTop()),
          testID: 'done',
        }}
      />
      <Text variant="caption" quiet centered testID="disclaimer-footer">
        {t('disclaimer.footer')}
      </Text>
      {retake.dialog}
    </Stack>
  );
}
