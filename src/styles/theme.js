const NAVY = '#0A2A43';
const GOLD = '#EFD49A';
const WHITE = '#FFFFFF';

const sharedColors = {
  accent: GOLD,
  onAccent: NAVY,
  onHeader: WHITE,
  onHeaderMuted: '#C9D9E4',
  headerControl: '#FFFFFF24',
  hangUp: '#C23B26',
  backdrop: '#050D14A6',
  transparent: 'transparent',
};

export const THEMES = {
  light: {
    name: 'light',
    cardShadow: '0 2px 8px #12222E12',
    colors: {
      ...sharedColors,
      headerStart: NAVY,
      headerEnd: '#11577A',
      primary: NAVY,
      onPrimary: WHITE,
      link: '#11577A',
      linkSurface: '#E2EEF5',
      background: '#F6F4EE',
      surface: WHITE,
      highlight: '#FFFAEE',
      highlightBorder: GOLD,
      divider: '#E7E3D8',
      outline: '#C3CBD1',
      inputOutline: '#84929D',
      text: '#12222E',
      muted: '#566673',
      mutedSurface: '#EEEDE8',
      success: '#17663F',
      successSurface: '#DFF3E6',
      warning: '#7D5400',
      warningSurface: '#FAEED0',
      danger: '#A8321F',
      dangerSurface: '#FBE5E0',
    },
  },
  dark: {
    name: 'dark',
    cardShadow: '0 2px 8px #00000040',
    colors: {
      ...sharedColors,
      headerStart: '#07192A',
      headerEnd: '#0D3F5A',
      primary: GOLD,
      onPrimary: NAVY,
      link: '#7CC4E8',
      linkSurface: '#1A3444',
      background: '#0B141C',
      surface: '#15222D',
      highlight: '#20262A',
      highlightBorder: '#74663F',
      divider: '#273846',
      outline: '#3B4F5E',
      inputOutline: '#667C8C',
      text: '#EAF0F4',
      muted: '#9FB0BC',
      mutedSurface: '#22313D',
      success: '#7AD6A3',
      successSurface: '#17382B',
      warning: '#EFC56B',
      warningSurface: '#3A3119',
      danger: '#FF9C8A',
      dangerSurface: '#42231F',
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { header: 32, card: 20, input: 14, round: 999 };
export const TOUCH_TARGET = 44;

export const FONTS = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.extraBold,
    fontSize: 52,
    lineHeight: 62,
  },
  title: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 19 },
};
