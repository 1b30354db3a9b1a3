export const lightColors = {
  background: '#FFF9F5',
  card: '#FFFFFF',
  inset: '#F5EFEA',
  /** A surface that sits on `inset`, such as the selected segment. */
  raised: '#FFFFFF',
  text: '#1C1917',
  textSecondary: '#57534E',
  /** Reaches 4.5:1 on `background` and `card` only; use `textSecondary` on `inset`. */
  textMuted: '#78716C',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF2FF',
  /** Primary-coloured text on `primaryTint`. */
  onPrimaryTint: '#4F46E5',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  warningBorder: '#FDE68A',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  divider: '#EDE7E2',
  chipBorder: '#DDD6D0',
  inputBorder: '#8F8883',
  star: '#F59E0B',
  inverse: '#1C1917',
  onInverse: '#FFFFFF',
  backdrop: '#1C191780',
  /** Darkens a photo under `onPhoto` text. */
  photoScrim: '#0F172AB3',
  onPhoto: '#FFFFFF',
  transparent: '#00000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F172A',
  card: '#1E293B',
  inset: '#1E293B',
  raised: '#334155',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  primary: '#818CF8',
  onPrimary: '#0F172A',
  primaryTint: '#272E5C',
  onPrimaryTint: '#A5B4FC',
  success: '#10B981',
  successTint: '#0B302C',
  warning: '#F59E0B',
  warningTint: '#33280F',
  warningBorder: '#6B4A0E',
  error: '#F87171',
  errorTint: '#3B1D28',
  divider: '#2A374B',
  chipBorder: '#334155',
  inputBorder: '#64748B',
  star: '#F59E0B',
  inverse: '#F1F5F9',
  onInverse: '#0F172A',
  backdrop: '#020617B3',
  photoScrim: '#0F172AB3',
  onPhoto: '#FFFFFF',
  transparent: '#00000000',
};

export const avatarColors = [
  { foreground: '#3730A3', background: '#E0E7FF' },
  { foreground: '#9A3412', background: '#FFE4D6' },
  { foreground: '#065F46', background: '#D7F3E6' },
  { foreground: '#9D174D', background: '#FCE3EE' },
  { foreground: '#854D0E', background: '#FDF0C8' },
  { foreground: '#075985', background: '#DCEFFB' },
] as const;

/** The foreground and background that express each status in pills and notices. */
export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'divider' },
  info: { foreground: 'onPrimaryTint', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;
