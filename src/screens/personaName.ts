import type { ScreenText } from '../languages/screens/en';
import { isPresetId } from '../personas/presets';

/** A preset's name is translated. A custom persona's is as its maker typed it. */
export function personaName(id: string, ownName: string, text: ScreenText): string {
  return isPresetId(id) ? text.presets[id].name : ownName;
}
