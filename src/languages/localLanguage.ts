import { LANGUAGES, type Language } from './language';

const COUNTRIES: Record<Language, string> = {
  en: 'US GB IE CA AU NZ',
  de: 'DE AT CH LI',
  fr: 'FR LU MC',
  es: 'ES MX AR CO CL PE VE EC BO PY UY CR PA GT HN SV NI CU DO',
  it: 'IT SM',
  ja: 'JP',
  zh: 'CN TW HK MO',
  ko: 'KR KP',
  pt: 'PT BR AO MZ',
  nl: 'NL BE SR',
};

/** The language in which a country names most of its towns, if it is one of ours. */
export function localLanguage(countryCode: string | null): Language | undefined {
  if (!countryCode) return undefined;
  return LANGUAGES.find((language) => COUNTRIES[language].includes(countryCode));
}
