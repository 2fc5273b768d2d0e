import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useDeferredValue } from 'react';

import { Stack } from '../components/layout';
import { MenuRow } from '../components/MenuRow';
import { HeroPage } from '../components/score/HeroPage';
import { HomeHero } from '../components/score/HomeHero';
import { Screen } from '../components/Screen';
import { StartButtons } from '../components/StartButtons';
import { Wordmark } from '../components/Wordmark';
import { useWording } from '../i18n/wording';
import type { ScreenProps } from '../navigation/routes';
import { useStored } from '../store/storeContext';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t, format } = useWording();
  const assessments = useStored(({ data }) => data.assessments);
  const count = assessments.length;
  // A new result is drawn on Results first, and here, underneath, straight after.
  const shown = useDeferredValue(assessments);

  return (
    <Screen toBottomEdge header={<Wordmark />}>
      <HeroPage hero={<HomeHero assessments={shown} />}>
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
