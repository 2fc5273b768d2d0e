import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Dimensions } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { useOnBackground } from './components/platform/useOnBackground';
import { BlockedLaunch } from './components/storage/BlockedLaunch';
import { SaveFailureToast } from './components/storage/SaveFailureToast';
import { TapShield } from './components/TapShield';
import { WordingProvider } from './i18n/WordingProvider';
import { Navigator } from './navigation/Navigator';
import type { AppStore } from './store/appStore';
import { StoreContext, useActions, useStored } from './store/storeContext';
import { colors } from './theme';
import { fontFiles } from './theme/fontFiles';
import { paperTheme } from './theme/paperTheme';

// Without a first guess nothing renders until the insets are measured. A browser offers none.
const initialMetrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function Content() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const phase = useStored((state) => state.phase);
  if (phase === 'loading' || !(fontsLoaded || fontError)) return null;
  return phase === 'ready' ? <Navigator /> : <BlockedLaunch reason={phase} />;
}

function FailedSaves() {
  const failures = useStored((state) => state.failedSaves);
  useOnBackground(useActions().save);
  return failures > 0 && <SaveFailureToast failures={failures} />;
}

export function App({ store }: { store: AppStore }) {
  return (
    <StoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialMetrics} style={{ backgroundColor: colors.page }}>
        <ThemeProvider theme={paperTheme}>
          <WordingProvider>
            <StatusBar style="light" />
            <ErrorBoundary>
              <Content />
            </ErrorBoundary>
            <FailedSaves />
            <TapShield />
          </WordingProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </StoreContext>
  );
}
