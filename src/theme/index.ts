export { useTheme } from '../contexts/ThemeContext';
export { avatarColors, type ColorName, type Tone, toneColors } from './colors';
export { createStyles } from './createStyles';
export { stateImages } from './images';
export { radii, sizes, spacing } from './metrics';
export { fontFamilies, type TextVariant, type TextWeight, typography } from './typography';
