import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
  gutter: 16,
} as const;

export const radii = {
  small: 6,
  segment: 9,
  control: 12,
  card: 16,
  summary: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 52,
  tabBar: 64,
  maxContentWidth: 680,
} as const;

export const motion = {
  pressMs: 120,
  pressScale: 0.97,
  stateMs: 200,
  sheetMs: 300,
  progressMs: 600,
} as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '800', fontVariant: ['tabular-nums'] },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  input: { fontSize: 16, fontWeight: '400' },
  link: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '700', letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;
