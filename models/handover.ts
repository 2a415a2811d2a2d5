import * as z from 'zod';

import type {Bag, BagRow} from './bag';
import type {BagAmount} from './bagAmount';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  notesSchema,
  requiredNotesSchema,
  sequenceNumberSchema,
  timestampSchema,
} from './fields';
import type {HazardRow} from './hazard';
import {itemSelectionSchema} from './item';
import {newPhotoSchema} from './photo';

/** The fields of a past handover that can be corrected. */
export const handoverCorrectionSchema = z.object({
  id: idSchema,
  recipientName: createRequiredTextSchema(80),
  recipientRole: createOptionalTextSchema(80),
  handedAt: timestampSchema,
  notes: notesSchema,
});
export type HandoverCorrection = z.output<typeof handoverCorrectionSchema>;

export const handoverInputSchema = handoverCorrectionSchema.extend({
  eventId: idSchema,
  /** Null means the time of saving. */
  handedAt: timestampSchema.nullable(),
  ...itemSelectionSchema.shape,
});
export type HandoverInput = z.output<typeof handoverInputSchema>;

/** New spot photos, by the ID of their section. */
export const photosBySectionSchema = z.record(
  idSchema,
  z.array(newPhotoSchema),
);

export const leftItemsInputSchema = itemSelectionSchema.extend({
  eventId: idSchema,
  leftReason: requiredNotesSchema,
  photosBySection: photosBySectionSchema.default({}),
});
export type LeftItemsInput = z.input<typeof leftItemsInputSchema>;

export const handoverSchema = handoverCorrectionSchema.extend({
  eventId: idSchema,
  sequenceNumber: sequenceNumberSchema,
});
export type Handover = z.output<typeof handoverSchema>;

export type Recipient = Pick<Handover, 'recipientName' | 'recipientRole'>;

export interface HandoverWithAmount extends Handover, BagAmount {
  /** Sum of `count` over the handover's dangerous items. */
  hazardPieceCount: number;
}

export interface HandoverRow extends HandoverWithAmount {
  isLatest: boolean;
}

export interface HandoverDetail {
  handover: HandoverRow;
  bags: BagRow[];
  hazards: HazardRow[];
}

/** Only the columns that the checklist shows, since it loads every row. */
export type ChecklistBag = Pick<
  Bag,
  | 'id'
  | 'sectionId'
  | 'label'
  | 'wasteType'
  | 'weight'
  | 'pieceCount'
  | 'isWeightEstimated'
  | 'isPieceCountEstimated'
  | 'status'
  | 'notes'
  | 'undoneHandoverId'
>;

/** Every item that is not handed over, newest first. */
export interface HandoverChecklist {
  bags: ChecklistBag[];
  hazards: HazardRow[];
}
