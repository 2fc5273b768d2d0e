import { memo } from 'react';

import type { Step } from '../../domain/answers';
import { useWording } from '../../i18n/wording';
import { Fields } from '../form/Fields';
import { FormScroll } from '../form/FormScroll';
import { fieldsOf } from '../form/formValues';
import { Stack } from '../layout';
import { Text } from '../Text';
import { StepQuestion } from './StepQuestion';

interface StepPageProps {
  step: Step;
  onDone: (step: Step) => void;
}

export const StepPage = memo(function StepPage({ step, onDone }: StepPageProps) {
  const { t } = useWording();
  return (
    <FormScroll>
      <Stack>
        <StepQuestion step={step} />
        <Text quiet>{t(`steps.step${step}.reason`)}</Text>
      </Stack>
      <Fields names={fieldsOf(step)} onDone={() => onDone(step)} />
    </FormScroll>
  );
});
