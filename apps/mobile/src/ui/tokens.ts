export const colors = {
  background: '#0C1815',
  tabBar: '#101E1A',
  surface: '#16251F',
  raised: '#21352E',
  selected: '#2B433A',
  border: 'rgba(255, 255, 255, 0.07)',
  borderStrong: 'rgba(255, 255, 255, 0.16)',
  borderOnMat: 'rgba(255, 255, 255, 0.28)',
  scrim: 'rgba(3, 9, 7, 0.72)',
  /** Fills for controls that lie on a mat or a cover. */
  tintDark: 'rgba(0, 0, 0, 0.3)',
  tintLight: 'rgba(255, 255, 255, 0.14)',

  textPrimary: '#F6F1E4',
  textSecondary: '#B9CBC3',
  textMuted: '#93ABA2',
  textOnMat: '#EAF3EE',

  accent: '#F0C05A',
  /** For text on a bare mat, where `accent` falls short of a 4.5:1 contrast. */
  accentOnMat: '#FFE199',
  accentLight: '#F7D27C',
  accentDark: '#E8B146',
  accentTint: 'rgba(240, 192, 90, 0.15)',
  accentBorder: 'rgba(240, 192, 90, 0.4)',
  onAccent: '#241A04',
  success: '#5FD3A0',
  successTint: 'rgba(95, 211, 160, 0.14)',
  danger: '#F0796B',
  dangerTint: 'rgba(240, 121, 107, 0.14)',
} as const;

export type ColorName = keyof typeof colors;

/** Starts from `hexColor` at zero alpha, because "transparent" is black on iOS. */
export function getFadeColors(hexColor: string): [string, string] {
  return [`${hexColor}00`, hexColor];
}

export const cardColors = {
  paper: '#FFFDF6',
  red: '#C62F2A',
  black: '#1B2230',
  blue: '#1D63C9',
  green: '#18794A',
  swords: '#24578F',
  coins: '#A06406',
  batons: '#2A7343',
  trumpPaper: '#F2EDFB',
  trump: '#4B2E8C',
  oudler: '#B9800F',
} as const;

/** Radial gradient stops, from the centre to the edge. */
export const matColors = {
  green: ['#21795A', '#14533F', '#0B3227'],
  blue: ['#275F8E', '#193F63', '#0E2439'],
  wine: ['#85313F', '#5A1F2C', '#31111A'],
  linen: ['#39444F', '#2A333C', '#171D23'],
  walnut: ['#6B4328', '#4C2E1B', '#2A180D'],
  lagoon: ['#084A55', '#063944', '#032029'],
  damask: ['#4A2670', '#351A54', '#1C0D30'],
  ballroom: ['#24262B', '#17181C', '#0A0A0D'],
  observatory: ['#1B2560', '#121945', '#070A22'],
} as const;

/** The single ink of each mat's motif. Its opacity bounds how much it can lighten the mat. */
export const matMotifInks = {
  linen: { color: '#FFFFFF', opacity: 0.07 },
  walnut: { color: '#1A0C03', opacity: 0.45 },
  lagoon: { color: '#8FF0E6', opacity: 0.1 },
  damask: { color: '#E2B8FF', opacity: 0.11 },
  ballroom: { color: '#E9C46F', opacity: 0.17 },
  observatory: { color: '#FFD54A', opacity: 0.25 },
} as const;

export const fonts = {
  display: 'Fraunces_600SemiBold',
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
  /** The indexes of the modern and midnight card faces. */
  condensed: 'Oswald_600SemiBold',
  geometric: 'Righteous_400Regular',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, button: 16, tile: 18, panel: 24, pill: 999 } as const;

export const sizes = {
  buttonHeight: 52,
  touchTarget: 44,
  icon: 22,
  smallIcon: 16,
  /** Maximum widths of a single column of content and of a whole two-column screen. */
  columnWidth: 560,
  contentWidth: 980,
  /** A footer stands beside the content while the keyboard is open in landscape. */
  sideFooterWidth: 180,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.38)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.45)',
  accentGlow: '0 0 14px rgba(240, 192, 90, 0.55)',
} as const;

/** Limits the system text size, beyond which fixed-width controls would truncate their labels. */
export const MAX_FONT_SCALE = 1.5;
