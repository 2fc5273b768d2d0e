import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Language, Localized } from '../domain/language';
import { createFormats } from './formats';
import { i18n } from './i18n';

function createWording(language: Language) {
  const t: TFunction = i18n.getFixedT(language);
  const format = createFormats(language);

  const quantity = (unit: 'months' | 'years' | 'points' | 'latePayments', count: number) =>
    t(`unit.${unit}`, { count, number: format.number(count) });

  function duration(totalMonths: number): string {
    const years = quantity('years', Math.floor(totalMonths / 12));
    const months = quantity('months', totalMonths % 12);
    if (totalMonths < 12) return months;
    return totalMonths % 12 === 0 ? years : t('unit.yearsAndMonths', { years, months });
  }

  return { language, t, format, quantity, duration };
}

/** Everything needed to put words and figures in one language. */
export type Wording = ReturnType<typeof createWording>;

export const wordings: Localized<Wording> = { en: createWording('en'), es: createWording('es') };

export const WordingContext = createContext(wordings.en);

/** The active language's wording. The component renders again when the language changes. */
export function useWording(): Wording {
  return use(WordingContext);
}
