import type { Language } from '../languages/language';
import type { Notices } from '../notices/Notices';
import { DEFAULT_PRESET_ID } from '../personas/presets';
import type { DistanceUnit } from '../places/distanceUnit';
import { patch, type Mirror } from '../storage/Mirror';
import { reportSave } from '../storage/reportSave';

export const NARRATION_MODES = ['auto', 'wikipedia', 'template'] as const;
export const SPEECH_RATE = { min: 0.5, max: 1.5, step: 0.1, initial: 1 };
export const GAP_MINUTES = { min: 1, max: 30, step: 1, initial: 3 };

export interface SettingValues {
  onboardingDone: boolean;
  language: Language;
  mode: (typeof NARRATION_MODES)[number];
  speechRate: number;
  minGapMin: number;
  activePersonaId: string;
  distanceUnit: DistanceUnit;
}

export interface StoredSettings extends SettingValues {
  id: string;
}

const DOCUMENT_ID = 'settings';

export class Settings {
  private readonly defaults: SettingValues;

  constructor(
    private readonly stored: Mirror<StoredSettings>,
    private readonly notices: Notices,
    phoneLanguage: Language,
  ) {
    this.defaults = {
      onboardingDone: false,
      language: phoneLanguage,
      mode: 'auto',
      speechRate: SPEECH_RATE.initial,
      minGapMin: GAP_MINUTES.initial,
      activePersonaId: DEFAULT_PRESET_ID,
      distanceUnit: 'km',
    };
  }

  get values(): SettingValues {
    return this.stored.documents[0] ?? this.defaults;
  }

  update(change: Partial<SettingValues>): Promise<boolean> {
    const write = this.stored.write((collection) =>
      this.stored.documents.length > 0
        ? patch<StoredSettings>(collection, DOCUMENT_ID, change)
        : collection.insert({ id: DOCUMENT_ID, ...this.defaults, ...change }),
    );
    return reportSave(write, this.notices);
  }
}
