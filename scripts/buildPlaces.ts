import { writeFileSync } from 'node:fs';
import type { Place } from '../src/places/place';
import { cellKey, CITY_POPULATION, type PlaceData, type PlaceRow } from '../src/places/placeData';
import { readGeoNames } from './places/geoNames';

const OUTPUT = 'src/places/places.json';

const regions: PlaceData['regions'] = [];
const regionIndexes = new Map<string, number>();

function regionIndex({ country, region }: Place): number {
  const key = `${country} ${region}`;
  const index = regionIndexes.get(key) ?? regions.push([country, region]) - 1;
  regionIndexes.set(key, index);
  return index;
}

function toRow(place: Place): PlaceRow {
  const row: PlaceRow = [place.name, place.lat, place.lon, place.population, regionIndex(place)];
  if (place.localName) row.push(place.localName);
  return row;
}

function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const places = readGeoNames();
const cities = places.filter((place) => place.population >= CITY_POPULATION);
const cells: Record<string, Place[]> = {};
for (const place of places) (cells[cellKey(place)] ??= []).push(place);

const data: PlaceData = {
  regions,
  cities: toAsciiJson(cities.map(toRow)),
  cells: Object.fromEntries(
    Object.entries(cells).map(([key, cell]) => [key, toAsciiJson(cell.map(toRow))]),
  ),
};
writeFileSync(OUTPUT, `${toAsciiJson(data)}\n`);
console.log(`${OUTPUT}: ${places.length} places, ${cities.length} of them cities`);
