import { Drafts } from './guide/Drafts';
import { Guide } from './guide/Guide';
import { LocationFeed } from './guide/LocationFeed';
import { Storyteller } from './guide/Storyteller';
import { TownCheck } from './guide/TownCheck';
import { Whereabouts } from './guide/Whereabouts';
import { PhoneLocale } from './languages/PhoneLocale';
import { History } from './magazine/History';
import { RelatedLinks } from './magazine/RelatedLinks';
import { Lines } from './narration/Lines';
import { Narrator } from './narration/Narrator';
import { Researcher } from './narration/Researcher';
import { Reteller } from './narration/Reteller';
import { Notices } from './notices/Notices';
import { Personas } from './personas/Personas';
import { BundledPlaces } from './places/BundledPlaces';
import { TownLookup } from './places/TownLookup';
import { Track } from './places/Track';
import type { Services } from './services';
import { Settings } from './settings/Settings';
import { Speaker } from './speech/Speaker';
import { openDatabase } from './storage/database';
import { DiskCache } from './storage/DiskCache';
import { Deadlines } from './time/Deadlines';
import { CachedWikipedia } from './wikipedia/CachedWikipedia';
import { FetchAhead } from './wikipedia/FetchAhead';
import { WikipediaApi } from './wikipedia/WikipediaApi';
import { WikipediaHttp } from './wikipedia/WikipediaHttp';

export type App = Awaited<ReturnType<typeof createApp>>;

/** The only wiring. Rejects where the database cannot be opened. */
export async function createApp(services: Services) {
  const { clock } = services;
  // Location updates outlive the process that asked for them, but guiding does not.
  await services.location.stop();
  const location = new LocationFeed(services.location, await services.location.readAccess());
  const database = await openDatabase(services.openSql, services.sha256);

  const notices = new Notices();
  const locale = new PhoneLocale(services.languageTags);
  const settings = new Settings(database.settings, notices, locale.language);
  const places = new BundledPlaces(services.loadPlaceData);
  const basics = {
    ...services,
    notices,
    locale,
    settings,
    places,
    deadlines: new Deadlines(clock),
  };

  const personas = new Personas({ ...basics, stored: database.personas });
  const history = new History({ ...basics, stored: database.narrations });

  const cache = new DiskCache(services);
  const api = new WikipediaApi(new WikipediaHttp(basics), locale);
  const wikipedia = new CachedWikipedia(api, cache);
  const fetchAhead = new FetchAhead({ ...basics, wikipedia });
  const relatedLinks = new RelatedLinks({ ...basics, api, history });

  const researcher = new Researcher({ ...basics, wikipedia, history });
  const reteller = new Reteller(services.model, basics.deadlines);
  const narrator = new Narrator({ ...basics, researcher, reteller, history, personas });
  const lines = new Lines(settings, locale);

  const whereabouts = new Whereabouts({ ...basics, lookup: new TownLookup(basics) });
  const telling = {
    whereabouts,
    track: new Track(clock),
    drafts: new Drafts(narrator, settings, clock),
    storyteller: new Storyteller({ speaker: new Speaker(basics), history, notices }),
  };
  const guide = new Guide({
    ...basics,
    ...telling,
    townCheck: new TownCheck(telling),
    location,
    fetchAhead,
    history,
    cache,
    lines,
  });

  async function close(): Promise<void> {
    await Promise.all([guide.setWatched(false), guide.stop()]);
    await Promise.all([cache.close(), database.close()]);
  }

  return {
    guide,
    whereabouts,
    location,
    history,
    relatedLinks,
    personas,
    settings,
    lines,
    notices,
    clock,
    close,
  };
}
