import { darkPalette, lightPalette, type Palette } from './palettes';

const SURFACES = ['background', 'card', 'input', 'overlay'] as const;

type ColorPair = [name: string, foreground: string, background: string];

// The relative luminance of WCAG 2.2.
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;

    return sum + weight * linearChannel;
  }, 0);
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }: Palette): ColorPair[] {
  const toneEntries = Object.entries(tones);

  const surfacePairs = SURFACES.flatMap((surface): ColorPair[] => [
    [`text on ${surface}`, colors.text, colors[surface]],
    [`secondary text on ${surface}`, colors.textSecondary, colors[surface]],
    ...toneEntries.map(([tone, { color }]): ColorPair => [
      `${tone} on ${surface}`,
      color,
      colors[surface],
    ]),
  ]);

  const tintPairs = toneEntries.flatMap(([tone, { color, tint }]): ColorPair[] => [
    [`${tone} on its tint`, color, tint],
    [`text on the ${tone} tint`, colors.text, tint],
    [`secondary text on the ${tone} tint`, colors.textSecondary, tint],
  ]);

  return [
    ...surfacePairs,
    ...tintPairs,
    ['a primary button', colors.onPrimary, colors.primary],
    ['a danger button', colors.onPrimary, tones.danger.color],
    ['text on the gradient', colors.onGradient, colors.gradientEnd],
    ['secondary text on the gradient', colors.onGradientSecondary, colors.gradientEnd],
  ];
}

it('calculates a contrast of 21 for black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_colorScheme, palette) => {
  it.each(listTextPairs(palette))(
    'has a contrast of 4.5 for %s',
    (_name, foreground, background) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(SURFACES)('has a contrast of 3 for an input outline on %s', (surface) => {
    expect(
      calculateContrast(palette.colors.inputOutline, palette.colors[surface]),
    ).toBeGreaterThanOrEqual(3);
  });
});
