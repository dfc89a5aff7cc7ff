export const PRESET_IDS = ['storyteller', 'historian', 'companion', 'wit'] as const;

export type PresetId = (typeof PRESET_IDS)[number];

export const DEFAULT_PRESET_ID: PresetId = 'companion';

export interface Preset {
  id: PresetId;
  isPreset: true;
  takesAfter: PresetId;
  name: string;
  stylePrompt: string;
}

const STYLES: Record<PresetId, Pick<Preset, 'name' | 'stylePrompt'>> = {
  storyteller: {
    name: 'Cinematic storyteller',
    stylePrompt: 'A film narrator: unhurried and vivid, with a feel for drama and landscape.',
  },
  historian: {
    name: 'Local historian',
    stylePrompt: 'A local historian: precise and curious, fond of origins and dates.',
  },
  companion: {
    name: 'Friendly road companion',
    stylePrompt: 'A friend in the passenger seat: warm and easy, keen on sights and food.',
  },
  wit: {
    name: 'Energetic town wit',
    stylePrompt: 'A town wit: quick and playful, delighted by oddities, and never unkind.',
  },
};

export function preset(id: PresetId): Preset {
  return { id, isPreset: true, takesAfter: id, ...STYLES[id] };
}

export const PRESETS = PRESET_IDS.map(preset);

export function isPresetId(id: string): id is PresetId {
  return PRESET_IDS.some((presetId) => presetId === id);
}
