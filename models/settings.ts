import * as z from 'zod';

import {createOptionalTextSchema, timestampSchema} from './fields';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Who reports. Every document prints both values. */
export const reporterSchema = z.object({
  reporterName: createOptionalTextSchema(80),
  reporterContact: createOptionalTextSchema(200),
});
export type Reporter = z.output<typeof reporterSchema>;

export function hasReporter({
  reporterName,
  reporterContact,
}: Reporter): boolean {
  return reporterName !== null || reporterContact !== null;
}

export const settingsSchema = reporterSchema.extend({
  /** When an export offered to enter the reporter, which it does once. */
  reporterOfferedAt: timestampSchema.nullable(),
  language: z.enum([...LANGUAGES, 'system']),
  appearance: z.enum(APPEARANCES),
  /** The last saved backup of all events. */
  lastBackupAt: timestampSchema.nullable(),
});
export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  reporterName: null,
  reporterContact: null,
  reporterOfferedAt: null,
  language: 'system',
  appearance: 'system',
  lastBackupAt: null,
};
