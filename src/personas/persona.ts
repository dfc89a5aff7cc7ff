import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { PRESET_IDS, type Preset } from './presets';

export interface LengthRule {
  min: number;
  max: number;
}

export const NAME_LENGTH: LengthRule = { min: 1, max: 40 };
export const STYLE_LENGTH: LengthRule = { min: 10, max: 500 };

/** Counts what a person sees: a flag or a family emoji is one character. */
export function visibleLength(text: string): number {
  return countGraphemes(text.trim());
}

function textOf({ min, max }: LengthRule) {
  return z
    .string()
    .trim()
    .refine((text) => visibleLength(text) >= min, `Use at least ${min} characters`)
    .refine((text) => visibleLength(text) <= max, `Use at most ${max} characters`);
}

export const personaDraft = z.object({
  name: textOf(NAME_LENGTH),
  stylePrompt: textOf(STYLE_LENGTH),
  /** Whose greetings and taste in facts it has. The style prompt needs the on-device model. */
  takesAfter: z.enum(PRESET_IDS),
});

export type PersonaDraft = z.infer<typeof personaDraft>;

export interface CustomPersona extends PersonaDraft {
  id: string;
  isPreset: false;
  createdAt: string;
}

export type Persona = Preset | CustomPersona;
