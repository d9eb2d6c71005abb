const light = {
  primary: '#475569',
  onPrimary: '#ffffff',
  accent: '#0f766e',
  onAccent: '#ffffff',
  accentTint: '#e8f5f3',
  selected: '#334155',
  onSelected: '#ffffff',
  danger: '#b91c1c',
  onDanger: '#ffffff',
  star: '#d97706',
  working: '#15803d',
  here: '#2563eb',
  heading: '#0f172a',
  body: '#334155',
  muted: '#64748b',
  page: '#f8fafc',
  card: '#ffffff',
  quiet: '#f1f5f9',
  onQuiet: '#475569',
  border: '#e2e8f0',
  chipBorder: '#cbd5e1',
  inputBorder: '#8192ab',
  headerStart: '#f0f8fc',
  headerEnd: '#f9f9f9',
  toast: '#0f172a',
  onToast: '#ffffff',
  backdrop: 'rgba(2, 6, 23, 0.55)',
  viewer: '#020617',
  onViewer: '#ffffff',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  primary: '#cbd5e1',
  onPrimary: '#0f172a',
  accent: '#4fd1c0',
  onAccent: '#042f2e',
  accentTint: '#16322f',
  selected: '#e2e8f0',
  onSelected: '#0f172a',
  danger: '#fca5a5',
  onDanger: '#450a0a',
  star: '#fbbf24',
  working: '#86efac',
  here: '#60a5fa',
  heading: '#ecedee',
  body: '#d1d5d9',
  muted: '#9ba1a6',
  page: '#151718',
  card: '#1e2123',
  quiet: '#292d30',
  onQuiet: '#c3c9ce',
  border: '#33383c',
  chipBorder: '#4a5157',
  inputBorder: '#76808a',
  headerStart: '#172326',
  headerEnd: '#1a1c1e',
  toast: '#ecedee',
  onToast: '#0f172a',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

const lightTones = {
  info: { fill: '#dbeafe', text: '#1e3a8a' },
  warning: { fill: '#fef3c7', text: '#92400e' },
  chosen: { fill: '#eef2ff', text: '#3730a3' },
  success: { fill: '#ecfdf5', text: '#065f46' },
  danger: { fill: '#fff1f2', text: '#b91c1c' },
  late: { fill: '#fff7ed', text: '#9a3412' },
  neutral: { fill: '#e2e8f0', text: '#334155' },
};

const darkTones: typeof lightTones = {
  info: { fill: '#1b2b4d', text: '#bfdbfe' },
  warning: { fill: '#3d2f0e', text: '#fde68a' },
  chosen: { fill: '#28274f', text: '#c7d2fe' },
  success: { fill: '#11332a', text: '#a7f3d0' },
  danger: { fill: '#3f1a1e', text: '#fecaca' },
  late: { fill: '#3d2412', text: '#fed7aa' },
  neutral: { fill: '#33383c', text: '#e2e8f0' },
};

export type Tone = keyof typeof lightTones;
export type Theme = { scheme: 'light' | 'dark'; colors: Palette; tones: typeof lightTones };

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: light, tones: lightTones },
  dark: { scheme: 'dark', colors: dark, tones: darkTones },
};

export const FONTS = { regular: 'Inter_400Regular', bold: 'Inter_700Bold', heavy: 'Inter_800ExtraBold' };

export const TYPE = {
  brand: { fontFamily: FONTS.heavy, fontSize: 30, lineHeight: 38 },
  screenTitle: { fontFamily: FONTS.heavy, fontSize: 24, lineHeight: 30 },
  detailTitle: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: FONTS.heavy, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  metaBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

/** Small text doubles with the system's setting. Larger text grows less, so that it stays in proportion. */
export const MAX_FONT_SCALE: Record<keyof typeof TYPE, number> = {
  brand: 1.3,
  screenTitle: 1.4,
  detailTitle: 1.5,
  cardTitle: 1.7,
  section: 1.8,
  input: 1.8,
  body: 2,
  label: 2,
  meta: 2,
  metaBold: 2,
  pill: 2,
};

export const RADIUS = { button: 10, input: 12, card: 14, dialog: 16, signIn: 20, round: 999 };
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const CARD_PADDING = 14;
export const SHADOW = '0 2px 4px rgba(0, 0, 0, 0.08)';
export const PRESSED_OPACITY = 0.85;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 640;
