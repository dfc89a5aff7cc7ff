import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { BundledPlaces } from '../places/BundledPlaces';
import { isDriving, type Course } from '../places/course';
import { placeId, type PlaceAtDistance } from '../places/place';
import { placesAhead } from '../places/roadAhead';
import { townNear, type Town } from '../places/town';
import type { TownLookup } from '../places/TownLookup';
import type { Settings } from '../settings/Settings';
import type { Aim, Proposal } from './timing';

const COMING_UP_RANGE_KM = 30;

interface Parts {
  lookup: TownLookup;
  places: BundledPlaces;
  settings: Settings;
}

/** Where we are, as of the last sample. */
export class Whereabouts {
  /** Null while waiting for location. */
  course: Course | null = null;
  /** What the geocoder last said. Null where it gave no town. */
  geocoded: Proposal | null = null;
  private lookingUp: Promise<unknown> = Promise.resolve();
  private latestCourse: Course | null = null;

  constructor(private readonly parts: Parts) {
    makeObservable(this, {
      course: observableRef,
      geocoded: observableRef,
      town: computed,
      landmarkCity: computed,
      comingUp: computed,
    });
  }

  /** The town that the car is in, or else the bundled place close by. */
  get town(): Town | null {
    if (!this.course) return null;
    if (this.geocoded) return this.geocoded.town;
    const [closest] = this.parts.places.closeTo(this.course.fix);
    return closest ? townNear(closest.place, this.parts.settings.values.language) : null;
  }

  /** For the "Near {city}, {km} km" label, which shows while the geocoder gives no town. */
  get landmarkCity(): PlaceAtDistance | null {
    return this.course && !this.geocoded ? this.parts.places.landmarkCity(this.course.fix) : null;
  }

  /** What Check This Town tells: in open country, the label's city and how far it is. */
  get townOnRequest(): Town | null {
    if (this.town || !this.landmarkCity) return this.town;
    const { place, km } = this.landmarkCity;
    return { ...townNear(place, this.parts.settings.values.language), awayKm: km };
  }

  get comingUp(): PlaceAtDistance | null {
    if (!this.course || !isDriving(this.course)) return null;
    const here = this.town?.place && placeId(this.town.place);
    const ahead = placesAhead(this.parts.places, this.course, COMING_UP_RANGE_KM);
    return ahead.find(({ place }) => placeId(place) !== here) ?? null;
  }

  get mayLookUp(): boolean {
    return this.parts.lookup.isAllowed;
  }

  /** Moves to a new sample, asking the geocoder about `aim` if it may be asked. */
  async moveTo(course: Course, aim: Aim | null): Promise<void> {
    const { lookup, settings } = this.parts;
    this.latestCourse = course;
    if (aim && this.mayLookUp) {
      this.lookingUp = lookup
        .townAt(aim.point, settings.values.language)
        .then((town) => runInAction(() => (this.geocoded = town && { ...aim, town })));
    }
    await this.lookingUp;
    runInAction(() => (this.course = this.latestCourse));
  }

  forget(): void {
    this.latestCourse = null;
    runInAction(() => (this.course = null));
  }
}
