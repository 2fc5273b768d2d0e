import { minScore } from '../../domain/bands';
import { dimensions } from '../../domain/dimensions';
import type { Working } from '../../domain/working';
import { useWording } from '../../i18n/wording';
import { TermLinks } from '../glossary/TermLinks';
import { Card, Divider } from '../layout';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

export function ScoreTotal({ working }: { working: Working }) {
  const { t, format } = useWording();
  return (
    <>
      <Card gap="xs" testID="total">
        <ValueRow label={t('working.base')} value={format.amount(minScore)} testID="addend" />
        {dimensions.map((dimension) => {
          const { points, possible } = working.byDimension[dimension];
          return (
            <ValueRow
              key={dimension}
              testID="addend"
              label={t('working.upTo', { dimension: t(`dimension.${dimension}`), possible })}
              value={`+${format.amount(points)}`}
            />
          );
        })}
        <ValueRow
          testID="addend"
          label={t('working.rounding')}
          value={`${working.rounding < 0 ? '−' : '+'}${format.amount(Math.abs(working.rounding))}`}
        />
        <Divider />
        <ValueRow label={t('working.total')} value={format.number(working.score)} testID="sum" />
      </Card>
      <Text variant="strong">{t('working.bureauTitle')}</Text>
      <Text quiet>{t('working.bureau')}</Text>
      <TermLinks ids={['credit-score', 'credit-bureau']} />
    </>
  );
}
