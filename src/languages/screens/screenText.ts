import type { Language, WrittenLanguage } from '../language';
import { PhoneLocale } from '../PhoneLocale';
import { de } from './de';
import { en, type ScreenText } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import { pt } from './pt';
import { zh } from './zh';
import { zhHant } from './zhHant';

const SCREEN_TEXTS: Record<WrittenLanguage, ScreenText> = {
  en,
  de,
  fr,
  es,
  it,
  ja,
  zh,
  'zh-Hant': zhHant,
  ko,
  pt,
  nl,
};

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  ja: '日本語',
  zh: '中文',
  ko: '한국어',
  pt: 'Português',
  nl: 'Nederlands',
};

/** Screens follow the phone's language, whatever the guide speaks. */
export function screenText(languageTags: () => readonly string[]): ScreenText {
  const locale = new PhoneLocale(languageTags);
  return SCREEN_TEXTS[locale.written(locale.language)];
}
