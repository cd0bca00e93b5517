import { brandColors, themes, type Theme } from './theme';

const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_CONTROL_CONTRAST = 3;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones, categories }: Theme) {
  const tintedPairs = [...Object.values(tones), ...Object.values(categories)];
  const textColors = [colors.text, ...tintedPairs.map((pair) => pair.foreground)];
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];
  const solidFills = [
    colors.primary,
    colors.destructive,
    brandColors.idCardStart,
    brandColors.idCardEnd,
    ...Object.values(categories).map((category) => category.cover),
  ];
  return [
    ...textColors.flatMap((foreground) =>
      surfaces.map((background) => ({ foreground, background })),
    ),
    ...tintedPairs,
    ...Object.values(tones).flatMap(({ background }) =>
      [colors.text, colors.textSecondary].map((foreground) => ({ foreground, background })),
    ),
    ...solidFills.map((background) => ({ foreground: colors.onPrimary, background })),
  ];
}

test('the contrast formula gives the WCAG value for grey on white', () => {
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each(Object.values(themes))('$scheme theme', (theme) => {
  test('every text pair has a contrast of at least 4.5', () => {
    const failingPairs = listTextPairs(theme).filter(
      ({ foreground, background }) =>
        !(getContrastRatio(foreground, background) >= MINIMUM_TEXT_CONTRAST),
    );

    expect(failingPairs).toEqual([]);
  });

  test('an unselected switch or checkbox has a contrast of at least 3', () => {
    expect(
      getContrastRatio(theme.colors.controlOutline, theme.colors.surface),
    ).toBeGreaterThanOrEqual(MINIMUM_CONTROL_CONTRAST);
  });
});
