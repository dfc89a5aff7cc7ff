export type DistanceUnit = 'km' | 'mi';

const KM_PER_MILE = 1.609344;

export function roundedDistance(km: number, unit: DistanceUnit): number {
  return Math.round(unit === 'mi' ? km / KM_PER_MILE : km);
}
