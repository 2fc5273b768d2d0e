import { loadAsync as loadFonts } from 'expo-font';

import { describePage } from './components/platform/assistive';
import type { Language } from './domain/language';
import { deviceLanguages } from './i18n/deviceLanguages';
import { i18n, pickLanguage } from './i18n/i18n';
import { createAppStore, type AppStore } from './store/appStore';
import { newId } from './store/newId';
import { onOutsideWrite } from './store/otherTabs';
import type { Storage } from './store/storage';
import { fontFiles } from './theme/fontFiles';

function speak(language: Language) {
  void i18n.changeLanguage(language);
  describePage(language, i18n.t('app.name'));
}

/** Makes the store, starts the launch read, and keeps the text in the stored language. */
export function launch(storage: Storage): AppStore {
  // Begun now, the fonts load while the rest starts. `App` waits for them and meets any failure.
  loadFonts(fontFiles).catch(() => {});
  const deviceLanguage = pickLanguage(deviceLanguages());
  const store = createAppStore({ storage, deviceLanguage, newId });
  speak(deviceLanguage);
  store.state.subscribe(({ data: { settings } }) => {
    if (settings.language !== i18n.language) speak(settings.language);
  });
  onOutsideWrite(store.actions.load);
  void store.actions.load();
  return store;
}
