import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/language';
import { i18n } from './i18n';
import { WordingContext, wordings } from './wording';

/** One subscription to i18next for the whole app: one in each component slowed every screen. */
export function WordingProvider({ children }: { children: ReactNode }) {
  const language = useTranslation(undefined, { i18n }).i18n.language as Language;
  return <WordingContext value={wordings[language]}>{children}</WordingContext>;
}
