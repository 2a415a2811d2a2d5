import type {BagRow} from '../../../models/bag';
import {sumHazardCounts, type HazardRow} from '../../../models/hazard';
import {isCollected} from '../../../models/itemStatus';
import type {StatisticsRecords, Visit} from '../../../models/statistics';
import {WEIGHT_UNITS} from '../../../models/weight';
import type {Localization} from '../../../translation';
import type {Services} from '../../types';
import type {Column} from '../columns';
import type {ExportFile} from '../exportFile';
import {groupBy} from '../../groupBy';
import {listBagColumns, listHazardColumns} from '../itemColumns';
import {listAmountColumns, listSummaryBlocks} from '../workbook/amountBlocks';
import {
  createBlockSheet,
  createTableSheet,
  type Sheet,
} from '../workbook/sheets';
import {writeWorkbook} from '../workbook/writeWorkbook';
import {describeSubject, type DocumentSubject} from './subject';

function listVisitColumns({t}: Localization): Column<{visit: Visit}>[] {
  return [
    [t('common.date'), ({visit}) => ({date: visit.date})],
    [t('report.event'), ({visit}) => visit.name],
    [t('events.place'), ({visit}) => visit.place],
  ];
}

function createSummarySheet(
  localization: Localization,
  {statistics, reporter}: StatisticsRecords,
  subject: DocumentSubject,
): Sheet {
  const {t} = localization;
  const facts = {
    header: [t('statistics.export.title'), subject.createdOn],
    rows: [
      [
        t('period' in statistics ? 'statistics.period' : 'events.place'),
        subject.name,
      ],
      [t('statistics.place.cleanups'), statistics.visits.length],
      [t('report.reportedBy'), reporter.reporterName],
      [t('report.contact'), reporter.reporterContact],
    ],
  };
  return createBlockSheet(
    t('events.tab.Summary'),
    listSummaryBlocks(localization, facts, statistics),
  );
}

/** Rows are oldest first. Each weight stays in the unit of its own event. */
function createRecordSheets(
  localization: Localization,
  records: StatisticsRecords,
): Sheet[] {
  const {t} = localization;
  const visits = [...records.statistics.visits].reverse();
  const units = WEIGHT_UNITS.filter(unit =>
    visits.some(visit => visit.weight.unit === unit),
  );
  const eventBags = groupBy(records.bags, bag => bag.eventId);
  const eventHazards = groupBy(records.hazards, hazard => hazard.eventId);
  const handovers = new Map(records.handovers.map(row => [row.id, row]));
  const visitColumns = listVisitColumns(localization);

  function listRows<Item extends BagRow | HazardRow>(
    eventItems: Map<string, Item[]>,
  ) {
    return visits.flatMap(visit =>
      (eventItems.get(visit.id) ?? []).map(item => ({
        ...item,
        visit,
        handover: handovers.get(item.handoverId ?? '') ?? null,
      })),
    );
  }

  const [bagRows, hazardRows] = [listRows(eventBags), listRows(eventHazards)];
  return [
    createTableSheet<Visit & {visit: Visit}>(
      t('statistics.place.cleanups'),
      [
        ...visitColumns,
        [t('common.status'), ({status}) => t(`eventStatus.${status}`)],
        ...listAmountColumns(localization, ...units),
        [
          t('report.column.leftBags'),
          ({id}) =>
            (eventBags.get(id) ?? []).filter(bag => !isCollected(bag)).length,
        ],
        [
          t('hazards.listTitle'),
          ({id}) => sumHazardCounts(eventHazards.get(id) ?? []),
        ],
      ],
      visits.map(visit => ({...visit, visit})),
    ),
    createTableSheet<(typeof bagRows)[number]>(
      t('report.bags'),
      [...visitColumns, ...listBagColumns(localization, units)],
      bagRows,
    ),
    createTableSheet<(typeof hazardRows)[number]>(
      t('hazards.listTitle'),
      [...visitColumns, ...listHazardColumns(localization)],
      hazardRows,
    ),
  ];
}

export function exportStatisticsWorkbook(
  services: Pick<Services, 'files' | 'clock'>,
  localization: Localization,
  records: StatisticsRecords,
): Promise<ExportFile> {
  const subject = describeSubject(services, localization, records);
  return writeWorkbook(services.files, subject.documentName, [
    createSummarySheet(localization, records, subject),
    ...createRecordSheets(localization, records),
  ]);
}
