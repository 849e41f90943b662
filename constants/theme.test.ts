import { avatarColors, darkTheme, lightTheme } from './theme';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)!
    .map((byte) => parseInt(byte, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(pairs: string[][]): string[][] {
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST;
  });
}

describe.each([lightTheme, darkTheme])('$colorScheme theme', ({ colors, tones }) => {
  test('every text color is legible on the page and on cards', () => {
    const toneColors = Object.values(tones).map((tone) => tone.text);
    const textColors = [colors.text, colors.textSecondary, colors.textMuted, ...toneColors];
    const pairs = textColors.flatMap((text) => [
      [text, colors.page],
      [text, colors.card],
    ]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('every tone and avatar is legible on its tint', () => {
    const pairs = [...Object.values(tones), ...avatarColors].map(({ text, tint }) => [text, tint]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('white text is legible on buttons and on the hero card', () => {
    const fills = [colors.primary, colors.destructive, colors.heroEnd];

    expect(findLowContrastPairs(fills.map((fill) => [colors.onPrimary, fill]))).toEqual([]);
  });
});
