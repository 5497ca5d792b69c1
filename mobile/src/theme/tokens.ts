/** The accent families. `primary` is always the learner and `partner` always the partner. */
export type Tone = 'primary' | 'partner' | 'info' | 'streak' | 'premium' | 'danger';

const fillColors = {
  primary: '#1FD1B2',
  'primary-edge': '#0FA58D',
  partner: '#FF7C98',
  'partner-edge': '#DE5577',
  info: '#4DBDF7',
  'info-edge': '#2199D6',
  streak: '#FFB443',
  'streak-edge': '#DB8A12',
  premium: '#B197FC',
  'premium-edge': '#8B6CE6',
  danger: '#FF6B6B',
  'danger-edge': '#D94848',
  'on-fill': '#1B2233',
  white: '#FFFFFF',
};

export const lightColors = {
  ...fillColors,
  page: '#FBFAF7',
  surface: '#FFFFFF',
  inset: '#F4F2ED',
  line: '#E8E5DE',
  edge: '#D9D5CC',
  ink: '#1B2233',
  muted: '#5A6478',
  backdrop: '#1B223380',
  'primary-text': '#08705F',
  'primary-tint': '#DFFAF3',
  'partner-text': '#B3234A',
  'partner-tint': '#FFEBF0',
  'info-text': '#086B99',
  'info-tint': '#E6F5FE',
  'streak-text': '#8A4B00',
  'streak-tint': '#FFF3DD',
  'premium-text': '#5F3DC4',
  'premium-tint': '#F1ECFF',
  'danger-text': '#B42332',
  'danger-tint': '#FFECEC',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...fillColors,
  page: '#12161F',
  surface: '#1C2230',
  inset: '#262E3F',
  line: '#313A4E',
  edge: '#3C465D',
  ink: '#F3F5F9',
  muted: '#A9B2C5',
  backdrop: '#000000A6',
  'primary-text': '#5FE6CE',
  'primary-tint': '#123A37',
  'partner-text': '#FFA3B7',
  'partner-tint': '#40222E',
  'info-text': '#85D2FA',
  'info-tint': '#16334A',
  'streak-text': '#FFCB7D',
  'streak-tint': '#3C2E17',
  'premium-text': '#CBB9FD',
  'premium-tint': '#2F2950',
  'danger-text': '#FFA0A0',
  'danger-tint': '#432327',
};

export const radii = { tile: 16, input: 18, card: 22, banner: 26 };

/** A speech bubble's pointed corner. Android draws Tailwind's `rounded-es` on the wrong one. */
export const bubbleTails = {
  start: { borderBottomStartRadius: 6 },
  end: { borderBottomEndRadius: 6 },
};

export const fontFamilies = {
  600: 'Nunito_600SemiBold',
  800: 'Nunito_800ExtraBold',
  900: 'Nunito_900Black',
};

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  display: { fontSize: 38, weight: 900 },
  title: { fontSize: 30, weight: 900 },
  phrase: { fontSize: 26, weight: 800 },
  heading: { fontSize: 22, weight: 900 },
  cardTitle: { fontSize: 17, weight: 800 },
  button: { fontSize: 16, weight: 800 },
  body: { fontSize: 16, weight: 600 },
  label: { fontSize: 14, weight: 800 },
  small: { fontSize: 14, weight: 600 },
  caption: { fontSize: 12, weight: 800 },
} satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
