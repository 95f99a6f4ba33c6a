import { darkColors, lightColors, type ColorName } from '../colors';

const SURFACES: ColorName[] = ['canvas', 'surface', 'surfaceSunken'];
const TINTS: ColorName[] = [
  'brandTint',
  'dangerTint',
  'plainTint',
  'frogTint',
  'elephantTint',
  'orangeTint',
];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['textPrimary', [...SURFACES, ...TINTS]],
  ['textSecondary', [...SURFACES, ...TINTS]],
  ['textPlaceholder', ['surface']],
  ['brand', [...SURFACES, 'brandTint']],
  ['danger', [...SURFACES, 'dangerTint']],
  ['plain', [...SURFACES, 'plainTint']],
  ['frog', [...SURFACES, 'frogTint']],
  ['elephant', [...SURFACES, 'elephantTint']],
  ['orange', [...SURFACES, 'orangeTint']],
  ['onBrand', ['brand']],
  ['onHighlight', ['highlight']],
  ['onInverse', ['inverse']],
  ['inverseAction', ['inverse']],
];

/** The relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const getChannel = (index: number): number => {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(BACKGROUNDS_BY_TEXT_COLOR)(
    'gives %s a contrast of 4.5 on its backgrounds',
    (textColor, backgrounds) => {
      const passingBackgrounds = backgrounds.filter(
        (background) => getContrastRatio(colors[textColor], colors[background]) >= 4.5,
      );

      expect(passingBackgrounds).toEqual(backgrounds);
    },
  );

  it.each(['canvas', 'surface'] as const)(
    'gives control outlines a contrast of 3 on %s',
    (background) => {
      expect(getContrastRatio(colors.outlineStrong, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
