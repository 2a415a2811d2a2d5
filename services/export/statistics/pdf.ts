import {sumHazardCounts} from '../../../models/hazard';
import type {
  PeriodStatistics,
  PlaceHistory,
  Statistics,
  StatisticsReport,
} from '../../../models/statistics';
import type {Localization} from '../../../translation';
import {
  listBucketColumns,
  listVisitColumns,
  type ChartColumn,
} from '../../../translation/chartColumns';
import {formatPeriod} from '../../../translation/periodText';
import {joinDetails} from '../../../translation/recordText';
import {
  describePreviousWeight,
  listCountFigures,
} from '../../../translation/statisticsText';
import {
  describeLeftHazards,
  formatPieceCount,
} from '../../../translation/totalsText';
import type {Services} from '../../types';
import {createExportFile, type ExportFile} from '../exportFile';
import {renderChapter, renderFootnote} from '../html/blocks';
import {renderDisclaimer, renderDocument} from '../html/document';
import {
  createHazardFigure,
  listAmountFigures,
  renderBreakdowns,
  renderKeyFigures,
  renderTotalsNotes,
} from '../html/figures';
import {html, type Content} from '../html/markup';
import {writePdf, type PrintServices} from '../writePdf';
import {renderColumnChart} from './columnChart';
import {describeSubject} from './subject';
import {renderPlaceTable, renderSectionTable, renderVisitTable} from './tables';

/** With more columns, their dates overlap. */
const MAX_VISIT_COLUMN_COUNT = 14;

function renderTotals(
  localization: Localization,
  statistics: Statistics,
  note: string | null,
): Content {
  const {totals, hazardCategories} = statistics;
  return [
    renderKeyFigures([
      listCountFigures(localization, statistics).cleanups,
      ...listAmountFigures(localization, totals.collected),
      createHazardFigure(localization, sumHazardCounts(hazardCategories)),
    ]),
    renderTotalsNotes(localization, totals, note),
  ];
}

/** A single column compares nothing, so it gets no chart. */
function renderChart(
  title: string,
  unit: string,
  columns: ChartColumn[],
): Content {
  return (
    columns.length > 1 &&
    renderChapter(`${title} (${unit})`, [renderColumnChart(columns)])
  );
}

/** `2025: 1,102.0 kg · 9 cleanups · 240 bags · 9,800 pieces · 80 dangerous items` */
function describePrevious(
  localization: Localization,
  previous: NonNullable<PeriodStatistics['previous']>,
): string {
  const {t} = localization;
  const {visits, totals, hazardCategories} = previous;
  const counts = [
    t('count.cleanups', {count: visits.length}),
    t('count.bags', {count: totals.collected.bagCount}),
    formatPieceCount(localization, totals.collected),
    t('count.hazards', {count: sumHazardCounts(hazardCategories)}),
  ];
  return joinDetails(
    describePreviousWeight(localization, previous),
    ...(visits.length > 0 ? counts : []),
  );
}

function renderPeriod(
  localization: Localization,
  statistics: PeriodStatistics,
): Content {
  const {t} = localization;
  const {previous, bucketSize, totals} = statistics;
  return [
    renderTotals(localization, statistics, null),
    previous &&
      renderChapter(t('statistics.export.previousPeriod'), [
        html`<p>${describePrevious(localization, previous)}</p>`,
      ]),
    renderChart(
      t(`statistics.by.${bucketSize}`),
      totals.collected.weight.unit,
      listBucketColumns(localization, statistics),
    ),
    renderBreakdowns(
      localization,
      statistics,
      describeLeftHazards(localization, statistics.hazardCategories),
    ),
    renderPlaceTable(localization, statistics),
    renderVisitTable(localization, statistics, {hasPlaceColumn: true}),
  ];
}

function renderPlace(
  localization: Localization,
  history: PlaceHistory,
): Content {
  const {t} = localization;
  const {visits, totals, openIssues} = history;
  const {unit} = totals.collected.weight;
  return [
    renderTotals(
      localization,
      history,
      openIssues.length > 0
        ? t('count.openIssues', {count: openIssues.length})
        : null,
    ),
    renderChart(
      visits.length > MAX_VISIT_COLUMN_COUNT
        ? t('statistics.place.lastVisits', {total: MAX_VISIT_COLUMN_COUNT})
        : t('statistics.by.visit'),
      unit,
      listVisitColumns(
        localization,
        visits.slice(0, MAX_VISIT_COLUMN_COUNT),
        unit,
      ),
    ),
    renderBreakdowns(
      localization,
      history,
      describeLeftHazards(localization, history.hazardCategories),
    ),
    renderSectionTable(localization, history),
    renderVisitTable(localization, history, {hasPlaceColumn: false}),
  ];
}

/** `12 Apr 2025 – 18 Apr 2026`, from the first visit to the last. */
function describeVisitDates(localization: Localization, {visits}: Statistics) {
  const [newest, oldest] = [visits[0], visits[visits.length - 1]];
  return (
    newest &&
    oldest &&
    formatPeriod(localization, {
      type: 'range',
      from: oldest.date,
      to: newest.date,
    })
  );
}

export function exportStatisticsPdf(
  services: PrintServices & Pick<Services, 'clock'>,
  localization: Localization,
  report: StatisticsReport,
): Promise<ExportFile> {
  const {t} = localization;
  const {statistics, reporter} = report;
  const subject = describeSubject(services, localization, report);
  const title = t('statistics.export.title');
  const {unit} = statistics.totals.collected.weight;
  const isPeriod = 'period' in statistics;
  const hasOwnDates = isPeriod && statistics.period.type !== 'all';
  const source = renderDocument(
    localization,
    {
      title,
      heading: subject.name,
      subheading: joinDetails(
        !hasOwnDates && describeVisitDates(localization, statistics),
        subject.createdOn,
      ),
      pageLabel: joinDetails(subject.name, title),
      reporter,
    },
    [
      isPeriod
        ? renderPeriod(localization, statistics)
        : renderPlace(localization, statistics),
      renderFootnote(
        `${t('report.leftNotCounted')} ${t('statistics.export.plannedNotCounted')}`,
      ),
      renderFootnote(
        statistics.visits.some(visit => visit.weight.unit !== unit) &&
          t('statistics.export.converted', {unit}),
      ),
      renderDisclaimer(localization),
    ],
  );
  return createExportFile(services.files, subject.documentName, 'pdf', path =>
    writePdf(services, source, path),
  );
}
