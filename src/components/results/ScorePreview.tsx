import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Result } from '../../domain/scoring';
import { useWording } from '../../i18n/wording';
import { colors } from '../../theme';
import { fill, Row, Stack } from '../layout';
import { useLargeText } from '../platform/useLargeText';
import { BandPill } from '../score/BandPill';
import { Gauge } from '../score/Gauge';
import { SweepingMount } from '../score/SweepingMount';
import { Text } from '../Text';

interface ScorePreviewProps {
  saved: Result;
  preview: Result;
  testID: string;
}

/** A score that is not the saved one, and says so. */
export function ScorePreview({ saved, preview, testID }: ScorePreviewProps) {
  const { t } = useWording();
  const { width } = useWindowDimensions();
  const largeText = useLargeText();
  const { score, band } = preview;
  return (
    <Row gap="md">
      {!largeText && (
        <Gauge score={score} band={band} width={width < 360 ? 84 : 120} Mount={SweepingMount} />
      )}
      <Stack gap="hair" style={[fill, styles.figures]}>
        <Text variant="label" color={colors.caution}>
          {t('preview.label')}
        </Text>
        <Text
          variant="metric"
          aria-live="polite"
          accessibilityHint={t('preview.spoken', {
            from: saved.score,
            to: score,
            band: t(`band.${band}`),
          })}
        >
          {saved.score} →{' '}
          <Text variant="metric" testID={`${testID}-score`}>
            {score}
          </Text>
        </Text>
        <BandPill band={band} testID={`${testID}-band`} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
});
