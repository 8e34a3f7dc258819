export const colors = {
  primary: '#183D72',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#CFDDF0',
  accent: '#1AAEFF',
  link: '#0A66B5',
  background: '#F1F2F4',
  surface: '#FFFFFF',
  selected: '#E0ECF7',
  divider: '#DFE3E9',
  border: '#B9C4D3',
  control: '#E7EAEF',
  track: '#D7DDE6',
  inactive: '#8494AA',
  scrim: 'rgba(20, 35, 58, 0.55)',
  text: '#14233A',
  textSecondary: '#566579',
  pass: '#14693F',
  passFill: '#E0F4E9',
  warn: '#7D5200',
  warnFill: '#FFF1CF',
  fail: '#B3261E',
  failFill: '#FDE7E5',
  // Neutral greys, so that the backdrop of a preview does not tint the paper.
  backdropLight: '#55585E',
  backdropDark: '#26282C',
  onBackdrop: '#F1F2F4',
};

export const inkColors = {
  cyan: '#00A3E0',
  magenta: '#E4007C',
  yellow: '#FFD400',
  black: '#1B1F24',
};

/** The colours where two process inks overlap. */
export const overprintColors = {
  red: '#EE3524',
  green: '#1A9A3C',
  blue: '#1F2F98',
};

export const breakdownColors = {
  base: colors.primary,
  paper: '#5B87C5',
  color: colors.accent,
  ink: inkColors.magenta,
  finishing: '#F5B700',
  discount: colors.pass,
  setup: colors.inactive,
  minimum: '#7A5BC5',
  turnaround: '#F0762B',
};

/** Text and fill colour roles of badges and notices. */
export const tones = {
  neutral: { color: 'textSecondary', fill: colors.control },
  info: { color: 'primary', fill: colors.selected },
  pass: { color: 'pass', fill: colors.passFill },
  warn: { color: 'warn', fill: colors.warnFill },
  fail: { color: 'fail', fill: colors.failFill },
};

// Android resolves a font by file name and iOS by PostScript name, so weight is
// selected by family and never by fontWeight.
export const fonts = { regular: 'Arimo-Regular', bold: 'Arimo-Bold' };

export const typography = {
  total: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

/** Large type grows less than body text, to about 32 pt, so that its words fit. */
export const fontScaleLimits = { total: 1.1, display: 1.4, title: 1.6 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { field: 10, card: 15, sheet: 20, button: 28, pill: 999 };

export const shadows = {
  control: '0 1px 4px rgba(20, 35, 58, 0.25)',
  floating: '0 4px 14px rgba(20, 35, 58, 0.3)',
  bar: '0 -3px 14px rgba(20, 35, 58, 0.12)',
};

export const metrics = {
  touchTarget: 44,
  readableWidth: 704,
  // From this window width, previews sit beside their controls.
  wideWindowWidth: 760,
  // Below this window height, pictures shrink to leave room for the controls.
  shortWindowHeight: 640,
  // Limit on text scaling in pinned bars, which would otherwise fill the screen.
  barFontScaleLimit: 1.4,
};
