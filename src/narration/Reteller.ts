import type { Language } from '../languages/language';
import { SECOND_MS } from '../time/clock';
import type { Deadlines } from '../time/Deadlines';
import { checkAnswer } from './checkAnswer';
import type { Occasion } from './occasion';
import { promptFor } from './prompt';
import { wordsAfterOpening } from './template';

export interface OnDeviceModel {
  isAvailable(language: Language): Promise<boolean>;
  generate(prompt: string, options: { maxTokens: number }): Promise<string>;
}

const TIMEOUT_MS = 12 * SECOND_MS;
const MAX_TOKENS = 256;

/** Has the on-device model retell facts in a persona's voice. */
export class Reteller {
  // A generation cannot be cancelled, so one that we gave up on may still be running.
  private isGenerating = false;

  constructor(
    private readonly model: OnDeviceModel,
    private readonly deadlines: Deadlines,
  ) {}

  /** Null where the model is absent, busy, slow or not to be trusted. */
  async retell(facts: string[], occasion: Occasion, cancel: AbortSignal): Promise<string[] | null> {
    const answer = await this.deadlines
      .within(TIMEOUT_MS, (signal) => this.generate(facts, occasion, signal), cancel)
      .catch(() => null);
    return answer ? checkAnswer(answer, facts, occasion, wordsAfterOpening(occasion)) : null;
  }

  private async generate(facts: string[], occasion: Occasion, signal: AbortSignal) {
    const isAvailable = await this.model.isAvailable(occasion.language);
    if (!isAvailable || this.isGenerating || signal.aborted) return null;
    this.isGenerating = true;
    try {
      return await this.model.generate(promptFor(occasion, facts), { maxTokens: MAX_TOKENS });
    } finally {
      this.isGenerating = false;
    }
  }
}
