import { screenText } from '../languages/screens/screenText';
import { loadPlaceData } from '../places/placeData';
import type { Services } from '../services';
import { audioFocus } from './audioFocus';
import { basics } from './basics';
import { clock } from './clock';
import { geocoder } from './geocoder';
import { defineLocation } from './location';
import { model } from './model';
import { deleteSql, openSql } from './sql';
import { voice } from './voice';

export function phoneServices(): Services {
  return {
    ...basics,
    clock,
    location: defineLocation(() => screenText(basics.languageTags).notification),
    geocoder,
    fetch: (url, init) => fetch(url, init),
    model,
    voice,
    audioFocus,
    openSql,
    deleteSql,
    loadPlaceData,
    // No weather provider is bound: it would be one more party that learns the route.
    weather: () => null,
  };
}
