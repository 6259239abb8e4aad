const darkColors = {
  background: '#0A0E14',
  sheet: '#0D1119',
  card: '#161C26',
  input: '#131923',
  border: 'rgba(255, 255, 255, 0.07)',
  borderStrong: '#2E3644',
  subtle: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F4F6F9',
  textSecondary: '#9AA4B2',
  accent: '#FF6B00',
  onAccent: '#0A0D12',
  accentText: '#FF8A33',
  accentTint: '#2C2223',
  accentBorder: 'rgba(255, 107, 0, 0.35)',
  glowStart: '#351E0C',
  glowEnd: '#121620',
  link: '#FBBF24',
  warning: '#FBBF24',
  info: '#60A5FA',
  success: '#4ADE80',
  danger: '#F87171',
  neutralTint: '#262C37',
  infoTint: '#1E2D41',
  successTint: '#1B3530',
  warningTint: '#333023',
  dangerTint: '#33252E',
  pickup: '#60A5FA',
  dropoff: '#FBBF24',
  mapLand: '#10151E',
  mapRoad: '#222A38',
  mapMainRoad: '#323C4E',
  mapPark: '#11211D',
  mapWater: '#0C1E33',
};

export type ColorTokens = typeof darkColors;
export type ColorName = keyof ColorTokens;
export type ColorScheme = 'dark' | 'light';

const lightColors: ColorTokens = {
  background: '#F5F6F8',
  sheet: '#FFFFFF',
  card: '#FFFFFF',
  input: '#F5F6F8',
  border: '#E2E5EA',
  borderStrong: '#D5D9E0',
  subtle: 'rgba(16, 21, 29, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#10151D',
  textSecondary: '#566070',
  accent: '#FF6B00',
  onAccent: '#0A0D12',
  accentText: '#B84A00',
  accentTint: '#FFF1E7',
  accentBorder: 'rgba(255, 107, 0, 0.35)',
  glowStart: '#FFEEE0',
  glowEnd: '#FFFFFF',
  link: '#8F5A00',
  warning: '#8F5A00',
  info: '#1D5FD0',
  success: '#136F36',
  danger: '#C02626',
  neutralTint: '#E7E9EB',
  infoTint: '#DFE9F8',
  successTint: '#DEEBE3',
  warningTint: '#EFE8DB',
  dangerTint: '#F6E1E1',
  pickup: '#1D5FD0',
  dropoff: '#8F5A00',
  mapLand: '#E9ECF0',
  mapRoad: '#FFFFFF',
  mapMainRoad: '#FFFFFF',
  mapPark: '#D3E8D6',
  mapWater: '#BFD9F2',
};

export const colorTokens: Record<ColorScheme, ColorTokens> = {
  dark: darkColors,
  light: lightColors,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 10, card: 18, sheet: 24, pill: 999 } as const;

export const typeScale = {
  amount: { fontSize: 34, lineHeight: 40 },
  title: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16 },
} as const;

export const motion = {
  pressScale: 0.98,
  pressDurationMs: 150,
  enterOffset: 8,
  enterDurationMs: 260,
  skeletonDelayMs: 300,
} as const;

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

export const toneColorNames = {
  neutral: 'textSecondary',
  accent: 'accentText',
  info: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} as const satisfies Record<Tone, ColorName>;

/** Returns `hexColor` (`#RRGGBB`) with an alpha channel from 0 to 1. */
export function withAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

export function getToneColor(colors: ColorTokens, tone: Tone): string {
  return colors[toneColorNames[tone]];
}

/** Returns the background of a pill or banner in `tone`. Tints are opaque, so their contrast is the same on any surface. */
export function getToneTint(colors: ColorTokens, tone: Tone): string {
  return colors[`${tone}Tint`];
}
