export const THEME_COLORS = {
  light: {
    background: '#F4F4F5',
    surface: '#FFFFFF',
    controlBackground: '#E9E9EB',
    controlSelected: '#FFFFFF',
    border: '#E2E2E5',
    borderStrong: '#B4B4BB',
    hairline: 'rgba(0, 0, 0, 0.12)',
    text: '#18181B',
    textMuted: '#66666E',
    accent: '#D23B34',
    onAccent: '#FFFFFF',
    link: '#C2322B',
    danger: '#B3261E',
    onDanger: '#FFFFFF',
    success: '#1F8A63',
    warning: '#B7791F'
  },
  dark: {
    background: '#111113',
    surface: '#1E1E21',
    controlBackground: '#2B2B2F',
    controlSelected: '#4A4A51',
    border: '#303035',
    borderStrong: '#55555C',
    hairline: 'rgba(255, 255, 255, 0.16)',
    text: '#F4F4F5',
    textMuted: '#A1A1AA',
    accent: '#FF7A70',
    onAccent: '#1B0605',
    link: '#FF7A70',
    danger: '#FF9D94',
    onDanger: '#1B0605',
    success: '#3FC796',
    warning: '#F6B93B'
  }
};

// For controls that are drawn over a photo, in both themes.
export const OVERLAY_COLORS = {
  control: 'rgba(36, 36, 40, 0.74)',
  controlLight: 'rgba(255, 255, 255, 0.2)',
  foreground: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)'
};

export const BRAND_COLORS = {
  green: '#2FA37A',
  blue: '#35B5D0',
  violet: '#7B57C7',
  yellow: '#F6B93B',
  coral: '#F1544D'
};

const FONTS = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  mono: 'DMMono_500Medium'
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  monoLarge: { fontFamily: FONTS.mono, fontSize: 18, lineHeight: 24 },
  mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 19 },
  monoSmall: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 }
};

export const MAX_FONT_SCALE = 2;
// For labels in a row of controls that can neither wrap nor scroll.
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const SCREEN_MARGIN = 16;
export const RADII = { field: 14, card: 18, sheet: 28, full: 999 };
export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const MOTION_DURATION_MS = 200;

export const SHADOWS = {
  floating: '0 6px 24px rgba(0, 0, 0, 0.2)',
  handle: '0 1px 5px rgba(0, 0, 0, 0.45)'
};
