import type { RxJsonSchema } from 'rxdb/plugins/core';
import type { StoredNarration } from '../magazine/History';
import type { CustomPersona } from '../personas/persona';
import type { StoredSettings } from '../settings/Settings';

// RxDB refuses a database whose schema differs from the one that wrote it. Any change here needs
// a new version and a migration, and the databases in test/fixtures must still open.

const id = { type: 'string', maxLength: 36 } as const;
const string = { type: 'string' } as const;
const number = { type: 'number' } as const;
const boolean = { type: 'boolean' } as const;
const objectOrNull = { type: ['object', 'null'] } as const;

export const settingsSchema: RxJsonSchema<StoredSettings> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id,
    onboardingDone: boolean,
    language: string,
    mode: string,
    speechRate: number,
    minGapMin: number,
    activePersonaId: string,
    distanceUnit: string,
  },
};

export const personaSchema: RxJsonSchema<CustomPersona> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id,
    name: string,
    stylePrompt: string,
    takesAfter: string,
    isPreset: boolean,
    createdAt: string,
  },
};

export const narrationSchema: RxJsonSchema<StoredNarration> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id,
    sequence: number,
    createdAt: string,
    trigger: string,
    personaId: string,
    personaName: string,
    source: string,
    language: string,
    text: string,
    reading: objectOrNull,
    visit: { type: 'object' },
    article: objectOrNull,
    links: { type: 'array' },
    hasAllLinks: boolean,
  },
};
