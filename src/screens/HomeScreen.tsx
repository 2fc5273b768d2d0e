import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { Stack } from '../components/layout';
import { MenuRow } from '../components/MenuRow';
import { HeroPage } from '../components/score/HeroPage';
import { LatestScore } from '../components/score/LatestScore';
import { MetricCards } from '../components/score/MetricCards';
import { NoScoreYet } from '../components/score/NoScoreYet';
import { Screen } from '../components/Screen';
import { StartButtons } from '../components/StartButtons';
import { Wordmark } from '../components/Wordmark';
import { findComparable } from '../domain/assessment';
import { useWording } from '../i18n/wording';
import type { ScreenProps } from '../navigation/routes';
import { useStored } from '../store/storeContext';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t, format } = useWording();
  const assessments = useStored(({ data }) => data.assessments);
  const latest = assessments.at(-1);
  const count = assessments.length;

  const hero = latest ? (
    <>
      <LatestScore
        assessment={latest}
        onOpen={() => navigation.navigate('Results', { id: latest.id })}
      />
      <MetricCards
        assessment={latest}
        previous={findComparable(assessments, latest.id)}
        testIDPrefix="latest-"
      />
    </>
  ) : (
    <NoScoreYet />
  );

  return (
    <Screen toBottomEdge header={<Wordmark />}>
      <HeroPage hero={hero}>
        <StartButtons />
        <Stack>
          <MenuRow
            testID="open-history"
            icon={Clock}
            title={t('history.title')}
            caption={t('home.historyCaption', { count, number: format.number(count) })}
            onPress={() => navigation.navigate('History')}
          />
          <MenuRow
            testID="open-glossary"
            icon={BookOpen}
            title={t('glossary.title')}
            caption={t('home.glossaryCaption')}
            onPress={() => navigation.navigate('Glossary')}
          />
          <MenuRow
            testID="open-settings"
            icon={SlidersHorizontal}
            title={t('settings.title')}
            caption={t('home.settingsCaption')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Stack>
      </HeroPage>
    </Screen>
  );
}
