export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
export const DECIMAL_MARKS: Record<Language, string> = { en: '.', de: ',' };
export const GROUPING_MARKS: Record<Language, string> = { en: ',', de: '.' };
