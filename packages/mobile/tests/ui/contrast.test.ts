// Every text color meets WCAG's contrast of 4.5 on the backgrounds that it is used on.

import { type ColorName, PALETTES } from '../../src/theme';

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
];
const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((color): [ColorName, ColorName][] => [
    [color, 'page'],
    [color, 'card'],
  ]),
  ['accent', 'accentTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onFill', 'accentFill'],
  ['onFill', 'dangerFill'],
  ['onFill', 'successFill'],
  ['onHeroSecondary', 'heroEnd'],
];

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('%s is legible on %s', (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map(computeLuminance);
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
