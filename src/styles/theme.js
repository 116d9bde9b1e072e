export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { bar: 4, input: 8, button: 10, card: 14, tile: 20, sheet: 25, round: 999 };
export const SIZE = {
  touch: 44,
  button: 48,
  header: 56,
  column: 640,
  dialog: 400,
  icon: 22,
  smallIcon: 18,
  badge: 40,
};

export const FONTS = {
  sans: 'Inter-Regular',
  sansBold: 'Inter-SemiBold',
  serif: 'Literata-Regular',
  serifBold: 'Literata-SemiBold',
};

const SHARED_COLORS = {
  onHeader: '#FBF7F1',
  headerGold: '#E6C65C',
  headerAlarm: '#FFBDB0',
  ink: '#2B2216',
  citation: '#6B4423',
  inkSuccess: '#1B5730',
  inkDanger: '#8A2A1B',
  parchmentRule: '#6B442340',
  highlight: '#FFFAEB99',
  scrim: '#060A14B3',
  transparent: 'transparent',
};

const PALETTES = {
  dark: {
    ...SHARED_COLORS,
    background: '#0F172A',
    veil: '#0F172AE0',
    surface: '#1E293B',
    raised: '#27364D',
    text: '#F4E8D8',
    muted: '#C2B092',
    border: '#8F8158',
    divider: '#334259',
    track: '#3A4A63',
    primary: '#D4AF37',
    onPrimary: '#0F172A',
    primaryTint: '#30363B',
    success: '#7BC67E',
    successTint: '#1B3330',
    danger: '#F59A8B',
    dangerTint: '#372A36',
    warning: '#F5A94B',
    rule: '#D4AF37',
    headerTop: '#1E3A5F',
    headerBottom: '#152A45',
    parchment: '#E8D5B0',
  },
  light: {
    ...SHARED_COLORS,
    background: '#F4E8D8',
    veil: '#F4E8D8E0',
    surface: '#FBF7F1',
    raised: '#FFFFFF',
    text: '#2C3E50',
    muted: '#6B5A45',
    border: '#967B4F',
    divider: '#E4D5BD',
    track: '#DFCDB0',
    primary: '#6B4423',
    onPrimary: '#FBF7F1',
    primaryTint: '#F6EAD6',
    success: '#24693A',
    successTint: '#E9F3E4',
    danger: '#9C3222',
    dangerTint: '#FBE9E2',
    warning: '#825200',
    rule: '#C9A43A',
    headerTop: '#2E4A6F',
    headerBottom: '#1E3A5F',
    parchment: '#F4E4C1',
  },
};

// Font, size, line height, and the most that the text size setting may enlarge it:
// headlines are large already, and bars have to leave room for what they frame.
const TYPE = {
  hero: [FONTS.serifBold, 56, 64, 1.15],
  display: [FONTS.serifBold, 32, 40, 1.15],
  title: [FONTS.serifBold, 24, 32, 1.3],
  heading: [FONTS.serifBold, 20, 28, 1.5],
  reading: [FONTS.sans, 17, 27],
  statute: [FONTS.serif, 16, 26],
  citation: [FONTS.serifBold, 16, 24],
  body: [FONTS.sans, 16, 24],
  strong: [FONTS.sansBold, 16, 24],
  small: [FONTS.sans, 14, 20],
  label: [FONTS.sansBold, 14, 20],
  caption: [FONTS.sans, 12, 16],
  barTitle: [FONTS.serifBold, 20, 28, 1],
  longBarTitle: [FONTS.serifBold, 16, 20, 1],
  clock: [FONTS.sansBold, 20, 28, 1.15],
  barLabel: [FONTS.sansBold, 14, 20, 1.15],
  barCaption: [FONTS.sans, 12, 16, 1.15],
  tab: [FONTS.sansBold, 11, 14, 1],
};

const FIGURE_STYLES = ['clock', 'barLabel'];

const typeAt = (textScale) =>
  Object.fromEntries(
    Object.entries(TYPE).map(([name, [fontFamily, size, lineHeight, limit = textScale]]) => {
      const scaled = (length) => Math.round(length * Math.min(textScale, limit));
      const figures = FIGURE_STYLES.includes(name) && { fontVariant: ['tabular-nums'] };
      return [name, { fontFamily, fontSize: scaled(size), lineHeight: scaled(lineHeight), ...figures }];
    }),
  );

/** The most that the system's own font size may enlarge a style on top of that; 0 is no limit. */
export const systemScaleLimit = (variant) => (TYPE[variant][3] ? 1.2 : 0);

export const createTheme = (scheme, textScale) => {
  const colors = PALETTES[scheme];
  const dark = scheme === 'dark';
  const { primary, background, surface, text, divider, danger } = colors;
  const font = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark,
    colors,
    textScale,
    type: typeAt(textScale),
    paper: { dark, colors: { primary } },
    navigation: {
      dark,
      colors: { primary, background, text, card: surface, border: divider, notification: danger },
      fonts: {
        regular: font(FONTS.sans),
        medium: font(FONTS.sans),
        bold: font(FONTS.sansBold),
        heavy: font(FONTS.sansBold),
      },
    },
  };
};
