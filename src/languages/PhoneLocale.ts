import { isLanguage, type Language, type WrittenLanguage } from './language';

const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)/;

export function languageCodeOf(tag: string): string {
  return tag.replace(/[-_].*/, '');
}

/** What the phone's preferred languages, as BCP 47 tags, mean for this app. */
export class PhoneLocale {
  constructor(private readonly preferredTags: () => readonly string[]) {}

  /** The first of the phone's languages that we have. */
  get language(): Language {
    return this.preferredTags().map(languageCodeOf).find(isLanguage) ?? 'en';
  }

  /** The user's own variety of a language, such as `pt-BR`, where the phone names one. */
  tagFor(language: Language): string {
    return this.preferredTags().find((tag) => languageCodeOf(tag) === language) ?? language;
  }

  written(language: Language): WrittenLanguage {
    return TRADITIONAL_CHINESE.test(this.tagFor(language)) ? 'zh-Hant' : language;
  }
}
