import * as z from 'zod';

import {idSchema, timestampSchema} from './fields';

export const PHOTO_KINDS = ['before', 'after', 'spot'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

const PHOTO_OWNER_TYPES = ['section', 'hazard', 'inspection', 'spot'] as const;

/** A photo whose file is stored and whose row is not. */
export const newPhotoSchema = z.object({
  id: idSchema,
  kind: z.enum(PHOTO_KINDS),
  /** A file name in the photo directory, without path separators. */
  fileUri: z.string().regex(/^[\w-]{1,100}\.jpg$/),
  takenAt: timestampSchema,
  /** `added`: the time of taking is unknown, and `takenAt` is the import time. */
  timeSource: z.enum(['taken', 'added']),
});
export type NewPhoto = z.output<typeof newPhotoSchema>;
export type PhotoTime = Pick<NewPhoto, 'takenAt' | 'timeSource'>;

export const photoSchema = newPhotoSchema.extend({
  eventId: idSchema,
  sectionId: idSchema,
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idSchema,
});
export type Photo = z.output<typeof photoSchema>;

export interface PhotoDetail extends Photo {
  sectionName: string;
  /** False when the event is closed or the owning item is handed over. */
  isEditable: boolean;
}
