import type { WrittenLanguage } from '../language';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import type { Phrasebook } from './phrasebook';
import { pt } from './pt';
import { zh } from './zh';
import { zhHant } from './zhHant';

export const PHRASEBOOKS: Record<WrittenLanguage, Phrasebook> = {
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
