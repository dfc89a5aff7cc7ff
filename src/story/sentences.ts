import type { Language } from '../languages/language';

export function splitSentences(text: string, language: Language): string[] {
  const end = separator(language) ? /(?<=[^\s.]{3}[.!?])\s+|\n/ : /(?<=[。！？])|\n/;
  return text
    .split(end)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

export function joinSentences(sentences: string[], language: Language): string {
  return sentences.join(separator(language));
}

function separator(language: Language): string {
  return language === 'ja' || language === 'zh' ? '' : ' ';
}
