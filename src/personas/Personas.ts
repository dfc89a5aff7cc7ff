import type { Notices } from '../notices/Notices';
import type { Settings } from '../settings/Settings';
import { patch, type Mirror } from '../storage/Mirror';
import { reportSave } from '../storage/reportSave';
import type { Clock } from '../time/clock';
import { personaDraft, type CustomPersona, type Persona, type PersonaDraft } from './persona';
import { DEFAULT_PRESET_ID, preset, PRESET_IDS, PRESETS } from './presets';

export const MAX_CUSTOM_PERSONAS = 20;

interface Parts {
  stored: Mirror<CustomPersona>;
  settings: Settings;
  notices: Notices;
  clock: Clock;
  newId: () => string;
}

/** The presets and the user's own personas. Each change resolves to whether it was saved. */
export class Personas {
  constructor(private readonly parts: Parts) {}

  get custom(): readonly CustomPersona[] {
    return this.parts.stored.documents;
  }

  private get all(): Persona[] {
    return [...PRESETS, ...this.custom];
  }

  /** The road companion takes over from a persona that was deleted. */
  get active(): Persona {
    const id = this.parts.settings.values.activePersonaId;
    return this.all.find((persona) => persona.id === id) ?? preset(DEFAULT_PRESET_ID);
  }

  get isFull(): boolean {
    return this.custom.length >= MAX_CUSTOM_PERSONAS;
  }

  select(id: string): Promise<boolean> {
    return this.parts.settings.update({ activePersonaId: id });
  }

  selectNext(): Promise<boolean> {
    const next = this.all[this.all.findIndex(({ id }) => id === this.active.id) + 1];
    return this.select(next?.id ?? PRESET_IDS[0]);
  }

  async add(draft: PersonaDraft): Promise<boolean> {
    const { stored, notices, clock, newId } = this.parts;
    const persona: CustomPersona = {
      ...personaDraft.parse(draft),
      id: newId(),
      isPreset: false,
      createdAt: new Date(clock.now()).toISOString(),
    };
    const write = stored.write(async (collection) => {
      if (!this.isFull) await collection.insert(persona);
    });
    await reportSave(write, notices);
    return this.custom.some(({ id }) => id === persona.id);
  }

  async edit(id: string, draft: PersonaDraft): Promise<boolean> {
    const change = personaDraft.parse(draft);
    const write = this.parts.stored.write((collection) => patch(collection, id, change));
    return reportSave(write, this.parts.notices);
  }

  remove(id: string): Promise<boolean> {
    const write = this.parts.stored.write((collection) => collection.bulkRemove([id]));
    return reportSave(write, this.parts.notices);
  }
}
