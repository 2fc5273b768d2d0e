import { createInstance } from 'i18next';

import { languages, type Language } from '../domain/language';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The first of the device's languages that the app has, else English. */
export function pickLanguage(preferred: (string | null)[]): Language {
  return preferred.find((code): code is Language => languages.some((own) => own === code)) ?? 'en';
}
