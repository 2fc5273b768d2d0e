import { memo, useMemo } from 'react';

import type { Step } from '../../domain/answers';
import { useWording } from '../../i18n/wording';
import { Fields } from '../form/Fields';
import { FormScroll } from '../form/FormScroll';
import { fieldsOf } from '../form/formValues';
import { FocusedHeading } from '../FocusedHeading';
import { Stack } from '../layout';
import { Text } from '../Text';

interface StepPageProps {
  step: Step;
  current: boolean;
  onDone: (step: Step) => void;
}

export const StepPage = memo(function StepPage({ step, current, onDone }: StepPageProps) {
  const { t } = useWording();
  const fields = useMemo(
    () => <Fields names={fieldsOf(step)} onDone={() => onDone(step)} />,
    [step, onDone],
  );
  const question = t(`steps.step${step}.question`);
  return (
    <FormScroll>
      <Stack>
        <FocusedHeading
          active={current}
          variant="question"
          aria-label={`${t('questionnaire.progress', { step })}. ${question}`}
        >
          {question}
        </FocusedHeading>
        <Text quiet>{t(`steps.step${step}.reason`)}</Text>
      </Stack>
      {fields}
    </FormScroll>
  );
});
