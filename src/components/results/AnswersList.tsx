import { answerNames } from '../../domain/answers';
import type { Assessment } from '../../domain/assessment';
import { isHidden } from '../../domain/fieldRules';
import { labelOf, writeAnswer } from '../../i18n/fieldText';
import { useWording } from '../../i18n/wording';
import { Card } from '../layout';
import { ValueRow } from '../ValueRow';

export function AnswersList({ assessment }: { assessment: Assessment }) {
  const wording = useWording();
  const { answers } = assessment;
  return (
    <Card>
      {answerNames
        .filter((name) => !isHidden(name, answers))
        .map((name) => (
          <ValueRow
            key={name}
            testID={`answer-${name}`}
            label={labelOf(name, answers.employmentType, wording)}
            value={writeAnswer(name, assessment, wording)}
          />
        ))}
    </Card>
  );
}
