import type { PhoneLocale } from '../languages/PhoneLocale';
import type { Phrasebook } from '../languages/phrasebooks/phrasebook';
import { PHRASEBOOKS } from '../languages/phrasebooks/phrasebooks';
import type { Persona } from '../personas/persona';
import type { Settings } from '../settings/Settings';
import { joinSentences } from '../story/sentences';
import type { Script } from './narration';

/** What the guide says that is no story, in the guide language. */
export class Lines {
  constructor(
    private readonly settings: Settings,
    private readonly locale: PhoneLocale,
  ) {}

  /** Proves in the driveway that the sound works, and gives Wikipedia its spoken credit. */
  start(): Script {
    const usesWikipedia = this.settings.values.mode !== 'template';
    return this.script(({ started, credit }) => (usesWikipedia ? [started, credit] : [started]));
  }

  voiceTest(): Script {
    return this.script(({ voiceTest }) => [voiceTest]);
  }

  sampleOf({ takesAfter }: Persona): Script {
    return this.script(({ samples }) => [samples[takesAfter]]);
  }

  private script(choose: (phrases: Phrasebook) => string[]): Script {
    const { language } = this.settings.values;
    const sentences = choose(PHRASEBOOKS[this.locale.written(language)]);
    return { text: joinSentences(sentences, language), language, reading: null };
  }
}
