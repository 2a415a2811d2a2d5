import * as z from 'zod';

import type {BagAmount, WeightAmount} from './bagAmount';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  notesSchema,
  timestampSchema,
} from './fields';
import {weightUnitSchema} from './weight';

const EVENT_STATUSES = [
  'planned',
  'active',
  'collection_done',
  'closed',
] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const EVENT_TRANSITIONS = {
  start: {from: 'planned', to: 'active'},
  finish: {from: 'active', to: 'collection_done'},
  resume: {from: 'collection_done', to: 'active'},
  close: {from: 'collection_done', to: 'closed'},
  reopen: {from: 'closed', to: 'collection_done'},
} as const satisfies Record<string, {from: EventStatus; to: EventStatus}>;
export type EventTransition = keyof typeof EVENT_TRANSITIONS;

export function isEventEditable(status: EventStatus): boolean {
  return status !== 'closed';
}

export function canAddItems(status: EventStatus): boolean {
  return status === 'active';
}

export function canHandOver(status: EventStatus): boolean {
  return status === 'active' || status === 'collection_done';
}

export const MAX_EVENT_NAME_LENGTH = 80;

export const eventInputSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_EVENT_NAME_LENGTH),
  date: calendarDateSchema,
  place: createOptionalTextSchema(200),
  /** Fixed while the event has a weighed bag. */
  weightUnit: weightUnitSchema,
  notes: notesSchema,
});
export type EventInput = z.output<typeof eventInputSchema>;

export const eventSchema = eventInputSchema.extend({
  status: z.enum(EVENT_STATUSES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Not named `Event`, which is a global type. */
export type CleanupEvent = z.output<typeof eventSchema>;

/** The amount excludes bags left uncollected. */
export interface EventRow extends CleanupEvent, BagAmount {
  placeKey: string | null;
  sectionCount: number;
  openIssueCount: number;
}

/** The weight is in the unit of the latest event. */
export interface EventTotal extends WeightAmount {
  /** Events that are no longer planned. */
  startedCount: number;
  plannedCount: number;
}

export interface YearTotal extends EventTotal {
  year: number;
}

/** The totals cover every match, including those beyond the limit. */
export interface EventList {
  rows: EventRow[];
  total: EventTotal;
  /** Newest first. */
  years: YearTotal[];
}

/** What blocks Close. */
export interface CloseBlockers {
  bagCount: number;
  /** Sum of `count`. */
  hazardCount: number;
  sectionCount: number;
}

export function isCloseBlocked(blockers: CloseBlockers): boolean {
  return Object.values(blockers).some(count => count > 0);
}

export interface EventRecordCounts {
  sectionCount: number;
  bagCount: number;
  /** Sum of `count`. */
  hazardCount: number;
  handoverCount: number;
  undoneHandoverCount: number;
  inspectionCount: number;
  photoCount: number;
}
