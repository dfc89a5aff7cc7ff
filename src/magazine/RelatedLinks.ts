import { observable, runInAction } from 'mobx';
import type { Settings } from '../settings/Settings';
import { SECOND_MS, type Clock } from '../time/clock';
import type { WikipediaApi } from '../wikipedia/WikipediaApi';
import { chooseLinks } from './chooseLinks';
import type { History } from './History';

const TIMEOUT_MS = 12 * SECOND_MS;

type Progress = 'loading' | 'failed';

interface Parts {
  api: WikipediaApi;
  history: History;
  settings: Settings;
  clock: Clock;
}

/** Loads a story's external links when it is first read. Most stories are only ever heard. */
export class RelatedLinks {
  private readonly progress = observable.map<string, Progress>();

  constructor(private readonly parts: Parts) {}

  progressOf(id: string): Progress | undefined {
    return this.progress.get(id);
  }

  async load(id: string): Promise<void> {
    const { api, history, settings, clock } = this.parts;
    const story = [history.latest, ...history.stories].find((candidate) => candidate?.id === id);
    if (!story?.article || story.hasAllLinks || this.progressOf(id) === 'loading') return;
    if (settings.values.mode === 'template') return;

    runInAction(() => this.progress.set(id, 'loading'));
    try {
      const budget = { dueAt: clock.now() + TIMEOUT_MS, signal: new AbortController().signal };
      const links = await api.externalLinks(story.article.language, story.article.title, budget);
      await history.completeLinks(story, chooseLinks(links));
      runInAction(() => this.progress.delete(id));
    } catch {
      runInAction(() => this.progress.set(id, 'failed'));
    }
  }
}
