import type { Whereabouts } from '../../guide/Whereabouts';
import type { ScreenText } from '../../languages/screens/en';
import { roundedDistance } from '../../places/distanceUnit';
import { placeName, type PlaceAtDistance } from '../../places/place';
import type { SettingValues } from '../../settings/Settings';

export function signpost(
  { place, km }: PlaceAtDistance,
  { language, distanceUnit }: SettingValues,
) {
  const distance = `${roundedDistance(km, distanceUnit)} ${distanceUnit}`;
  return { name: placeName(place, language), distance };
}

/** The sign's large line, and the smaller one below it. */
export function signWords(
  { town, landmarkCity }: Whereabouts,
  settings: SettingValues,
  { guide }: ScreenText,
) {
  if (town?.relation === 'in') return { headline: town.name, detail: town.region };
  if (!landmarkCity) return { headline: guide.waiting, detail: guide.waitingHint };

  const { name, distance } = signpost(landmarkCity, settings);
  const nearCity = guide.nearCity(name, distance);
  if (!town || town.name === name) return { headline: nearCity, detail: town?.region };
  return { headline: guide.near(town.name), detail: nearCity };
}
