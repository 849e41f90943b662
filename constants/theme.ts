export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'accent';

/** A text color and the tint on which it has a contrast of at least 4.5:1. */
export interface ToneColors {
  text: string;
  tint: string;
}

const sharedColors = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  destructive: '#B91C1C',
  heroEnd: '#5B3FE0',
  heroMiddle: '#4650E5',
  heroDecoration: 'rgba(255, 255, 255, 0.08)',
  logoHands: '#3E52E6',
  progress: '#3B76F0',
  warningStripe: '#D97706',
  successStripe: '#16A34A',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  page: '#F4F7FB',
  card: '#FFFFFF',
  subtle: '#E9EEF5',
  border: '#CBD5E1',
  text: '#1E293B',
  textSecondary: '#475569',
  textMuted: '#5B6B82',
  successPale: '#86DBA5',
  illustration: '#DFE9FE',
  selectedSegment: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

type Colors = typeof lightColors;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  tones: {
    neutral: { text: '#475569', tint: '#E9EEF5' },
    primary: { text: '#1D4ED8', tint: '#EAF1FF' },
    success: { text: '#15803D', tint: '#E3F8EA' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    error: { text: '#B91C1C', tint: '#FEE2E2' },
    accent: { text: '#6D28D9', tint: '#F1EBFF' },
  },
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: {
    ...sharedColors,
    page: '#0F172A',
    card: '#1E293B',
    subtle: '#334155',
    border: '#475569',
    text: '#F1F5F9',
    textSecondary: '#CBD5E1',
    textMuted: '#A3B1C6',
    successPale: '#1F7A45',
    illustration: '#1B2F57',
    selectedSegment: '#5B6B82',
    scrim: 'rgba(2, 6, 23, 0.7)',
  },
  tones: {
    neutral: { text: '#CBD5E1', tint: '#334155' },
    primary: { text: '#93C5FD', tint: '#1B2F57' },
    success: { text: '#4ADE80', tint: '#143524' },
    warning: { text: '#FCD34D', tint: '#3B2F0B' },
    error: { text: '#FCA5A5', tint: '#451A1A' },
    accent: { text: '#C4B5FD', tint: '#2E2359' },
  },
};

/** The same in both color schemes. Red and amber are reserved for status. */
export const avatarColors = [
  { text: '#1E40AF', tint: '#DBEAFE' },
  { text: '#166534', tint: '#DCFCE7' },
  { text: '#5B21B6', tint: '#EDE9FE' },
  { text: '#9D174D', tint: '#FCE7F3' },
  { text: '#155E75', tint: '#CFFAFE' },
  { text: '#3F6212', tint: '#E6F5D0' },
] as const satisfies ToneColors[];

export const fonts = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 16, hero: 20, pill: 999 } as const;

export const sizes = { button: 48, row: 56, iconCircle: 40, touchTarget: 44 } as const;

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.06)',
  floating: '0 6px 16px rgba(37, 99, 235, 0.35)',
  overlay: '0 8px 24px rgba(15, 23, 42, 0.2)',
} as const;

/** Milliseconds. */
export const durations = { fast: 150, normal: 250 } as const;
