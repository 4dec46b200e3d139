export type AppRole = 'passenger' | 'captain';
export type Scheme = 'light' | 'dark';

export const accent = '#F2A33A';

/** The same in both themes. */
export const fixed = {
  qrInk: '#000000',
  qrPaper: '#FFFFFF',
  /** Whole-screen verdicts and anything laid over a camera or a photo, with `onSolid` text. */
  goodSolid: '#17703F',
  badSolid: '#B3261E',
  warnSolid: '#8A5200',
  night: '#0C1720',
  onSolid: '#FFFFFF',
};

const light = {
  ground: '#F5F8FA',
  card: '#FFFFFF',
  /** Tracks, skeletons and disabled controls. */
  sunken: '#E6EDF2',
  /** Dividers. */
  line: '#DCE5EC',
  /** The edge of a control: 3:1 against card and ground. */
  outline: '#7B8E9D',
  text: '#10212E',
  quiet: '#4E6272',
  onAction: '#FFFFFF',
  accent,
  onAccent: '#10212E',
  good: '#17703F',
  goodSoft: '#E1F3E8',
  bad: '#B3261E',
  badSoft: '#FCE9E7',
  warn: '#7A4800',
  warnSoft: '#FDEFD8',
  scrim: 'rgba(12, 23, 32, 0.55)',
  shadow: 'rgba(16, 33, 46, 0.07)',
};

const dark: typeof light = {
  ground: '#0C1720',
  card: '#15242F',
  sunken: '#20333F',
  line: '#273B49',
  outline: '#64798A',
  text: '#EAF1F6',
  quiet: '#9FB2C1',
  onAction: '#0C1720',
  accent,
  onAccent: '#10212E',
  good: '#6FD39A',
  goodSoft: '#14372A',
  bad: '#FF9A90',
  badSoft: '#42211F',
  warn: '#F7C173',
  warnSoft: '#3A2C14',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const palettes = {
  passenger: {
    light: { ...light, action: '#0B4F7C', actionSoft: '#E0EDF7' },
    dark: { ...dark, action: '#7DBDEB', actionSoft: '#17364D' },
  },
  captain: {
    light: { ...light, action: '#0B6B63', actionSoft: '#DDF1EE' },
    dark: { ...dark, action: '#62CFC2', actionSoft: '#123B3A' },
  },
};

export type Colors = typeof palettes.passenger.light;
export type ColorName = keyof Colors;

/** For drawings: the river by day and by night. */
export const scenery = {
  light: {
    skyTop: '#CFE6F6',
    skyLow: '#FCEFD9',
    sun: accent,
    cloud: '#FFFFFF',
    farBank: '#A9C8D6',
    nearBank: '#6FA3A3',
    trees: '#3F7F7A',
    water: '#4E97C4',
    deepWater: '#1F6C9F',
    ripple: '#D9ECF8',
    walls: '#FFFFFF',
    hull: '#FFFFFF',
    trim: '#0B4F7C',
    window: '#0B4F7C',
  },
  dark: {
    skyTop: '#112537',
    skyLow: '#1F3D57',
    sun: '#F6DFB4',
    cloud: '#2B4860',
    farBank: '#1A3347',
    nearBank: '#132A3A',
    trees: '#0E2130',
    water: '#174566',
    deepWater: '#10324C',
    ripple: '#5E94BC',
    walls: '#47657E',
    hull: '#D5E2EC',
    trim: '#0B4F7C',
    window: accent,
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const size = {
  /** The least that a thumb can hit. */
  touch: 44,
  control: 52,
  /** For wet hands. */
  captainControl: 56,
  icon: 22,
  smallIcon: 16,
  /** Content stops growing here on tablets and desktops. */
  column: 600,
};

export const typeScale = {
  /** The price or the time that a screen is about. */
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

/** How far each style follows the user's text size. What is large or bold already grows less, as on a phone. */
export const mostGrowth: Record<keyof typeof typeScale, number> = {
  display: 1.3,
  title: 1.4,
  heading: 1.75,
  strong: 1.75,
  body: 2,
  label: 1.85,
  small: 2,
  caption: 2,
};
/** For text in bars and strips, which don't scroll away and must leave room for the screen's content. */
export const BAR_GROWTH = 1.4;
