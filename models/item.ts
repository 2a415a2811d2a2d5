import * as z from 'zod';

import {idSchema, notesSchema, timestampSchema} from './fields';

/** "Item" is the common term for a bag and a dangerous item. */
export type ItemType = 'bag' | 'hazard';

/** The stored fields that bags and dangerous items share. */
export const itemStateShape = {
  handoverId: idSchema.nullable(),
  /** Set only while the item is waiting. */
  undoneHandoverId: idSchema.nullable(),
  leftReason: notesSchema,
  resolvedAt: timestampSchema.nullable(),
  resolutionNote: notesSchema,
  createdAt: timestampSchema,
};

export const itemSelectionSchema = z.object({
  bagIds: z.array(idSchema),
  hazardIds: z.array(idSchema),
});
export type ItemSelection = z.output<typeof itemSelectionSchema>;

/** The names that lists show beside an item. */
export interface ItemRowNames {
  sectionName: string;
  /** Null unless the item is handed over. */
  recipientName: string | null;
}
