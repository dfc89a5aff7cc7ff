import { DARK, LIGHT } from '../../src/design/theme';

const TEXT_ON_GROUND = [
  ...['ink', 'muted', 'accent', 'danger'].flatMap((text) => [
    [text, 'ground'],
    [text, 'surface'],
  ]),
  ['onAccent', 'accent'],
  ['onSign', 'sign'],
];

// As WCAG defines it.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries({ light: LIGHT, dark: DARK }))('in the %s theme', (_, colours) => {
  test.each(TEXT_ON_GROUND)('%s on %s has a contrast of 4.5 or more', (...pair) => {
    const [darker, lighter] = pair.map((name) => luminance(colours[name])).sort((a, b) => a - b);

    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
