import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import type { Step } from '../../domain/answers';
import { useWording } from '../../i18n/wording';
import { Fields } from '../form/Fields';
import { FormScroll } from '../form/FormScroll';
import { Heading } from '../Heading';
import { Stack } from '../layout';
import { afterPaint } from '../platform/afterPaint';
import { moveFocusTo } from '../platform/assistive';
import { Text } from '../Text';
import { fieldsOf } from './useQuestionnaire';

interface StepPageProps {
  step: Step;
  current: boolean;
  onNext: () => void;
}

export function StepPage({ step, current, onNext }: StepPageProps) {
  const { t } = useWording();
  const question = useRef<HostInstance>(null);
  useEffect(() => {
    if (current) return afterPaint(() => question.current && moveFocusTo(question.current));
  }, [current]);

  const asked = t(`steps.step${step}.question`);
  return (
    <FormScroll>
      <Stack>
        <Heading
          ref={question}
          variant="question"
          aria-label={`${t('questionnaire.progress', { step })}. ${asked}`}
        >
          {asked}
        </Heading>
        <Text quiet>{t(`steps.step${step}.reason`)}</Text>
      </Stack>
      <Fields names={fieldsOf(step)} onDone={onNext} />
    </FormScroll>
  );
}
