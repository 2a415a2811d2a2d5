import type {BagInput} from '../../models/bag';
import type {Draft} from '../../models/draft';
import type {EventInput} from '../../models/event';
import type {HandoverInput} from '../../models/handover';
import type {HazardInput} from '../../models/hazard';
import type {InspectionInput} from '../../models/inspection';
import type {NewPhoto} from '../../models/photo';
import type {SectionInput} from '../../models/section';
import {createWeight} from '../../models/weight';

export type SectionKey = Pick<SectionInput, 'id' | 'eventId'>;
type SpotInput = InspectionInput['spots'][number];

let createdIdCount = 0;

export function buildKilograms(kilograms: number) {
  return createWeight(Math.round(kilograms * 10), 'kg');
}

export function buildPounds(pounds: number) {
  return createWeight(Math.round(pounds * 10), 'lb');
}

/** Differs from every ID of the fake `generateId`. */
export function createId() {
  createdIdCount += 1;
  const suffix = createdIdCount.toString(16).padStart(12, '0');
  return `11111111-0000-4000-8000-${suffix}`;
}

export function buildEvent(overrides: Partial<EventInput> = {}): EventInput {
  return {
    id: createId(),
    name: 'Spring cleanup',
    date: '2026-04-18',
    place: null,
    weightUnit: 'kg',
    notes: null,
    ...overrides,
  };
}

export function buildSection(
  eventId: string,
  overrides: Partial<SectionInput> = {},
): SectionInput {
  return {
    id: createId(),
    eventId,
    name: 'North cove',
    sortOrder: 1,
    startCondition: null,
    pollutionLevel: null,
    accessNotes: null,
    hazardNotes: null,
    newPhotos: [],
    ...overrides,
  };
}

export function buildBag(
  section: SectionKey,
  overrides: Partial<BagInput> = {},
): BagInput {
  return {
    id: createId(),
    eventId: section.eventId,
    sectionId: section.id,
    label: 'B-001',
    wasteType: 'plastic',
    weight: buildKilograms(3.5),
    pieceCount: 40,
    condition: 'intact',
    notes: null,
    ...overrides,
  };
}

export function buildHazard(
  section: SectionKey,
  overrides: Partial<HazardInput> = {},
): HazardInput {
  return {
    id: createId(),
    eventId: section.eventId,
    sectionId: section.id,
    category: 'sharps',
    count: 2,
    description: null,
    secured: true,
    notes: null,
    newPhotos: [],
    ...overrides,
  };
}

export function buildHandover(
  eventId: string,
  overrides: Partial<HandoverInput> = {},
): HandoverInput {
  return {
    id: createId(),
    eventId,
    recipientName: 'Municipal crew',
    recipientRole: null,
    handedAt: null,
    notes: null,
    bagIds: [],
    hazardIds: [],
    ...overrides,
  };
}

export function buildSpot(overrides: Partial<SpotInput> = {}): SpotInput {
  return {
    id: createId(),
    type: 'scattered_small',
    description: 'Pellets along the tide line',
    newPhotos: [],
    ...overrides,
  };
}

/** The result defaults to `needs_recleaning` with spots and `clean` without. */
export function buildInspection(
  sectionId: string,
  overrides: Partial<InspectionInput> = {},
): InspectionInput {
  return {
    id: createId(),
    sectionId,
    result: overrides.spots?.length ? 'needs_recleaning' : 'clean',
    inspectedAt: null,
    notes: null,
    newPhotos: [],
    spots: [],
    resolvedSpotIds: [],
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<NewPhoto> = {}): NewPhoto {
  const id = createId();
  return {
    id,
    kind: 'before',
    fileUri: `${id}.jpg`,
    takenAt: '2026-04-18T09:00:00.000+02:00',
    timeSource: 'taken',
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  const recordId = createId();
  return {
    key: `draft:${recordId}`,
    formName: 'bag',
    recordId,
    eventId: null,
    sectionId: null,
    valuesJson: '{}',
    navigationStateJson: '{}',
    fileUris: [],
    ...overrides,
  };
}
