import type { OnDeviceModel } from '../../src/narration/Reteller';
import { SECOND_MS, sleep, type Clock } from '../../src/time/clock';

function repeatFacts(prompt: string): string {
  const facts = /^Facts: (.*)$/m.exec(prompt)?.[1] ?? '[]';
  return (JSON.parse(facts) as string[]).join(' ');
}

/** A model with no imagination: it gives back the facts in its prompt. */
export class FakeModel implements OnDeviceModel {
  isInstalled = false;
  answerMs = 5 * SECOND_MS;
  answer = repeatFacts;

  constructor(private readonly clock: Clock) {}

  async isAvailable() {
    return this.isInstalled;
  }

  async generate(prompt: string) {
    await sleep(this.clock, this.answerMs);
    return this.answer(prompt);
  }
}
