import type { Language } from '../languages/language';

/** Whose article is being read, and in which language. */
export interface Town {
  /** As the article's text has it: the title without its ", Virginia" or "(Manche)". */
  name: string;
  language: Language;
}

export function townOf(title: string, language: Language): Town {
  const [name = ''] = title.split(/[,(（]/);
  return { name: name.trim(), language };
}
