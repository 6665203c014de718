export type Tone = 'neutral' | 'primary' | 'event' | 'success' | 'warning' | 'danger';

interface ToneColors {
  /** Text and icons, on a surface or on `tint`. */
  color: string;
  tint: string;
  /** Fills of bars and charts. */
  bar: string;
}

const lightColors = {
  background: '#E8EEF6',
  card: '#F3F6FB',
  input: '#E1E8F2',
  overlay: '#F3F6FB',
  text: '#081A35',
  textSecondary: '#4B586C',
  primary: '#0A5AC0',
  onPrimary: '#FFFFFF',
  accent: '#1E90FF',
  planned: '#93C5F5',
  track: '#DAE2EE',
  inputOutline: '#74839A',
  cardBorder: 'rgba(160, 185, 215, 0.45)',
  divider: 'rgba(8, 26, 53, 0.08)',
  scrim: 'rgba(8, 26, 53, 0.45)',
  tabBar: 'rgba(243, 246, 251, 0.92)',
  switchThumb: '#FFFFFF',
  gradientStart: '#081A35',
  gradientEnd: '#0A5AC0',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#DDE8F5',
  onGradientFill: 'rgba(255, 255, 255, 0.16)',
};

export interface Palette {
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { raised: string; inset: string; floating: string };
}

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    neutral: { color: '#4B586C', tint: '#DAE2EE', bar: '#4B586C' },
    primary: { color: '#0A5AC0', tint: '#D9E8FB', bar: '#0A5AC0' },
    event: { color: '#6D28D9', tint: '#E8E0FB', bar: '#6D28D9' },
    success: { color: '#166534', tint: '#D3F0DE', bar: '#16A34A' },
    warning: { color: '#92400E', tint: '#FDEBC6', bar: '#D97706' },
    danger: { color: '#B91C1C', tint: '#FDE0E0', bar: '#B91C1C' },
  },
  shadows: {
    raised: '5px 5px 12px rgba(160, 185, 215, 0.55), -4px -4px 10px rgba(255, 255, 255, 0.9)',
    inset:
      'inset 2px 2px 5px rgba(160, 185, 215, 0.55), inset -2px -2px 5px rgba(255, 255, 255, 0.9)',
    floating: '0px 8px 24px rgba(8, 26, 53, 0.2)',
  },
};

export const darkPalette: Palette = {
  colors: {
    ...lightColors,
    background: '#071628',
    card: '#0E2C46',
    input: '#0A2135',
    overlay: '#12344F',
    text: '#DDE8F5',
    textSecondary: '#A9BFD6',
    primary: '#5CB0FF',
    onPrimary: '#071628',
    accent: '#2DA8FF',
    planned: '#22679A',
    track: '#22435F',
    inputOutline: '#5F7F9F',
    cardBorder: 'rgba(125, 175, 225, 0.18)',
    divider: 'rgba(125, 175, 225, 0.14)',
    scrim: 'rgba(2, 8, 18, 0.7)',
    tabBar: 'rgba(10, 33, 53, 0.92)',
  },
  tones: {
    neutral: { color: '#A9BFD6', tint: '#1C3850', bar: '#A9BFD6' },
    primary: { color: '#5CB0FF', tint: '#143A5C', bar: '#5CB0FF' },
    event: { color: '#C4B5FD', tint: '#2A3560', bar: '#C4B5FD' },
    success: { color: '#34D399', tint: '#0F3D45', bar: '#34D399' },
    warning: { color: '#FBBF24', tint: '#3A3620', bar: '#FBBF24' },
    danger: { color: '#FB8A8A', tint: '#3D2C40', bar: '#FB8A8A' },
  },
  shadows: {
    raised: '5px 5px 12px rgba(4, 10, 22, 0.6), -3px -3px 10px rgba(30, 60, 110, 0.22)',
    inset: 'inset 2px 2px 5px rgba(4, 10, 22, 0.6), inset -2px -2px 5px rgba(30, 60, 110, 0.22)',
    floating: '0px 8px 24px rgba(2, 8, 18, 0.6)',
  },
};
