import { Platform, type TextStyle } from 'react-native';

import type { ColorName } from './colors';

export { darkColors, lightColors, type ColorName, type Colors } from './colors';

export const categoryColors = {
  feeding: '#E0A458',
  weight: '#86BBBD',
  shed: '#BDB2DC',
  health: '#E39A9F',
  note: '#CFC5A5',
  environment: '#9CBF7C',
  breeding: '#EBCB72',
  inventory: '#C9A483',
  sales: '#93AEDB',
};

export type Category = keyof typeof categoryColors;

/** The text and background colours of each status. */
export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'surfaceInset' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;

/** Backgrounds of the scale pattern that covers an animal without a photo. */
export const coverColors = ['#5F7F5A', '#8A6B45', '#4F7778', '#77688F', '#94605A', '#6F7245'];

/** Shells are the same in both themes, and carry `onCategory` text. */
export const eggColors = {
  viable: { shell: '#F3E7C4', shade: '#E3D5AE' },
  hatched: { shell: '#C5DBB4', shade: '#B0CA9D' },
  lost: { shell: '#BDB8A6', shade: '#ADA896' },
};

/** The same in both themes. */
export const brandGradient = ['#2F5D3F', '#1F3F2A'] as const;
export const bubbleGradients = {
  today: ['#3A714D', '#21432D'],
  schedule: ['#F0D788', '#DDB650'],
  management: ['#AFCE90', '#8AB06A'],
  records: ['#A7BFE6', '#809ED1'],
  feeding: ['#E9B673', '#D79341'],
  weight: ['#9FCCCE', '#71ABAE'],
  scan: ['#DCD3B8', '#C0B48F'],
  shed: ['#CCC2E7', '#AB9DD1'],
} as const;
/** A label is black on white in both themes, which scans best. */
export const labelColors = { paper: '#FFFFFF', ink: '#000000', outline: '#BDB8A6' };

export const photoScrimGradient = ['rgba(12, 14, 10, 0)', 'rgba(12, 14, 10, 0.84)'] as const;

// A custom face with `fontWeight` falls back to Roboto on Android, so each weight is a family.
export const fonts = {
  display: 'Solway_800ExtraBold',
  heading: 'Solway_700Bold',
  figure: 'SpaceMono_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 32, lineHeight: 39 },
  title: { fontFamily: fonts.heading, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 24 },
  figureSmall: { fontFamily: fonts.figure, fontSize: 15, lineHeight: 21, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.figure, fontSize: 21, lineHeight: 28, letterSpacing: -0.8 },
  figureLarge: { fontFamily: fonts.figure, fontSize: 30, lineHeight: 38, letterSpacing: -1.2 },
  figureHero: { fontFamily: fonts.figure, fontSize: 48, lineHeight: 60, letterSpacing: -2 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 12, card: 18, sheet: 28, pill: 999 };

export const TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;
export const ROW_MIN_HEIGHT = 60;
export const CONTENT_MAX_WIDTH = 720;
export const MAX_FONT_SCALE = 2;
