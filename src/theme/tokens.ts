import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radius = {
  chip: 12,
  tile: 16,
  card: 20,
  largeCard: 28,
  leaf: 44,
  full: 999,
} as const;

export const size = {
  touchTarget: 48,
  primaryButton: 56,
  header: 64,
  tabBar: 80,
  recordButton: 88,
  /** Keeps lines readable in landscape and on tablets. */
  maxContentWidth: 720,
} as const;

export const motion = { shortMs: 150, mediumMs: 250 } as const;

export const typography = {
  timer: { fontSize: 44, lineHeight: 52, fontVariant: ['tabular-nums'] },
  headline: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  largeTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  transcript: { fontSize: 21, lineHeight: 32 },
  reading: { fontSize: 17, lineHeight: 27 },
  title: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  labelStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits text scaling in bars whose labels cannot wrap. */
export const BAR_MAX_FONT_SCALE = 1.3;
