import { observable, runInAction } from 'mobx';
import type { ArticleCredit, LinkItem, Narration, Story, Trigger } from '../narration/narration';
import type { Notices } from '../notices/Notices';
import { distanceKm } from '../places/geo';
import { centreOf, type Town } from '../places/town';
import { TOWN_RADIUS_KM } from '../places/TownLookup';
import { patch, type Mirror } from '../storage/Mirror';
import { reportSave } from '../storage/reportSave';
import type { Clock } from '../time/clock';
import { articleLink, mapLink } from './links';

export const MAX_STORIES = 200;

export interface StoredNarration extends Narration {
  /** Keeps the order when the phone's clock is set back. */
  sequence: number;
}

interface Parts {
  stored: Mirror<StoredNarration>;
  notices: Notices;
  clock: Clock;
  newId: () => string;
}

export class History {
  private readonly unsaved = observable.box<Narration | undefined>(undefined, { deep: false });

  constructor(private readonly parts: Parts) {}

  /** Newest first. */
  get stories(): readonly StoredNarration[] {
    return this.parts.stored.documents;
  }

  /** The last story told, even if it could not be saved. */
  get latest(): Narration | undefined {
    return this.unsaved.get() ?? this.stories[0];
  }

  factsToldFrom({ title, language }: Omit<ArticleCredit, 'facts'>): string[] {
    return this.stories.flatMap(({ article }) =>
      article?.title === title && article.language === language ? article.facts : [],
    );
  }

  hasVisited(town: Town): boolean {
    return this.stories.some(
      ({ visit }) => visit.placeName === town.name && distanceKm(visit, town) <= TOWN_RADIUS_KM,
    );
  }

  async add(story: Story, town: Town, trigger: Trigger): Promise<void> {
    const narration = this.narrationOf(story, town, trigger);
    this.setUnsaved(narration);
    const write = this.parts.stored.write(async (collection) => {
      await collection.insert({ ...narration, sequence: (this.stories[0]?.sequence ?? 0) + 1 });
      await collection.bulkRemove(this.stories.slice(MAX_STORIES - 1).map(({ id }) => id));
    });
    const isSaved = await reportSave(write, this.parts.notices);
    if (isSaved && this.unsaved.get() === narration) this.setUnsaved(undefined);
  }

  async completeLinks({ id, links }: Narration, external: LinkItem[]): Promise<void> {
    const change = { links: [...links, ...external], hasAllLinks: true };
    const write = this.parts.stored.write((collection) => patch(collection, id, change));
    await reportSave(write, this.parts.notices);
  }

  clear(): Promise<void> {
    this.setUnsaved(undefined);
    return this.parts.stored.write((collection) =>
      collection.bulkRemove(this.stories.map(({ id }) => id)),
    );
  }

  private setUnsaved(narration: Narration | undefined): void {
    runInAction(() => this.unsaved.set(narration));
  }

  private narrationOf(story: Story, town: Town, trigger: Trigger): Narration {
    const { clock, newId } = this.parts;
    const { name: placeName, region, country, lat, lon } = town;
    const now = new Date(clock.now()).toISOString();
    const source = town.relation === 'in' ? 'reverse' : 'bundled';
    const map = mapLink(placeName, centreOf(town));
    return {
      ...story,
      id: newId(),
      createdAt: now,
      trigger,
      visit: { id: newId(), placeName, region, country, lat, lon, enteredAt: now, source },
      links: story.article ? [articleLink(story.article), map] : [map],
      hasAllLinks: !story.article,
    };
  }
}
