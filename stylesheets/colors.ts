const lightColors = {
  bar: '#08639A',
  onBar: '#FFFFFF',
  onBarSecondary: '#D9EDF9',
  /** Selected tab indicator and the icon on it. */
  barIndicator: '#FFFFFF',
  onBarIndicator: '#08639A',
  barSuccess: '#86DCAB',
  barWarning: '#FFC078',
  onBarWarning: '#3A1D00',
  primary: '#08639A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F0FA',
  background: '#F3F7FA',
  surface: '#FFFFFF',
  text: '#0D2230',
  secondaryText: '#4A6070',
  /** The faintest text that keeps a contrast of 4.5 on `surface`. */
  placeholder: '#697884',
  divider: '#D8E2E9',
  neutralContainer: '#E8EEF2',
  success: '#17663F',
  successContainer: '#DDF3E6',
  warning: '#8A4300',
  warningContainer: '#FFEBD1',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FDE4E1',
  chart: '#3FB0E8',
  /** Toasts and captions on photos. */
  overlay: '#0D2230',
  onOverlay: '#FFFFFF',
  overlayAction: '#7CCBF5',
  backdrop: 'rgba(4, 14, 21, 0.6)',
  shadow: 'rgba(4, 14, 21, 0.28)',
  ripple: 'rgba(13, 34, 48, 0.12)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...lightColors,
  bar: '#0C2B40',
  primary: '#7CCBF5',
  onPrimary: '#04263B',
  primaryContainer: '#12374E',
  background: '#09131A',
  surface: '#13222D',
  text: '#EAF2F7',
  secondaryText: '#A3B6C3',
  placeholder: '#798B98',
  divider: '#263947',
  neutralContainer: '#21323E',
  success: '#86DCAB',
  successContainer: '#123626',
  warning: '#FFC078',
  warningContainer: '#402A0E',
  error: '#FFB4AB',
  onError: '#451B18',
  errorContainer: '#451B18',
  overlay: '#263947',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  ripple: 'rgba(234, 242, 247, 0.12)',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** Foreground and background of pills, tiles and notices. */
export const TONES = {
  primary: {foreground: 'primary', background: 'primaryContainer'},
  neutral: {foreground: 'secondaryText', background: 'neutralContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;
export type Tone = keyof typeof TONES;
