import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_ON_FILL = [
  ...['text', 'textSecondary', 'primary'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted', 'primaryTint', 'proTint'].map((fill) => [text, fill]),
  ),
  ...['background', 'surface', 'dangerTint'].map((fill) => ['dangerText', fill]),
  ['onPrimary', 'primary'],
  ['onPro', 'pro'],
  ['onDanger', 'danger'],
  ['onToast', 'toast'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text color of the %s theme has a contrast of 4.5:1 on its fills', (_name, colors) => {
  const failingPairs = TEXT_ON_FILL.filter(
    ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
