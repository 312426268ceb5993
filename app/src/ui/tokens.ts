const light = {
  canvas: '#FAF9F7',
  surface: '#FFFFFF',
  sunken: '#F0EEEB',
  ink: '#1B181D',
  inkMuted: '#5E5964',
  line: '#E2DFDB',
  lineStrong: '#858089',
  accent: '#332C85',
  onAccent: '#FFFFFF',
  accentSoft: '#E9E7F8',
  positive: '#1B6444',
  positiveSoft: '#E0F1E7',
  caution: '#7A4E00',
  cautionSoft: '#FBEFD3',
  danger: '#A8252F',
  dangerSoft: '#FBE6E6',
  star: '#A86A00',
  /** Laid over whatever is under the pointer. */
  hover: 'rgba(27, 24, 29, 0.05)',
  scrim: 'rgba(22, 20, 25, 0.55)',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  canvas: '#161419',
  surface: '#201D24',
  sunken: '#2B2830',
  ink: '#F4F1EE',
  inkMuted: '#B0AAB6',
  line: '#38343E',
  lineStrong: '#827C8A',
  accent: '#B9B3FF',
  onAccent: '#191447',
  accentSoft: '#2D2957',
  positive: '#86D6AA',
  positiveSoft: '#173428',
  caution: '#EFC56F',
  cautionSoft: '#3A2D10',
  danger: '#FF9F9F',
  dangerSoft: '#451D21',
  star: '#E9B44C',
  hover: 'rgba(244, 241, 238, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** The text and ground of each kind of status. */
export const tones = {
  neutral: { text: 'inkMuted', ground: 'sunken' },
  accent: { text: 'accent', ground: 'accentSoft' },
  positive: { text: 'positive', ground: 'positiveSoft' },
  caution: { text: 'caution', ground: 'cautionSoft' },
  danger: { text: 'danger', ground: 'dangerSoft' },
} as const satisfies Record<string, { text: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;

export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  huge: 64,
} as const;
export type Space = keyof typeof space;

export const radius = { photo: 4, control: 12, sheet: 20, full: 999 } as const;

/** The least height and width of anything that can be pressed. */
export const TARGET = 48;

export const widths = { form: 480, reading: 720, wide: 1200 } as const;

export const PHOTO_RATIO = 4 / 5;

export const shadows = {
  low: '0 1px 3px rgba(0, 0, 0, 0.18)',
  high: '0 6px 24px rgba(0, 0, 0, 0.2)',
} as const;
