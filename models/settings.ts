import type {Timestamp} from './time';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  language: Language | 'system';
  appearance: Appearance;
  /** The last saved backup of all events. */
  lastBackupAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  lastBackupAt: null,
};
