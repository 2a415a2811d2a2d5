import * as z from 'zod';

import {encodeFieldError} from './fieldError';
import {
  createRequiredTextSchema,
  idSchema,
  notesSchema,
  sequenceNumberSchema,
  timestampSchema,
} from './fields';
import {newPhotoSchema} from './photo';
import {getEpochMinute, type Timestamp} from './time';
import {createTypedTimeSchema} from './typedTime';

const INSPECTION_RESULTS = ['clean', 'needs_recleaning'] as const;

export const SPOT_TYPES = [
  'remaining_point',
  'scattered_small',
  'reclean_area',
] as const;
export type SpotType = (typeof SPOT_TYPES)[number];

const spotFieldsSchema = z.object({
  id: idSchema,
  type: z.enum(SPOT_TYPES),
  description: createRequiredTextSchema(200),
});

export const spotSchema = spotFieldsSchema.extend({
  inspectionId: idSchema,
  sectionId: idSchema,
  resolved: z.boolean(),
  resolvedAt: timestampSchema.nullable(),
  /** Null for a spot that is open, or was resolved as an issue. */
  resolvedByInspectionId: idSchema.nullable(),
});
export type RemainingSpot = z.output<typeof spotSchema>;

const inspectionFieldsSchema = z.object({
  id: idSchema,
  sectionId: idSchema,
  result: z.enum(INSPECTION_RESULTS),
  notes: notesSchema,
});

export const inspectionInputSchema = inspectionFieldsSchema
  .extend({
    /** Null means the time of saving. */
    inspectedAt: timestampSchema.nullable(),
    newPhotos: z.array(newPhotoSchema),
    spots: z.array(
      spotFieldsSchema.extend({newPhotos: z.array(newPhotoSchema)}),
    ),
    /** Spots of earlier inspections of the same section. */
    resolvedSpotIds: z.array(idSchema),
  })
  .refine(input => input.result !== 'clean' || input.spots.length === 0, {
    path: ['result'],
    message: encodeFieldError({code: 'cleanWithSpots'}),
  });
export type InspectionInput = z.output<typeof inspectionInputSchema>;

export const inspectionSchema = inspectionFieldsSchema.extend({
  inspectedAt: timestampSchema,
  sequenceNumber: sequenceNumberSchema,
});
export type Inspection = z.output<typeof inspectionSchema>;

/** Compares whole minutes, because a typed time has no seconds. */
export function isBeforePrevious(
  time: Timestamp,
  previousTime: Timestamp,
): boolean {
  return getEpochMinute(time) < getEpochMinute(previousTime);
}

/** `previousTime` is that of the section's latest inspection, if it has one. */
export function createInspectionFormSchema(
  getNow: () => Timestamp,
  previousTime: Timestamp | null,
) {
  const timeSchema = createTypedTimeSchema(getNow).nullable();
  return inspectionInputSchema.safeExtend({
    inspectedAt: previousTime
      ? timeSchema.refine(
          time => !isBeforePrevious(time ?? getNow(), previousTime),
          encodeFieldError({code: 'beforePreviousInspection', previousTime}),
        )
      : timeSchema,
  });
}

export interface InspectionDetail extends Inspection {
  spots: RemainingSpot[];
}
