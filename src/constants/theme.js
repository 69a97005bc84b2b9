export const colors = {
  page: '#0a0a0a',
  panel: '#111216',
  card: '#191b20',
  control: '#26282e',
  tabBar: '#171717',
  hairline: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
  text: '#ffffff',
  textSecondary: '#b4b5ba',
  // Contrast is above 3:1 only: use it for large text.
  textFaded: '#70727a',
  textOnGrade: '#0a0a0a',
  blue: '#274dd3',
  // The fill blue is too dark for text and thin lines.
  lightBlue: '#7b96ff',
  green: '#10b981',
  amber: '#f59e0b',
  red: '#ef4444',
  lightRed: '#ff7b7b',
  grey: '#8e8e93',
  asphalt: '#2b2d35',
};

export const gradeColors = {
  1: '#ff5a5a',
  2: '#ff7a45',
  3: '#ffab2e',
  4: '#facc15',
  5: '#a3e635',
  6: '#34d399',
};

// Slow to fast.
export const speedColors = [
  '#5b6cf0',
  '#9a5be8',
  '#e0589f',
  '#ff8a4c',
  '#ffd84d',
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 16, lg: 20, xl: 28, hero: 40, pill: 999 };

export const sizes = {
  icon: 22,
  touchTarget: 44,
  driveControl: 56,
  maxContentWidth: 680,
  maxDialogWidth: 420,
};

export const opacities = { pressed: 0.7, disabled: 0.4 };

export const shadows = { glow: '0px 6px 20px rgba(39, 77, 211, 0.4)' };

// One family per weight: the file name on Android, the PostScript name on iOS.
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

const figure = { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] };

export const typography = {
  figureLarge: { ...figure, fontSize: 56, lineHeight: 62, letterSpacing: -2 },
  figure: { ...figure, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  figureSmall: { ...figure, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -1,
  },
  heading: {
    fontFamily: fonts.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  subheading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: {
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 19,
    color: colors.textSecondary,
  },
  label: {
    fontFamily: fonts.regular,
    fontSize: 12,
    lineHeight: 16,
    color: colors.textSecondary,
  },
};
