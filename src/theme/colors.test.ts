import { avatarColors, type ColorName, toneColors } from './colors';
import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorName[] = [
  'text',
  'textSecondary',
  'textMuted',
  'primary',
  'success',
  'warning',
  'error',
];
const textPairs: { foreground: ColorName; background: ColorName }[] = [
  ...textColors.map((foreground) => ({ foreground, background: 'background' as const })),
  ...textColors.map((foreground) => ({ foreground, background: 'card' as const })),
  ...Object.values(toneColors),
  { foreground: 'text', background: 'inset' },
  { foreground: 'text', background: 'raised' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onInverse', background: 'inverse' },
];

describe.each(Object.values(themes))('$scheme theme', ({ colors }) => {
  test.each(textPairs)('$foreground is legible on $background', ({ foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(avatarColors)('avatar initial $foreground is legible', ({ foreground, background }) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
