export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'ja', 'zh', 'ko', 'pt', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** A language as it is written: Chinese has two scripts, and plain `zh` is the simplified one. */
export type WrittenLanguage = Language | 'zh-Hant';

/** Whether the language is written in Chinese characters, kana or hangul. */
export function isEastAsian(language: Language): boolean {
  return language === 'ja' || language === 'zh' || language === 'ko';
}
