export const colors = {
  background: '#000000',
  surface: '#151517',
  surfaceRaised: '#242427',
  border: '#2E2E32',
  /** Sheet handles, switch tracks and tick marks. */
  borderStrong: '#46464B',
  /** Unselected indicators and disabled labels; too dim for text that must be read. */
  textDisabled: '#6E6D69',
  textPrimary: '#F5F3EE',
  textSecondary: '#A3A19B',
  /** Text and icons on `accent` and `textPrimary` fills. */
  textInverse: '#0A0A0B',
  accent: '#FFC53D',
  accentSubtle: 'rgba(255, 197, 61, 0.14)',
  danger: '#FF5247',
  success: '#5AD18A',
  /** Behind labels that are drawn over an image. */
  overlay: 'rgba(0, 0, 0, 0.66)',
  /** Inside an outlined indicator that is drawn over an image. */
  overlaySubtle: 'rgba(0, 0, 0, 0.25)',
  /** Dims the screen behind a sheet. */
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 6, tile: 12, card: 16, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** The visible height of a chip or segmented control, centered in its touch target. */
  control: 36,
  icon: 20,
  maxContentWidth: 560,
} as const;

/** The style of a column that fills a phone and is centered on a wider screen. */
export const contentColumnStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.35 } as const;

/** Configurations for Reanimated's `withTiming`, which skips the animation under Reduce Motion. */
export const timings = { fast: { duration: 150 }, standard: { duration: 250 } } as const;
