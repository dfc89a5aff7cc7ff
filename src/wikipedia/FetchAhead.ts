import QuickLRU from 'quick-lru';
import type { Language } from '../languages/language';
import type { BundledPlaces } from '../places/BundledPlaces';
import { speedKmh, type Leg } from '../places/course';
import { placesAhead } from '../places/roadAhead';
import { namesFor, townNear, type Town } from '../places/town';
import type { Settings } from '../settings/Settings';
import { SECOND_MS, type Clock } from '../time/clock';
import type { CachedWikipedia } from './CachedWikipedia';
import { ownArticleAmong } from './ownArticle';
import { TILE_RADIUS_KM, tileOf, type Tile } from './tiles';
import type { Budget } from './WikipediaHttp';

const LOOK_AHEAD_MINUTES = 10;
// A place is told before the car reaches it.
const MARGIN_KM = 5;
// Neighbouring tiles share a request for their introductions.
const TILES_A_ROUND = 3;
// A round's requests end before the next begins.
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

  async follow(road: Leg): Promise<void> {
    const { settings, clock } = this.parts;
    const { language, mode } = settings.values;
    if (mode === 'template' || clock.now() < this.nextRoundAt) return;
    this.nextRoundAt = clock.now() + ROUND_MS;
    this.round = new AbortController();
    const budget = { dueAt: this.nextRoundAt, signal: this.round.signal, isAhead: true };

    const tiles = this.tilesAhead(road)
      .filter(({ id }) => this.doneTiles.get(id) !== language)
      .slice(0, TILES_A_ROUND);
    try {
      await this.fetchTiles(tiles, language, budget);
      if (!budget.signal.aborted) tiles.forEach(({ id }) => this.doneTiles.set(id, language));
    } catch {
      // No signal, or no room in the allowance. The next round goes on from what is cached.
    }
  }

  cancel(): void {
    this.round.abort();
    this.doneTiles.clear();
  }

  /** Nearest first. A tile with no place near the road is left out. */
  private tilesAhead(road: Leg): Tile[] {
    const { places } = this.parts;
    const rangeKm = (speedKmh(road) * LOOK_AHEAD_MINUTES) / 60 + MARGIN_KM;
    const ahead = [...places.closeTo(road.fix), ...placesAhead(places, road, rangeKm)];
    const tiles = ahead.map(({ place }) => tileOf(place));
    return [...new Map(tiles.map((tile) => [tile.id, tile])).values()];
  }

  private async fetchTiles(tiles: Tile[], language: Language, budget: Budget): Promise<void> {
    const { wikipedia } = this.parts;
    const titles: string[] = [];
    const englishTitles: string[] = [];
    for (const tile of tiles) {
      const own = await this.match(this.townsIn(tile, language), language, tile, budget);
      titles.push(...own.titles);
      if (language === 'en') continue;
      englishTitles.push(...(await this.match(own.unmatched, 'en', tile, budget)).titles);
    }
    const linked = await wikipedia.introduce('en', englishTitles, language, budget);
    await wikipedia.introduce(language, [...titles, ...linked], language, budget);
  }

  private townsIn(tile: Tile, language: Language): Town[] {
    return this.parts.places
      .within(tile, TILE_RADIUS_KM)
      .filter(({ place }) => tileOf(place).id === tile.id)
      .map(({ place }) => townNear(place, language));
  }

  private async match(towns: Town[], wiki: Language, tile: Tile, budget: Budget) {
    const couldMatch = towns.some((town) => namesFor(wiki, town).length > 0);
    const spots = couldMatch ? await this.parts.wikipedia.spotsIn(wiki, tile, budget) : [];
    const titles = towns.map(ownArticleAmong(spots));
    return {
      titles: titles.filter((title) => title !== null),
      unmatched: towns.filter((_, index) => titles[index] === null),
    };
  }
}
