import { darkColors, getParentTint, lightColors, parentColors } from './colors';

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([first, second]) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps a contrast of 4.5 for every text and surface pair of the %s theme', (_name, colors) => {
  const pairs = [
    ...[colors.background, colors.card, colors.selected].flatMap((surface) =>
      [colors.text, colors.textSecondary, colors.link, colors.primary].map((text) => [text, surface]),
    ),
    ...Object.values(colors.tones).flatMap(({ text, surface }) => [
      [text, surface],
      [text, colors.card],
      [colors.textSecondary, surface],
    ]),
    ...parentColors.flatMap((color) => [
      [colors.onDark, color],
      [colors.text, getParentTint(color, colors)],
    ]),
    ...colors.button.map((surface) => [colors.onDark, surface]),
    ...colors.header.map((surface) => [colors.onDarkSecondary, surface]),
  ];
  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
