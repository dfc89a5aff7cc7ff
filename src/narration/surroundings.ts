import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TimeOfDay, WeatherCondition } from '../languages/phrasebooks/phrasebook';

export interface WeatherSnapshot {
  condition: WeatherCondition;
  tempC: number;
  fetchedAt: string;
}

const MAX_WEATHER_AGE_MINUTES = 60;

export function currentWeather(snapshot: WeatherSnapshot | null, now: number) {
  if (!snapshot) return null;
  const age = differenceInMinutes(now, snapshot.fetchedAt, { roundingMethod: 'ceil' });
  return age <= MAX_WEATHER_AGE_MINUTES ? snapshot.condition : null;
}

export function timeOfDay(now: number): TimeOfDay {
  const hour = new Date(now).getHours();
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
