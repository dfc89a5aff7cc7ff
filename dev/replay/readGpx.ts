import { parseISO } from 'date-fns/parseISO';
import { SaxesParser } from 'saxes';
import type { Point } from '../../src/places/geo';
import type { Fix } from '../../src/places/location';

const POINT_TAGS = new Set(['trkpt', 'rtept']);

/** The timed points of a GPX document, in time order. Streamed: a DOM of 100 MB takes 4 GB. */
export function readGpx(xml: string): [Fix, ...Fix[]] {
  const parser = new SaxesParser();
  const fixes: Fix[] = [];
  const openTags: string[] = [];
  let point: Point;

  function coordinate(name: string, text: string | undefined, limit: number): number {
    if (text?.trim() && Math.abs(Number(text)) <= limit) return Number(text);
    throw new Error(`line ${parser.line}: ${name}="${text ?? ''}" is not a coordinate like 48.195`);
  }

  parser.on('error', ({ message }) => {
    throw new Error(`not a GPX file, which is XML saved as UTF-8 (${message})`);
  });
  parser.on('opentag', ({ name, attributes: { lat, lon } }) => {
    const tag = name.replace(/.*:/, '');
    openTags.push(tag);
    if (openTags[0] !== 'gpx') throw new Error(`not a GPX file: it begins with <${name}>`);
    if (POINT_TAGS.has(tag)) {
      point = { lat: coordinate('lat', lat, 90), lon: coordinate('lon', lon, 180) };
    }
  });
  parser.on('closetag', () => openTags.pop());
  for (const event of ['text', 'cdata'] as const) {
    parser.on(event, (content) => {
      const text = content.trim();
      if (!text || openTags.at(-1) !== 'time' || !POINT_TAGS.has(openTags.at(-2) ?? '')) return;
      const time = parseISO(text).getTime();
      if (Number.isNaN(time)) {
        throw new Error(`line ${parser.line}: "${text}" is not a time like 2026-06-01T09:00:00Z`);
      }
      fixes.push({ lat: point.lat, lon: point.lon, time, accuracyM: null });
    });
  }
  parser.write(xml.trimStart()).close();

  const [first, ...rest] = fixes.sort((a, b) => a.time - b.time);
  if (!first)
    throw new Error('no times: a replay needs a recorded track, with a <time> in each point');
  return [first, ...rest];
}
