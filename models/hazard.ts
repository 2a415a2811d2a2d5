import * as z from 'zod';

import {encodeFieldError} from './fieldError';
import {
  createCountSchema,
  idSchema,
  notesSchema,
  sectionIdSchema,
  timestampSchema,
} from './fields';
import {itemStateShape, type ItemRowNames} from './item';
import {newPhotoSchema} from './photo';
import {countTextSchema} from './typedNumbers';

export const HAZARD_CATEGORIES = [
  'glass',
  'sharps',
  'battery',
  'chemical_container',
  'other',
] as const;
export type HazardCategory = (typeof HAZARD_CATEGORIES)[number];

const HAZARD_STATUSES = [
  'recorded',
  'handed_over',
  'left_uncollected',
] as const;
export type HazardStatus = (typeof HAZARD_STATUSES)[number];

const categorySchema = z.enum(
  HAZARD_CATEGORIES,
  encodeFieldError({code: 'categoryRequired'}),
);
/** The count of a blank field, which shows it as its placeholder. */
export const DEFAULT_HAZARD_COUNT = 1;

const hazardCountSchema = createCountSchema(1, 999);

const hazardFieldsSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  sectionId: sectionIdSchema,
  category: categorySchema,
  count: hazardCountSchema,
  description: notesSchema,
  secured: z.boolean(),
  notes: notesSchema,
});

export const hazardInputSchema = hazardFieldsSchema.extend({
  newPhotos: z.array(newPhotoSchema),
});
export type HazardInput = z.output<typeof hazardInputSchema>;

/** Takes the count as typed text and an unchosen category as null. */
export const hazardFormSchema = hazardInputSchema.extend({
  category: categorySchema.nullable().pipe(categorySchema),
  count: countTextSchema
    .transform(count => count ?? DEFAULT_HAZARD_COUNT)
    .pipe(hazardCountSchema),
});
export type HazardFormValues = z.input<typeof hazardFormSchema>;

export const hazardSchema = hazardFieldsSchema.extend({
  status: z.enum(HAZARD_STATUSES),
  unsecuredResolvedAt: timestampSchema.nullable(),
  /** The `unsecuredResolvedAt` that confirming the undone handover restores. */
  undoneResolvedAt: timestampSchema.nullable(),
  ...itemStateShape,
});
export type HazardItem = z.output<typeof hazardSchema>;

export interface HazardCategoryTotal {
  category: HazardCategory;
  count: number;
  /** The part of `count` that is left uncollected. */
  leftCount: number;
}

/** The number of dangerous items, as opposed to the number of entries. */
export function sumHazardCounts(hazards: Pick<HazardItem, 'count'>[]): number {
  return hazards.reduce((sum, hazard) => sum + hazard.count, 0);
}

export interface HazardRow extends HazardItem, ItemRowNames {
  isUnsecuredIssueOpen: boolean;
}
