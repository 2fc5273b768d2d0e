import { uuid } from 'expo';
import { getLocales } from 'expo-localization';

import { describePage } from './components/platform/assistive';
import type { Language } from './domain/language';
import { i18n, pickLanguage } from './i18n/i18n';
import { createAppStore, type AppStore } from './store/appStore';
import { onOutsideWrite } from './store/otherTabs';
import type { Storage } from './store/storage';

function speak(language: Language) {
  void i18n.changeLanguage(language);
  describePage(language, i18n.t('app.name'));
}

/** Makes the store, starts the launch read, and keeps the text in the stored language. */
export function launch(storage: Storage): AppStore {
  const deviceLanguage = pickLanguage(getLocales().map((locale) => locale.languageCode));
  const store = createAppStore({ storage, deviceLanguage, newId: () => uuid.v4() });
  speak(deviceLanguage);
  store.state.subscribe(({ data: { settings } }) => {
    if (settings.language !== i18n.language) speak(settings.language);
  });
  onOutsideWrite(store.actions.load);
  void store.actions.load();
  return store;
}
