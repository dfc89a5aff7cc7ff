import QuickLRU from 'quick-lru';
import { LANGUAGES, type Language } from '../../src/languages/language';
import { distanceKm, type Point } from '../../src/places/geo';
import { bareName } from '../../src/places/names';
import { namesOf, placeName, type Place } from '../../src/places/place';
import type { Spot } from '../../src/wikipedia/replies';
import type { Wiki, WikiArticle } from '../standIns/fakeWikipedia';
import type { World } from '../standIns/World';
import { ALSACE_ARTICLES } from './alsaceArticles';
import { sampleArticle } from './sampleArticle';

const DECOY: WikiArticle = {
  summary:
    'This sample decoy is a famous old church, or a namesake on the far side of the world. ' +
    'A story that tells of it has taken the wrong article.',
};

/**
 * A sample article for every town and bundled place, among decoys: a church beside each one,
 * and a far namesake that owns the bare title.
 */
export class SampleWiki implements Wiki {
  // Articles are made on demand, so a title is known only once a search has come across it.
  private readonly byTitle = new QuickLRU<string, Place>({ maxSize: 1000 });

  constructor(private readonly world: World) {}

  spotsNear(language: Language, point: Point, radiusKm: number): Spot[] {
    return this.townsNear(point, radiusKm).flatMap((town) => {
      for (const name of namesOf(town)) this.byTitle.set(titleOf(name, town), town);
      const { lat, lon } = town;
      const name = placeName(town, language);
      return [
        { title: `St. Martin's Church, ${name}`, lat, lon, type: 'landmark' },
        { title: titleOf(name, town), lat: lat + 0.002, lon, type: 'city' },
      ];
    });
  }

  article(language: Language, title: string): WikiArticle {
    const town = this.byTitle.get(title);
    if (!town) return DECOY;
    const titles = LANGUAGES.map(
      (other) => [other, titleOf(placeName(town, other), town)] as const,
    );
    return {
      ...sampleArticle(town, language),
      ...(language === 'en' && town.country === 'FR' && ALSACE_ARTICLES[town.name]),
      titles: Object.fromEntries(titles),
    };
  }

  private townsNear(point: Point, radiusKm: number): Place[] {
    const bundled = this.world.places.within(point, radiusKm).map(({ place }) => place);
    const bundledNames = new Set(bundled.flatMap(namesOf).map(bareName));
    const others = (this.world.municipalities ?? [])
      .filter(({ centre }) => distanceKm(point, centre) <= radiusKm)
      .filter(({ name }) => !bundledNames.has(bareName(name)))
      .map(({ name, region, country, centre }) => ({
        ...centre,
        name,
        region,
        country: country ?? '',
        localName: null,
        population: 0,
      }));
    return [...bundled, ...others];
  }
}

function titleOf(name: string, { region, country }: Place): string {
  return `${name}, ${region ?? country} (sample)`;
}
