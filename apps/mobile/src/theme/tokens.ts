const GRAY = {
  0: '#FFFFFF',
  50: '#F2F2F4',
  100: '#E5E5E8',
  200: '#D9D9DE',
  300: '#B4B4BA',
  400: '#9A9AA1',
  500: '#6E6E75',
  600: '#5C5C62',
  700: '#45474D',
  750: '#34363B',
  800: '#2A2B2F',
  850: '#1F2023',
  900: '#1A1A1A',
  950: '#161719',
};
const GREEN = {
  50: '#E8F7EF',
  100: '#C5E6D5',
  400: '#4DB882',
  500: '#1F9660',
  600: '#147A4B',
  800: '#25543C',
  900: '#10301F',
  950: '#05311D',
};
const RED = { 50: '#FFF0ED', 300: '#FF8069', 600: '#C23320', 900: '#3A1A14' };
const YELLOW = { 50: '#FFF6CC', 300: '#FFE566', 600: '#8A6A00', 900: '#3A330F' };
const BLUE = { 50: '#EBF2FF', 300: '#8AB8F5', 600: '#2563C9', 900: '#16243A' };
const PURPLE = { 50: '#FBEDFA', 300: '#EE9BE8', 600: '#A3259B', 900: '#371836' };

const LIGHT_PALETTE = {
  background: GRAY[0],
  surface: GRAY[0],
  raised: GRAY[0],
  muted: GRAY[50],
  line: GRAY[100],
  guide: GRAY[200],
  primary: GRAY[900],
  secondary: GRAY[600],
  tertiary: GRAY[500],
  inverse: GRAY[900],
  'on-inverse': GRAY[0],
  brand: GREEN[600],
  'on-brand': GRAY[0],
  'brand-subtle': GREEN[50],
  'brand-muted': GREEN[100],
  progress: GREEN[500],
  danger: RED[600],
  'danger-subtle': RED[50],
  streak: YELLOW[600],
  'streak-subtle': YELLOW[50],
  'low-class': BLUE[600],
  'low-class-subtle': BLUE[50],
  'high-class': PURPLE[600],
  'high-class-subtle': PURPLE[50],
  thumb: GRAY[0],
  backdrop: '#00000066',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  background: GRAY[950],
  surface: GRAY[850],
  raised: GRAY[700],
  muted: GRAY[800],
  line: GRAY[750],
  guide: GRAY[700],
  primary: GRAY[50],
  secondary: GRAY[300],
  tertiary: GRAY[400],
  inverse: GRAY[50],
  'on-inverse': GRAY[900],
  brand: GREEN[400],
  'on-brand': GREEN[950],
  'brand-subtle': GREEN[900],
  'brand-muted': GREEN[800],
  progress: GREEN[400],
  danger: RED[300],
  'danger-subtle': RED[900],
  streak: YELLOW[300],
  'streak-subtle': YELLOW[900],
  'low-class': BLUE[300],
  'low-class-subtle': BLUE[900],
  'high-class': PURPLE[300],
  'high-class-subtle': PURPLE[900],
  thumb: GRAY[0],
  backdrop: '#000000A6',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** PostScript names, which are also the file names in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  strong: 'PretendardStd-SemiBold',
  heavy: 'PretendardStd-Bold',
  school: 'Sarabun-Regular',
  placeholder: 'NotoSansThaiLooped-Regular',
  sign: 'Kanit-Regular',
  handwriting: 'Mali-Regular',
};

export const TEXT_STYLES = {
  hero: { fontSize: 32, lineHeight: 40, fontFamily: FONT_FAMILIES.heavy },
  display: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.heavy },
  title: { fontSize: 19, lineHeight: 26, fontFamily: FONT_FAMILIES.heavy },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.strong },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  control: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.strong },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 13, lineHeight: 17, fontFamily: FONT_FAMILIES.strong },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.strong },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const THAI_FONT_SIZES = {
  small: 20,
  medium: 26,
  large: 36,
  choice: 46,
  word: 52,
  shortWord: 68,
  compactGlyph: 100,
  glyph: 156,
};

/** Thai size relative to the Latin text beside it. */
export const THAI_SIZE_RATIO = 1.3;

/** Stacked marks exceed Sarabun's ascent, and phones clip them at a smaller ratio. */
export const THAI_LINE_HEIGHT_RATIO = 1.7;

/** The largest system font scale that text follows. */
export const MAXIMUM_FONT_SCALE = 1.5;

export const RADII = { tag: 8, control: 12, card: 16, sheet: 24, full: 9999 };

export const SIZES = { gutter: 20, target: 44, button: 54, content: 560 };

export const FLOATING_SHADOW = { boxShadow: '0 6px 16px #00000029' };

export const DURATIONS = { transition: 180, doubleTap: 300, progress: 500, toast: 2500 };
