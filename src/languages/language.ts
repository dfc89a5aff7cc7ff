export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'ja', 'zh', 'ko', 'pt', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
