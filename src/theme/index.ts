import type {TextStyle} from 'react-native';

export const colors = {
  gradientStart: '#FFFFFF',
  gradientEnd: '#B1F0F7',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  danger: '#C62828',
  card: '#FFFFFF',
  row: '#EAF8FF',
  track: '#B8E0E7',
  tabBar: '#A1C6D0',
  darkCard: '#114D5B',
  darkCardControl: '#376874',
  onDarkCardMuted: '#CFE9EE',
  text: '#14202B',
  textMuted: '#4A5A66',
  placeholder: '#66757F',
  outline: '#6F8F9A',
  divider: '#D9E5EA',
  backdrop: 'rgba(20, 32, 43, 0.55)',
  ring: '#4CAF50',
  chartShades: ['#AAC6FF', '#76AAFF', '#428BFF', '#0043B8'],
  chartSecondSeries: '#0095B7',
  gold: '#FFD700',
  silver: '#C0C0C0',
  bronze: '#E0A370',
  trophy: '#A86F00',
  flame: '#D96F00',
} as const;

export const toneColors = {
  good: {text: '#1B6E2F', fill: '#DFF3E1'},
  warning: {text: '#8A4B00', fill: '#FFEFD2'},
  bad: {text: '#A82020', fill: '#FDE4E4'},
  info: {text: '#133E87', fill: '#DCE8FF'},
  neutral: {text: '#3D4B55', fill: '#DDE6EB'},
} as const;

export type Tone = keyof typeof toneColors;

export const spacing = {xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24} as const;

export const radii = {
  track: 8,
  card: 10,
  input: 15,
  sheet: 20,
  pill: 999,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(20, 32, 43, 0.18)',
  input: '0 1px 4px rgba(20, 32, 43, 0.35)',
  floating: '0 3px 8px rgba(20, 32, 43, 0.25)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Titles and tabs do not scroll, so they scale less to leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.5;

/** Each name is both the file name, for Android, and the PostScript name, for iOS. */
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const textVariants = {
  display: {fontFamily: fonts.bold, fontSize: 34},
  title: {fontFamily: fonts.bold, fontSize: 21},
  figure: {fontFamily: fonts.bold, fontSize: 18},
  heading: {fontFamily: fonts.bold, fontSize: 16},
  strong: {fontFamily: fonts.bold, fontSize: 14},
  body: {fontFamily: fonts.regular, fontSize: 15},
  label: {fontFamily: fonts.medium, fontSize: 14},
  caption: {fontFamily: fonts.regular, fontSize: 13, color: colors.textMuted},
  small: {fontFamily: fonts.medium, fontSize: 12},
} satisfies Record<string, TextStyle>;
