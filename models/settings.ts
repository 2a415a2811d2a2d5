import * as z from 'zod';

import {timestampSchema} from './fields';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const settingsSchema = z.object({
  language: z.enum([...LANGUAGES, 'system']),
  appearance: z.enum(APPEARANCES),
  /** The last saved backup of all events. */
  lastBackupAt: timestampSchema.nullable(),
});
export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  lastBackupAt: null,
};
