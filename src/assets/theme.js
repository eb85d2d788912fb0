export const lightColors = {
  header: '#C4401C',
  headerGradientEnd: '#8F2A10',
  onHeader: '#FFFFFF',
  headerTile: 'rgba(255, 255, 255, 0.16)',
  headerChip: 'rgba(0, 0, 0, 0.2)',
  headerButton: '#FFFFFF',
  onHeaderButton: '#A8350F',
  primary: '#C4401C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FCE6DE',
  onPrimaryContainer: '#A8350F',
  background: '#F9F6F3',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE9E5',
  divider: '#EBE4DF',
  outline: '#94877F',
  switchThumb: '#FFFFFF',
  onAvatar: '#3A2620',
  text: '#221A17',
  textSecondary: '#6B5F5A',
  success: '#1B7A4B',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE3E0',
  warningContainer: '#FFF1D6',
  onWarningContainer: '#7A4B00',
  inverseSurface: '#342B28',
  onInverseSurface: '#F6EFEC',
  inversePrimary: '#FFB49C',
  scrim: 'rgba(23, 18, 17, 0.56)',
};

export const darkColors = {
  header: '#6E2712',
  headerGradientEnd: '#3A150A',
  onHeader: '#FFFFFF',
  headerTile: 'rgba(255, 255, 255, 0.12)',
  headerChip: 'rgba(0, 0, 0, 0.28)',
  headerButton: '#FF8A66',
  onHeaderButton: '#2A0E05',
  primary: '#FF8A66',
  onPrimary: '#2A0E05',
  primaryContainer: '#43221A',
  onPrimaryContainer: '#FFB49C',
  background: '#171211',
  surface: '#241D1B',
  surfaceMuted: '#342B28',
  divider: '#3A302D',
  outline: '#85766F',
  switchThumb: '#FFFFFF',
  onAvatar: '#3A2620',
  text: '#F6EFEC',
  textSecondary: '#B5A7A1',
  success: '#6FD6A0',
  error: '#FF9C94',
  onError: '#3B0906',
  errorContainer: '#471D1A',
  warningContainer: '#3D2E0E',
  onWarningContainer: '#FFD58A',
  inverseSurface: '#EFE9E5',
  onInverseSurface: '#221A17',
  inversePrimary: '#A8350F',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

/** Backgrounds of avatars without a photo, the same in both color schemes. */
export const avatarBackgrounds = [
  '#FFD9C9',
  '#FFE9AE',
  '#C9ECEC',
  '#E6D8FF',
  '#D5EDC4',
  '#FFD6E4',
];

export const spacing = {
  tiny: 4,
  small: 8,
  compact: 12,
  medium: 16,
  large: 24,
};

export const radius = {tile: 12, card: 14, sheet: 28, pill: 999};

export const sizes = {touchTarget: 48, button: 52, pill: 40, tile: 40};

export const shadows = {
  card: {boxShadow: '0 1px 2px rgba(34, 26, 23, 0.1)'},
  floating: {boxShadow: '0 4px 16px rgba(0, 0, 0, 0.28)'},
};

export const TRANSITION_DURATION_MS = 220;

/** Largest factor by which the system text size enlarges text. */
export const MAX_FONT_SCALE = 2;

// Each weight is its own family. With `fontWeight`, Android falls back to the system font.
const REGULAR = 'Figtree-Regular';
const SEMI_BOLD = 'Figtree-SemiBold';
const EXTRA_BOLD = 'Figtree-ExtraBold';

export const typography = {
  display: {fontFamily: EXTRA_BOLD, fontSize: 38, lineHeight: 46},
  title: {fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 32},
  heading: {fontFamily: EXTRA_BOLD, fontSize: 20, lineHeight: 26},
  lead: {fontFamily: REGULAR, fontSize: 18, lineHeight: 25},
  body: {fontFamily: REGULAR, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: REGULAR, fontSize: 14, lineHeight: 19},
  label: {fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 19},
  chip: {fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18},
  tab: {fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16},
};
