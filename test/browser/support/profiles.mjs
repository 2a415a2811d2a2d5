const DEFAULT_PROFILE = {
  viewport: {width: 390, height: 844},
  colorScheme: 'light',
  locale: 'en-GB',
  fontScale: 1,
  sampleData: '1',
};

/** The devices and data sets in which the scenes are shown. */
export const PROFILES = {
  light: DEFAULT_PROFILE,
  dark: {...DEFAULT_PROFILE, colorScheme: 'dark'},
  small: {...DEFAULT_PROFILE, viewport: {width: 360, height: 640}},
  german: {
    ...DEFAULT_PROFILE,
    viewport: {width: 320, height: 568},
    locale: 'de-DE',
  },
  'large-text': {
    ...DEFAULT_PROFILE,
    viewport: {width: 320, height: 640},
    fontScale: 2,
  },
  'long-names': {
    ...DEFAULT_PROFILE,
    viewport: {width: 360, height: 740},
    sampleData: 'longNames',
  },
  tablet: {...DEFAULT_PROFILE, viewport: {width: 820, height: 1180}},
};
