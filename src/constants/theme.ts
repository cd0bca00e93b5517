export type ColorScheme = 'light' | 'dark';

/** A text colour and the fill that it is drawn on. */
export interface ColorPair {
  foreground: string;
  background: string;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 8, control: 12, card: 16, sheet: 20, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, chip: 36, badge: 26, header: 56 } as const;

/** Colours of the logo, the ID card and illustrations; identical in both schemes. */
export const brandColors = {
  teal: '#0A7EA4',
  mountain: '#064A61',
  sun: '#F59E0B',
  white: '#FFFFFF',
  black: '#000000',
  idCardStart: '#086A8A',
  idCardEnd: '#063A4D',
  idCardBand: '#9F1239',
  idCardPattern: '#FCD34D',
  qrCode: '#0F172A',
  scrim: 'rgba(0, 0, 0, 0.28)',
} as const;

const lightColors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F5',
  border: '#E2E8F0',
  controlOutline: '#7C8BA1',
  text: '#0F172A',
  textSecondary: '#475569',
  primary: '#0A7EA4',
  destructive: '#DC2626',
  onPrimary: '#FFFFFF',
  accent: '#086A8A',
  accentMuted: '#E0F2F8',
  success: '#166534',
  successMuted: '#DCFCE7',
  warning: '#92400E',
  warningMuted: '#FEF3C7',
  danger: '#B91C1C',
  dangerMuted: '#FEE2E2',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#2B394F',
  border: '#323E54',
  controlOutline: '#6B7A92',
  text: '#F1F5F9',
  textSecondary: '#B6C2D2',
  accent: '#5CC8E8',
  accentMuted: '#12384A',
  success: '#86EFAC',
  successMuted: '#14382A',
  warning: '#FCD34D',
  warningMuted: '#42300F',
  danger: '#FCA5A5',
  dangerMuted: '#4A1D24',
};

interface CategoryColors extends ColorPair {
  /** Solid fill under `onPrimary` text, for covers and tiles. */
  cover: string;
}

const lightCategoryColors = {
  job: { foreground: '#1D4ED8', background: '#DBEAFE', cover: '#1D4ED8' },
  internship: { foreground: '#6D28D9', background: '#EDE9FE', cover: '#6D28D9' },
  scholarship: { foreground: '#0F766E', background: '#CCFBF1', cover: '#0F766E' },
  workshop_training: { foreground: '#9A3412', background: '#FFEDD5', cover: '#9A3412' },
  competition: { foreground: '#854D0E', background: '#FEF9C3', cover: '#854D0E' },
  volunteering: { foreground: '#BE185D', background: '#FCE7F3', cover: '#BE185D' },
  government_program: { foreground: '#166534', background: '#DCFCE7', cover: '#166534' },
};

type CategoryPalette = Record<keyof typeof lightCategoryColors, CategoryColors>;

// Each dark background is its foreground at 14% over the dark surface.
const darkCategoryColors: CategoryPalette = {
  job: { foreground: '#93C5FD', background: '#2E3F56', cover: '#1D4ED8' },
  internship: { foreground: '#C4B5FD', background: '#353D56', cover: '#6D28D9' },
  scholarship: { foreground: '#5EEAD4', background: '#274450', cover: '#0F766E' },
  workshop_training: { foreground: '#FDBA74', background: '#3D3D43', cover: '#9A3412' },
  competition: { foreground: '#FDE047', background: '#3D433D', cover: '#854D0E' },
  volunteering: { foreground: '#F9A8D4', background: '#3D3B50', cover: '#BE185D' },
  government_program: { foreground: '#86EFAC', background: '#2D454B', cover: '#166534' },
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  categories: CategoryPalette;
  /** Values for the `boxShadow` style, which Android and iOS both draw. */
  shadows: { card: string; raised: string };
}

function createTheme(scheme: ColorScheme, colors: Colors, categories: CategoryPalette): Theme {
  return {
    scheme,
    colors,
    categories,
    tones: {
      neutral: { foreground: colors.textSecondary, background: colors.surfaceMuted },
      info: { foreground: colors.accent, background: colors.accentMuted },
      success: { foreground: colors.success, background: colors.successMuted },
      warning: { foreground: colors.warning, background: colors.warningMuted },
      danger: { foreground: colors.danger, background: colors.dangerMuted },
    },
    shadows: {
      card: '0 1px 3px rgba(15, 23, 42, 0.07)',
      raised: '0 4px 14px rgba(6, 58, 77, 0.28)',
    },
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors, lightCategoryColors),
  dark: createTheme('dark', darkColors, darkCategoryColors),
};

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const typography = {
  display: { fontSize: 30, lineHeight: 38, weight: 'bold' },
  screenTitle: { fontSize: 24, lineHeight: 31, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  section: { fontSize: 17, lineHeight: 23, weight: 'bold' },
  cardTitle: { fontSize: 16, lineHeight: 21, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  bodyStrong: { fontSize: 15, lineHeight: 22, weight: 'semibold' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  secondary: { fontSize: 13, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
  badge: { fontSize: 12, lineHeight: 17, weight: 'semibold' },
  tabLabel: { fontSize: 11, lineHeight: 16, weight: 'medium' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof typography;
