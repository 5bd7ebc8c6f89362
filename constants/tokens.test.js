import { THEMES, TONES } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const NEUTRAL_FILLS = ['background', 'surface', 'raised', 'inset', 'control', 'accentSurface'];
const STATUS_FILLS = ['background', 'surface', 'raised', 'inset', 'accentSurface'];

function combineKeys(colors, fills) {
  return colors.flatMap((color) => fills.map((fill) => [color, fill]));
}

const TEXT_PAIRS = [
  ...combineKeys(['text', 'muted', 'accent'], NEUTRAL_FILLS),
  ...combineKeys(['success', 'warning', 'danger'], STATUS_FILLS),
  ...Object.values(TONES).flatMap(({ color, fill }) => combineKeys([color, 'text'], [fill])),
  ['text', 'controlRaised'],
  ['onAccent', 'accent'],
];

// Relative luminance as WCAG 2.2 defines it.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.keys(THEMES))('all text in the %s theme has a contrast of 4.5', (name) => {
  const { colors } = THEMES[name];
  const failingPairs = TEXT_PAIRS.filter(
    ([color, fill]) => getContrast(colors[color], colors[fill]) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

test('both themes define the same colours', () => {
  expect(Object.keys(THEMES.light.colors)).toEqual(Object.keys(THEMES.dark.colors));
});
