import { gradients, heroColors, type ColorName } from './colors';
import { themes } from './themes';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'controlTrack'],
  ['placeholder', 'surface'],
  ['brand', 'brandTint'],
  ['brand', 'surfaceRaised'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['info', 'infoTint'],
  ['neutral', 'neutralTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([themes.light, themes.dark])('$name theme', ({ colors, avatarColors }) => {
  it.each(TEXT_PAIRS)('has enough contrast for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it.each([...avatarColors])(
    'has enough contrast for an initial on $background',
    ({ text, background }) => {
      expect(getContrast(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

it.each(gradients.hero)('muted hero text has enough contrast on %s', (background) => {
  expect(getContrast(heroColors.textMuted, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
