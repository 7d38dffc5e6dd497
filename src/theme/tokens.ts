// Every colour, size and text style of the app. LOOK.md says how they are used.

export const colors = {
  backdrop: ['#DCE8F2', '#EAF0EE', '#EFE2D6'],
  sky: '#8FBFF0',
  sun: '#FFE29A',
  treeline: '#1F7A5C',
  surface: '#FFFFFF',
  frosted: 'rgba(255, 255, 255, 0.78)',
  inset: '#F3F5F4',
  mapGround: '#EDF2E9',
  line: '#E1E5E4',
  /** The edge of a control: 3:1 against white. */
  outline: '#8A949B',
  scrim: 'rgba(20, 26, 31, 0.45)',
  text: '#141A1F',
  textSecondary: '#505A62',
  onAccent: '#FFFFFF',
  accent: '#0F6B4F',
  danger: '#B42318',
} as const;

/** `ink` keeps a contrast of 4.5:1 on white and on its own `tint`. */
export const tones = {
  neutral: { ink: '#55606B', tint: '#ECEEF0' },
  info: { ink: '#1D5FC2', tint: '#E3ECF9' },
  warning: { ink: '#A1490A', tint: '#FAEBDD' },
  accent: { ink: colors.accent, tint: '#E1EFE9' },
  violet: { ink: '#6D35C9', tint: '#EDE6F9' },
  danger: { ink: colors.danger, tint: '#FBEAE8' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Space = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, card: 20, pill: 999 } as const;

export const sizes = {
  /** The least that a gloved thumb can hit; more for counting. */
  target: 48,
  countingTarget: 56,
  wideFrom: 900,
  mapBesideFrom: 1100,
  sideBar: 208,
  listPane: 420,
  readable: 680,
  dialog: 520,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  control: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;

export const shadows = {
  card: { boxShadow: '0 6px 18px rgba(20, 26, 31, 0.07)' },
  control: { boxShadow: '0 2px 8px rgba(20, 26, 31, 0.08)' },
} as const;
