import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { Assessment } from '../../domain/assessment';
import { useWording } from '../../i18n/wording';
import { colors } from '../../theme';
import { Tappable } from '../Tappable';
import { Gauge } from './Gauge';
import { ScoreLine } from './ScoreLine';

export function LatestScore({
  assessment,
  onOpen,
}: {
  assessment: Assessment;
  onOpen: () => void;
}) {
  const { t } = useWording();
  const { score, band } = assessment.result;
  return (
    <Tappable
      leadsAway
      testID="open-latest"
      accessibilityHint={t('home.seeResult')}
      onPress={onOpen}
      style={styles.latest}
    >
      <Gauge score={score} band={band} width={190} />
      <ScoreLine
        assessment={assessment}
        testIDPrefix="latest-"
        trailing={<ChevronRight size={18} color={colors.text} />}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  latest: { alignItems: 'center', alignSelf: 'center', maxWidth: '100%' },
});
