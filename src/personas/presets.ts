export const PRESET_IDS = ['storyteller', 'historian', 'companion', 'wit'] as const;

export type PresetId = (typeof PRESET_IDS)[number];

export const DEFAULT_PRESET_ID: PresetId = 'companion';
