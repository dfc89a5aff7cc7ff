import type { Themes } from '../languages/vocabulary/vocabulary';
import type { PresetId } from '../personas/presets';
import type { FoundCues } from './cues';

export type Theme = keyof Themes;

export const THEME_POINTS: Record<Theme, number> = {
  fame: 3.5,
  founding: 3.5,
  name: 3,
  landmark: 3,
  century: 3,
  history: 2.5,
  sights: 2.5,
  drama: 2,
  food: 2,
  oddity: 2,
  landscape: 1,
  livelihood: 1,
};

export const TASTE_POINTS: Record<PresetId, Partial<Record<Theme, number>>> = {
  historian: { founding: 5, century: 3, history: 2.5, name: 1 },
  companion: { food: 6, landmark: 4, sights: 3.5, fame: 3 },
  storyteller: { drama: 6, landscape: 5, history: 1.5 },
  wit: { oddity: 7, name: 4, fame: 1.5 },
};

const THEMES = Object.keys(THEME_POINTS) as Theme[];
const KEY_THEMES: Theme[] = ['fame', 'founding', 'name', 'landmark', 'century'];

export function themesIn(cues: FoundCues): Theme[] {
  return THEMES.filter((theme) => cues[theme]);
}

/** The themes that any local would start with, whatever their taste. */
export function keyThemesIn(cues: FoundCues): Theme[] {
  return KEY_THEMES.filter((theme) => cues[theme]);
}
