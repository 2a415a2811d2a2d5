import * as z from 'zod';

import {bagSchema} from './bag';
import {eventSchema} from './event';
import {handoverSchema} from './handover';
import {hazardSchema} from './hazard';
import {inspectionSchema, spotSchema} from './inspection';
import {photoSchema} from './photo';
import {sectionSchema} from './section';

/**
 * Every stored record of one event. `sections` is in `sortOrder`, handovers
 * are in `sequenceNumber` order, and the other arrays are in insertion order.
 */
export const eventRecordsSchema = z.object({
  event: eventSchema,
  sections: z.array(sectionSchema),
  bags: z.array(bagSchema),
  hazards: z.array(hazardSchema),
  handovers: z.array(handoverSchema),
  undoneHandovers: z.array(handoverSchema),
  inspections: z.array(inspectionSchema),
  spots: z.array(spotSchema),
  photos: z.array(photoSchema),
});
export type EventRecords = z.output<typeof eventRecordsSchema>;
