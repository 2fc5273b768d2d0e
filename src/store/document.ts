import type { Assessment, Draft } from '../domain/assessment';
import { defaultCurrencySymbol } from '../domain/currency';
import type { Language } from '../domain/language';

export const documentVersion = 1;

/** Android writes an entry over about 2 MB, then refuses every read of it. */
const maxDocumentBytes = 1_800_000;

export interface Settings {
  language: Language;
  disclaimerAccepted: boolean;
  currencySymbol: string;
}

export interface UserData {
  settings: Settings;
  /** In order of completion, oldest first. */
  assessments: Assessment[];
  draft: Draft | null;
}

export function emptyData(language: Language): UserData {
  return {
    settings: { language, disclaimerAccepted: false, currencySymbol: defaultCurrencySymbol },
    assessments: [],
    draft: null,
  };
}

export function toDocument({ settings, assessments, draft }: UserData): string {
  const text = JSON.stringify({ version: documentVersion, settings, assessments, draft });
  if (new TextEncoder().encode(text).length > maxDocumentBytes) {
    throw new RangeError('The document is too large to be read back');
  }
  return text;
}
