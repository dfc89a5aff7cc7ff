import QuickLRU from 'quick-lru';
import type { Language } from '../languages/language';
import type { BundledPlaces } from '../places/BundledPlaces';
import { speedKmh, type Course } from '../places/course';
import { placesAhead } from '../places/roadAhead';
import { townNear, type Town } from '../places/town';
import type { Settings } from '../settings/Settings';
import { SECOND_MS, type Clock } from '../time/clock';
import type { CachedWikipedia } from './CachedWikipedia';
import { namesFor, ownArticleAmong } from './ownArticle';
import { TILE_RADIUS_KM, tileOf, type Tile } from './tiles';
import type { Budget } from './WikipediaHttp';

const LOOK_AHEAD_MINUTES = 10;
// A place is told before the car reaches it, and the road may turn at any moment.
const MARGIN_KM = 5;
// One tile a round. A round's requests end before the next begins.
const ROUND_MS = 20 * SECOND_MS;

interface Parts {
  wikipedia: CachedWikipedia;
  places: BundledPlaces;
  settings: Settings;
  clock: Clock;
}

/** While there is signal, fills the cache for the places down the road. */
export class FetchAhead {
  private round = new AbortController();
  private nextRoundAt = -Infinity;
  private readonly doneTiles = new QuickLRU<string, Language>({ maxSize: 50 });

  constructor(private readonly parts: Parts) {}

  async follow(course: Course): Promise<void> {
    const { places, settings, clock } = this.parts;
    const { language, mode } = settings.values;
    if (mode === 'template' || clock.now() < this.nextRoundAt) return;
    this.nextRoundAt = clock.now() + ROUND_MS;

    const rangeKm = (speedKmh(course) * LOOK_AHEAD_MINUTES) / 60 + MARGIN_KM;
    const tile = [...places.within(course.fix, MARGIN_KM), ...placesAhead(places, course, rangeKm)]
      .map(({ place }) => tileOf(place))
      .find(({ id }) => this.doneTiles.get(id) !== language);
    if (!tile) return;

    this.round = new AbortController();
    const budget = { dueAt: this.nextRoundAt, signal: this.round.signal, isAhead: true };
    try {
      await this.fetchTile(tile, language, budget);
      if (!budget.signal.aborted) this.doneTiles.set(tile.id, language);
    } catch {
      // No signal, or no room in the allowance. The next round goes on from what is cached.
    }
  }

  cancel(): void {
    this.round.abort();
    this.doneTiles.clear();
  }

  private async fetchTile(tile: Tile, language: Language, budget: Budget): Promise<void> {
    const { wikipedia, places } = this.parts;
    const towns = places
      .within(tile, TILE_RADIUS_KM)
      .filter(({ place }) => tileOf(place).id === tile.id)
      .map(({ place }) => townNear(place, language));

    const own = await this.titlesOf(towns, language, tile, budget);
    const titles = [...own.values()];
    if (language !== 'en') {
      const others = towns.filter((town) => !own.has(town));
      const english = await this.titlesOf(others, 'en', tile, budget);
      titles.push(...(await wikipedia.introduce('en', [...english.values()], language, budget)));
    }
    await wikipedia.introduce(language, titles, language, budget);
  }

  private async titlesOf(towns: Town[], wiki: Language, tile: Tile, budget: Budget) {
    const titles = new Map<Town, string>();
    if (towns.every((town) => namesFor(wiki, town).length === 0)) return titles;

    const titleOf = ownArticleAmong(await this.parts.wikipedia.spotsIn(wiki, tile, budget));
    for (const town of towns) {
      const title = titleOf(town);
      if (title) titles.set(town, title);
    }
    return titles;
  }
}
