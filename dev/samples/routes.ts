import { along, distanceKm, type Point } from '../../src/places/geo';

const SPEED_KMH = 30;

/** A sample route: straight lines between villages of the Alsace wine road, not the road itself. */
export const ALSACE = {
  ribeauville: { lat: 48.1955, lon: 7.3195 },
  hunawihr: { lat: 48.1805, lon: 7.3115 },
  riquewihr: { lat: 48.1665, lon: 7.2975 },
  mittelwihr: { lat: 48.1505, lon: 7.3195 },
  sigolsheim: { lat: 48.1345, lon: 7.3005 },
  kaysersberg: { lat: 48.1385, lon: 7.2635 },
  ammerschwihr: { lat: 48.1255, lon: 7.2825 },
  turckheim: { lat: 48.0875, lon: 7.2775 },
  eguisheim: { lat: 48.0425, lon: 7.3065 },
};

/** The car's position at each second of a drive through these points. */
export function secondBySecond(waypoints: Point[], speedKmh: number): Point[] {
  return waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    if (!to) return [from];
    const seconds = Math.round((distanceKm(from, to) / speedKmh) * 3600);
    return Array.from({ length: seconds }, (_, second) => along(from, to, second / seconds));
  });
}

export const ALSACE_ROUTE = secondBySecond(Object.values(ALSACE), SPEED_KMH);

/** Out of Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson, to try the layouts. */
export const LONGEST_NAME_ROUTE = secondBySecond(
  [
    { lat: 48.6305, lon: 4.6465 },
    { lat: 48.7245, lon: 4.5855 },
  ],
  SPEED_KMH,
);
