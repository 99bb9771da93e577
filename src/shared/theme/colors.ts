export type Tone = 'accent' | 'success' | 'warning' | 'danger';

const commonColors = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  onPrimarySoft: 'rgba(255, 255, 255, 0.16)',
  interruption: '#fbbf24',
  interruptionBorder: 'rgba(245, 158, 11, 0.45)',
  onInterruption: '#0f172a',
  videoBackground: '#000000',
  scrim: 'rgba(2, 6, 18, 0.68)',
  shadow: 'rgba(2, 6, 18, 0.35)',
  primaryGradient: ['#2563eb', '#1d4ed8'],
};

export const darkColors = {
  ...commonColors,
  isDark: true,
  background: '#0a0f1e',
  surface: '#141a2a',
  field: '#1c2438',
  border: '#273049',
  text: '#f1f5f9',
  textSecondary: '#a3b1c6',
  accent: '#60a5fa',
  accentSoft: '#1a2a47',
  success: '#34d399',
  successSoft: '#17343a',
  warning: '#fbbf24',
  warningSoft: '#302b22',
  danger: '#f87171',
  dangerSoft: '#332230',
  headerGradient: ['#0f1e35', '#1a2e4a', '#1e3a5f'],
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  ...commonColors,
  isDark: false,
  background: '#f8fafc',
  surface: '#ffffff',
  field: '#f1f5f9',
  border: '#e2e8f0',
  text: '#0f172a',
  textSecondary: '#526077',
  accent: '#1d4ed8',
  accentSoft: '#e4ebfc',
  success: '#047857',
  successSoft: '#dcf7ea',
  warning: '#92400e',
  warningSoft: '#fbefd9',
  danger: '#b91c1c',
  dangerSoft: '#fde8e8',
  headerGradient: ['#2563eb', '#1d4ed8', '#1e40af'],
};

/** Returns the colors of components that lie on the header gradient. */
export function createHeaderColors(colors: Colors): Colors {
  return {
    ...colors,
    isDark: true,
    surface: 'rgba(255, 255, 255, 0.07)',
    field: 'rgba(255, 255, 255, 0.1)',
    border: 'rgba(255, 255, 255, 0.16)',
    text: '#ffffff',
    textSecondary: colors.isDark ? '#b4c1d4' : '#f1f5ff',
  };
}

export type TextColor =
  Tone | 'text' | 'textSecondary' | 'onPrimary' | 'onInterruption';
