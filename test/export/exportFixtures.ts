import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

import type {Bag} from '../../models/bag';
import type {EventInput} from '../../models/event';
import type {ItemType} from '../../models/item';
import type {EventReport} from '../../models/summary';
import {exportCsv} from '../../services/export/csv';
import {exportPdfReport, exportReceipt} from '../../services/export/pdf';
import {createTextReport} from '../../services/export/textReport';
import {exportWorkbook} from '../../services/export/workbook/eventWorkbook';
import {createLocalization} from '../../translation';
import {resolveLocale} from '../../translation/locale';
import {
  buildBag,
  buildKilograms,
  buildSpot,
  createId,
} from '../support/builders';
import type {FakeServices} from '../support/fakeServices';
import {
  createTestRepository,
  type TestRepository,
} from '../support/testRepository';

export function createTestLocalization(languageTag = 'en-GB') {
  return createLocalization(resolveLocale('system', [languageTag], true));
}

/** Replaces no-break spaces, so that expected values can use plain ones. */
function normalizeSpaces(text: string) {
  return text.replaceAll('\u00a0', ' ');
}

/** The words that a reader sees, separated by single spaces. */
export function extractText(html: string) {
  return html
    .replace(/<head>[\s\S]*<\/head>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

export function parseCsv(csv: string) {
  return Papa.parse<Record<string, string>>(csv, {header: true}).data;
}

/** Each function exports `report` and returns the contents of the document. */
function createExporters(
  services: FakeServices,
  report: EventReport,
  languageTag?: string,
) {
  const localization = createTestLocalization(languageTag);
  const readFile = ({path}: {path: string}) =>
    Buffer.from(services.files.readBytes(path)).toString();
  return {
    exportText: () => normalizeSpaces(createTextReport(localization, report)),
    exportPdf: async (onProgress = (_fraction: number) => {}) =>
      readFile(
        await exportPdfReport(services, localization, report, onProgress),
      ),
    exportReceipt: async () =>
      readFile(
        await exportReceipt(
          services,
          localization,
          report,
          report.handovers[0],
        ),
      ),
    /** Returns the rows by sheet name, as an independent reader finds them. */
    async exportWorkbook() {
      const {path} = await exportWorkbook(services, localization, report);
      const sheets = await readXlsxFile(
        Buffer.from(services.files.readBytes(path)),
      );
      return Object.fromEntries(sheets.map(({sheet, data}) => [sheet, data]));
    },
    exportCsv: async (itemType: ItemType) =>
      readFile(await exportCsv(services, localization, report, itemType)),
  };
}

export async function loadExporters(
  {services, repository, event}: TestRepository & {event: {id: string}},
  languageTag?: string,
) {
  return createExporters(
    services,
    await repository.getEventReport(event.id),
    languageTag,
  );
}

export const ALL_CLEAR = 'Nothing is recorded as still on the beach.';

/** Rows for `describe.each`: a report's name, and a function that returns its text. */
export const REPORT_READERS: [
  string,
  (cleanup: Parameters<typeof loadExporters>[0]) => Promise<string>,
][] = [
  ['text report', async cleanup => (await loadExporters(cleanup)).exportText()],
  [
    'PDF report',
    async cleanup =>
      extractText(await (await loadExporters(cleanup)).exportPdf()),
  ],
];

/**
 * Collected: 12.3 kg in 4 bags with 1,265 pieces, of which 7.5 kg is handed
 * over and one bag is unweighed. Left: 18.0 kg. Open issues: 3.
 */
export async function createRecordedCleanup() {
  const context = await createTestRepository();
  const {addSection, addBag, addHazard} = context;
  const event = await context.addActiveEvent({place: 'Gull Bay'});
  const cove = await addSection(event.id, {
    startCondition: 'Storm debris',
    pollutionLevel: 4,
    accessNotes: 'Steps behind the car park',
  });
  const pier = await addSection(event.id, {
    name: 'Pier',
    accessNotes: 'Ramp by the kiosk',
  });
  const firstBag = await addBag(cove, {
    weight: buildKilograms(3.5),
    pieceCount: 1200,
  });
  const secondBag = await addBag(cove, {
    weight: buildKilograms(4),
    pieceCount: 60,
  });
  await addBag(pier, {
    wasteType: 'metal',
    weight: buildKilograms(4.8),
    pieceCount: 5,
  });
  await addBag(pier, {weight: null, pieceCount: null});
  const leftBag = await addBag(pier, {
    wasteType: 'rubber',
    weight: buildKilograms(18),
    pieceCount: 1,
  });
  const glass = await addHazard(pier, {category: 'glass', count: 14});
  await addHazard(cove, {category: 'sharps', count: 2, secured: false});
  context.services.clock.setTimestamp('2026-04-18T09:30:00.000+02:00');
  await context.addHandover(event.id, {
    recipientRole: 'Waste services',
    handedAt: '2026-04-18T17:21:00.000+10:00',
    bagIds: [firstBag.id, secondBag.id],
    hazardIds: [glass.id],
  });
  await context.markLeft(event.id, {bagIds: [leftBag.id]});
  await context.addInspection(cove.id, {spots: [buildSpot()]});
  return {...context, event, cove, pier, leftBag};
}

/** Inserts an event of one section with `bagCount` filled bags of 3.5 kg. */
export async function createLargeCleanup(
  bagCount: number,
  getOverrides = (_index: number): Partial<Bag> => ({}),
  eventOverrides: Partial<EventInput> = {},
) {
  const context = await createTestRepository();
  const template = await context.addActiveEvent(eventOverrides);
  await context.addSection(template.id);
  const records = await context.repository.getEventRecords(template.id);
  const event = {...records.event, id: createId()};
  const section = {...records.sections[0], id: createId(), eventId: event.id};
  const bags = Array.from({length: bagCount}, (_, index): Bag => ({
    ...buildBag(section, {label: `B-${index + 1}`}),
    isWeightEstimated: false,
    isPieceCountEstimated: false,
    status: 'filled',
    handoverId: null,
    undoneHandoverId: null,
    leftReason: null,
    resolvedAt: null,
    resolutionNote: null,
    createdAt: event.createdAt,
    ...getOverrides(index),
  }));
  await context.repository.deleteEvent(template.id);
  await context.repository.insertEventRecords([
    {...records, event, sections: [section], bags},
  ]);
  return {...context, event, section, bags};
}
