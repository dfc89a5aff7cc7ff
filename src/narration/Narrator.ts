import type { PhoneLocale } from '../languages/PhoneLocale';
import type { History } from '../magazine/History';
import type { Personas } from '../personas/Personas';
import type { BundledPlaces } from '../places/BundledPlaces';
import { centreOf, type Town } from '../places/town';
import type { Settings } from '../settings/Settings';
import { joinSentences } from '../story/sentences';
import type { Clock } from '../time/clock';
import type { Script, Story } from './narration';
import type { Cue, Occasion } from './occasion';
import type { Findings, Researcher } from './Researcher';
import type { Reteller } from './Reteller';
import { currentWeather, timeOfDay, type WeatherSnapshot } from './surroundings';
import { bundledFacts, closingLines, openingLine, returnLine } from './template';

/** A story, or for a town with nothing new to tell, one short line that is not kept. */
export type Telling = { story: Story; town: Town } | { line: Script };

interface Parts {
  researcher: Researcher;
  reteller: Reteller;
  history: History;
  personas: Personas;
  settings: Settings;
  places: BundledPlaces;
  locale: PhoneLocale;
  weather: () => WeatherSnapshot | null;
  clock: Clock;
}

/** The narration chain. Facts come first, so that the model has no need to invent any. */
export class Narrator {
  private turn: number;

  constructor(private readonly parts: Parts) {
    this.turn = parts.history.stories[0]?.sequence ?? 0;
  }

  async write(town: Town, cue: Cue, signal: AbortSignal): Promise<Telling> {
    const { researcher, reteller, history, settings } = this.parts;
    const { mode, language } = settings.values;
    const occasion = this.occasionFor(town, cue);

    const findings = mode === 'template' ? null : await researcher.research(occasion, signal);
    if (!findings && cue !== 'request' && history.hasVisited(town)) {
      return { line: { text: returnLine(occasion), language, reading: null } };
    }

    const facts = findings?.facts ?? bundledFacts(occasion);
    // The model retells even an English article in the guide language.
    const asRetold = { ...(findings?.occasion ?? occasion), language, written: occasion.written };
    const retold = mode === 'auto' ? await reteller.retell(facts, asRetold, signal) : null;
    if (retold) return storyOf('ondevice', retold, asRetold, findings);
    if (findings) return storyOf('wikipedia', facts, findings.occasion, findings);
    return storyOf('template', [...facts, ...closingLines(occasion)], occasion, null);
  }

  private occasionFor(town: Town, cue: Cue): Occasion {
    const { personas, settings, places, locale, weather, clock } = this.parts;
    const { language, distanceUnit } = settings.values;
    return {
      town,
      name: town.name,
      cue,
      persona: personas.active,
      language,
      written: locale.written(language),
      distanceUnit,
      nearestCity: places.nearestCity(centreOf(town)),
      weather: currentWeather(weather(), clock.now()),
      timeOfDay: timeOfDay(clock.now()),
      turn: this.turn++,
    };
  }
}

function storyOf(
  source: Story['source'],
  sentences: string[],
  occasion: Occasion,
  findings: Findings | null,
): Telling {
  const { language, persona } = occasion;
  const story = {
    source,
    text: joinSentences([openingLine(occasion), ...sentences], language),
    language,
    reading: findings?.reading ?? null,
    article: findings && {
      title: findings.title,
      language: findings.language,
      facts: findings.facts,
    },
    personaId: persona.id,
    personaName: persona.name,
  };
  return { story, town: occasion.town };
}
