import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { steps } from '../../domain/answers';
import type { Draft } from '../../domain/assessment';
import { useWording } from '../../i18n/wording';
import { space } from '../../theme';
import { Button } from '../Button';
import { Column } from '../layout';
import { useKeyboardOpen } from '../platform/useKeyboardOpen';
import { BlankCardUseReminder } from './BlankCardUseReminder';
import { StepPage } from './StepPage';
import { StepPager } from './StepPager';
import { StepProgress } from './StepProgress';
import { useQuestionnaire } from './useQuestionnaire';

export interface StepsProps {
  draft: Draft;
  onFinished: () => void;
}

export function Steps({ draft, onFinished }: StepsProps) {
  const { t } = useWording();
  const { form, step, goOnFrom, back } = useQuestionnaire(draft, onFinished);
  const next = () => goOnFrom(step);
  const keyboardOpen = useKeyboardOpen();

  return (
    <>
      <StepProgress step={step} />
      <FormProvider {...form}>
        <StepPager
          step={step}
          onNext={next}
          onBack={back}
          renderStep={(page) => <StepPage step={page} current={page === step} onDone={goOnFrom} />}
        />
        {step === 2 && <BlankCardUseReminder />}
      </FormProvider>
      <Column gap="hair" style={styles.actions}>
        <Button
          testID="next"
          label={t(step === steps.length ? 'questionnaire.finish' : 'questionnaire.next')}
          onPress={next}
        />
        {!keyboardOpen && (
          <Button testID="back" kind="plain" label={t('action.back')} onPress={back} />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: space.sm },
});
