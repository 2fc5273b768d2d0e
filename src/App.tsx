import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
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
import { fontFiles } from './theme/fontFiles';
import { paperTheme } from './theme/paperTheme';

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
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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
