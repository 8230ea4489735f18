// The light and dark palettes. No other module contains a color value.

export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  /** Fills are identical in both schemes and carry `onFill` content. */
  accentFill: '#0761E0',
  dangerFill: '#D2261A',
  successFill: '#14792A',
  onFill: '#FFFFFF',
  heroStart: '#0B0F19',
  heroEnd: '#22293A',
  onHeroSecondary: '#C3C8D4',
  heroTrack: 'rgba(255, 255, 255, 0.2)',
  plate: '#FFFFFF',
  onPlate: '#1C1C1C',
  star: '#F5A300',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#FCFCFC',
  surface: '#F2F2F7',
  card: '#FFFFFF',
  text: '#1C1C1C',
  textSecondary: '#6A6A70',
  textDisabled: '#B8B8BE',
  border: '#E5E5E5',
  controlBorder: '#8E8E93',
  accent: '#0761E0',
  accentTint: '#EAF2FE',
  accentHalo: 'rgba(7, 97, 224, 0.18)',
  success: '#14792A',
  successTint: '#E8F5E9',
  warning: '#9A5B00',
  warningTint: '#FFF3E0',
  danger: '#C42116',
  dangerTint: '#FFEBEA',
  heroBorder: '#0B0F19',
  plateFrame: '#1C1C1C',
  selectedSegment: '#FFFFFF',
  shadow: 'rgba(0, 0, 0, 0.14)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  page: '#1C1C1E',
  // Composites to #2C2C2E on the page and stays visible on a card of that color.
  surface: 'rgba(255, 255, 255, 0.07)',
  card: '#2C2C2E',
  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  textDisabled: '#636366',
  border: '#3A3A3C',
  controlBorder: '#8E8E93',
  accent: '#6CB4FF',
  accentTint: '#12304F',
  accentHalo: 'rgba(108, 180, 255, 0.2)',
  success: '#30D158',
  successTint: '#1A3A1A',
  warning: '#FFD60A',
  warningTint: '#3A2A10',
  danger: '#FF6961',
  dangerTint: '#3A1A1A',
  heroBorder: '#3A3A3C',
  plateFrame: '#8E8E93',
  selectedSegment: '#545458',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** The foreground and background of each tone; every pair has a contrast of at least 4.5. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
