/** The preview's query parameters and their values. */
export interface PreviewOptions {
  appOnly: '1';
  sampleData: '1' | 'longNames';
  camera: 'denied' | 'unavailable';
  storage: 'full' | 'paused' | 'missingPhoto' | 'unreadablePhotos';
  database: 'failedOpen' | 'slowReads' | 'failedReads' | 'failedWrites';
  forms: 'renderError';
  fontScale: `${number}`;
}

/** Reads the URL on each call, so that an option can change without a reload. */
export function getOption<Name extends keyof PreviewOptions>(
  name: Name,
): PreviewOptions[Name] | null {
  const value = new URLSearchParams(location.search).get(name);
  return (value || null) as PreviewOptions[Name] | null;
}

/** An empty `value` removes the option. */
export function setOption(
  target: Window,
  name: keyof PreviewOptions,
  value: string,
): void {
  const url = new URL(target.location.href);
  if (value === '') {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  target.history.replaceState(null, '', url);
}
