export const languages = ['es', 'en'] as const;
export type Language = (typeof languages)[number];

export type Localized<Value = string> = Record<Language, Value>;
