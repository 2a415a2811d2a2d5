import * as z from 'zod';

import type {BagAmount} from './bagAmount';
import {createRequiredTextSchema, idSchema, notesSchema} from './fields';
import type {Inspection} from './inspection';
import {newPhotoSchema, type PhotoKind} from './photo';
import type {Timestamp} from './time';

const SECTION_STATUSES = [
  'not_started',
  'cleaning',
  'cleaned',
  'inspected_clean',
  'needs_recleaning',
] as const;
export type SectionStatus = (typeof SECTION_STATUSES)[number];

export const POLLUTION_LEVELS = [1, 2, 3, 4, 5] as const;
export type PollutionLevel = (typeof POLLUTION_LEVELS)[number];

export function canMarkCleaned(status: SectionStatus): boolean {
  return status === 'not_started' || status === 'cleaning';
}

/** The kind that a photo added to the section starts with. */
export function getNewPhotoKind(status: SectionStatus): PhotoKind {
  return canMarkCleaned(status) ? 'before' : 'after';
}

export function canInspect(status: SectionStatus): boolean {
  return status === 'cleaned' || status === 'needs_recleaning';
}

export function isInspected(status: SectionStatus): boolean {
  return status === 'inspected_clean' || status === 'needs_recleaning';
}

/** The status of a cleaned section with `latest` as its latest inspection. */
export function getCleanedStatus(
  latest?: Pick<Inspection, 'result'>,
): SectionStatus {
  if (!latest) {
    return 'cleaned';
  }
  return latest.result === 'clean' ? 'inspected_clean' : 'needs_recleaning';
}

const sectionFieldsSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: createRequiredTextSchema(60),
  /** One-based index within the event, without gaps. */
  sortOrder: z.int().min(1),
  startCondition: notesSchema,
  pollutionLevel: z.literal(POLLUTION_LEVELS).nullable(),
  accessNotes: notesSchema,
  hazardNotes: notesSchema,
});

export const sectionInputSchema = sectionFieldsSchema.extend({
  newPhotos: z.array(newPhotoSchema),
});
export type SectionInput = z.output<typeof sectionInputSchema>;

export const sectionSchema = sectionFieldsSchema.extend({
  status: z.enum(SECTION_STATUSES),
});
export type Section = z.output<typeof sectionSchema>;

/** The amount excludes bags left uncollected. */
export interface SectionRow extends Section, BagAmount {
  leftBagCount: number;
  /** The sum of `count` over the dangerous items left uncollected. */
  leftHazardCount: number;
  /** The first before photo, or else the first photo of the section itself. */
  coverFileUri: string | null;
  unresolvedSpotCount: number;
  /** Null when the section has no inspection. */
  lastInspectedAt: Timestamp | null;
}

/** `needs_recleaning` holds exactly when the latest inspection has that result. */
export function isIncompletelyCleaned(section: SectionRow): boolean {
  return (
    section.status === 'needs_recleaning' || section.unresolvedSpotCount > 0
  );
}
