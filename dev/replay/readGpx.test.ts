import { readGpx } from './readGpx';

const TIME = '2026-06-01T09:00:00Z';
const POINT = `<trkpt lat="48.1" lon="7.3"><time>${TIME}</time></trkpt>`;
const track = (points) => `<?xml version="1.0"?>\n<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;

test.each([
  ['a plain track', track(POINT)],
  ['blank lines first', `\r\n\r\n${track(POINT)}`],
  ['a time zone', track(POINT.replace(TIME, '2026-06-01T11:00:00.000+02:00'))],
  ['a time on its own line', track(POINT.replace(TIME, `\n  ${TIME}\n`))],
  ['a route in place of a track', `<gpx><rte>${POINT.replaceAll('trkpt', 'rtept')}</rte></gpx>`],
  ['a namespace prefix', track(POINT).replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['an untimed point', track(`${POINT}<trkpt lat="1" lon="2"/>`)],
  [
    "the file's own time",
    track(POINT).replace('<trk>', '<metadata><time>2020-01-01</time></metadata><trk>'),
  ],
])('GPX with %s gives the one fix', (_, xml) => {
  expect(readGpx(xml)).toEqual([{ lat: 48.1, lon: 7.3, time: Date.parse(TIME), accuracyM: null }]);
});

test.each([
  ['an empty file', '', /not a GPX file/],
  ['other XML', '<kml></kml>', /begins with <kml>/],
  ['a file cut short', track(POINT).slice(0, -20), /unclosed tag/],
  ['a planned route', track('<trkpt lat="1" lon="2"/>'), /no times/],
  ['a decimal comma', track(POINT.replace('48.1', '48,1')), /line 2: lat="48,1"/],
  ['a latitude off the globe', track(POINT.replace('48.1', '91')), /lat="91"/],
  [
    'a local date',
    track(POINT.replace(TIME, '01/06/2026 09:00')),
    /line 2: "01\/06\/2026 09:00" is not a time/,
  ],
])('%s is refused with its cause', (_, xml, cause) => {
  expect(() => readGpx(xml)).toThrow(cause);
});
