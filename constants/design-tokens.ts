const lightColors = {
  background: '#F6F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEFF5',
  border: '#DDE2EA',
  text: '#14213D',
  textMuted: '#566379',
  primary: '#14213D',
  onPrimary: '#FFFFFF',
  accent: '#D9A441',
  onAccent: '#14213D',
  accentText: '#855C0F',
  success: '#17703A',
  warning: '#8A5A00',
  danger: '#BE2530',
  info: '#1C5FC4',
  /** The background of featured cards, whose content always uses the dark colours. */
  featured: '#14213D',
  /** The background of video, and of overlays on video. */
  scrim: '#000000',
  onScrim: '#FFFFFF',
  record: '#F0443E',
};

export type ColorName = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = {
  light: lightColors,
  dark: {
    ...lightColors,
    background: '#0B101A',
    surface: '#141B29',
    surfaceMuted: '#1E2738',
    border: '#283348',
    text: '#ECF0F6',
    textMuted: '#98A4B8',
    primary: '#E3B456',
    onPrimary: '#14213D',
    accent: '#E3B456',
    accentText: '#E3B456',
    success: '#4CC38A',
    warning: '#F5A95B',
    danger: '#FF7F7A',
    info: '#6FA8FF',
  },
};

export const ILLUSTRATION_PALETTES = {
  blue: { wall: ['#6F8BAE', '#2B3F60'], skin: ['#D9A27E', '#B97F5E'], hair: '#2A1C18', shirt: '#8C3B3B' },
  sand: { wall: ['#C4B094', '#7D6A52'], skin: ['#9A6545', '#744830'], hair: '#17110F', shirt: '#24443A' },
  sage: { wall: ['#8FAA9B', '#46615A'], skin: ['#EBC0A2', '#CE9B7C'], hair: '#844621', shirt: '#1F2C4A' },
} as const;

/** Font size and line height, in points. */
export const FONT_SIZES = {
  display: [34, 41],
  title: [22, 28],
  headline: [17, 24],
  body: [15, 21],
  secondary: [13, 18],
  caption: [11, 14],
} as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const RADII = { card: 16, sheet: 20 } as const;
export const SCREEN_MARGIN = 16;
export const TRANSITION_DURATION_MS = 250;
