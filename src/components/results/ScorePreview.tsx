import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Result } from '../../domain/scoring';
import { useWording } from '../../i18n/wording';
import { colors } from '../../theme';
import { fill, Row, Stack } from '../layout';
import { BandPill } from '../score/BandPill';
import { Gauge } from '../score/Gauge';
import { SweepingMount } from '../score/SweepingMount';
import { Text } from '../Text';

interface ScorePreviewProps {
  saved: Result;
  preview: Result;
  testID: string;
  children?: ReactNode;
}

/** A score that is not the saved one, and says so. */
export function ScorePreview({ saved, preview, testID, children }: ScorePreviewProps) {
  const { t } = useWording();
  const { width, fontScale } = useWindowDimensions();
  const { score, band } = preview;
  return (
    <Row gap="md">
      {fontScale < 1.3 && (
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
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
});
