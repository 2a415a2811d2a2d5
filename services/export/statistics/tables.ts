import {convertAmount} from '../../../models/bagAmount';
import {
  countPlaces,
  type PeriodStatistics,
  type PlaceAmount,
  type PlaceHistory,
  type SectionVisit,
  type Statistics,
  type Visit,
} from '../../../models/statistics';
import type {Localization} from '../../../translation';
import {joinDetails} from '../../../translation/recordText';
import {
  describeMissingWeight,
  getPlaceName,
} from '../../../translation/statisticsText';
import {formatMarkedWeight} from '../../../translation/totalsText';
import {renderChapter, renderFootnote} from '../html/blocks';
import {html, type Content} from '../html/markup';
import {
  createAmountColumns,
  renderTables,
  type TableColumn,
} from '../html/table';

/** With rows of one line each, these limits keep a document within two pages. */
const MAX_PLACE_COUNT = 12;
const MAX_SECTION_COUNT = 12;
const MAX_VISIT_COUNT = 26;

function renderLine(text: string | null): Content {
  return html`<p class="single-line">${text}</p>`;
}

/** Says which of `total` rows are shown, when some are not. */
function renderLimitNote(
  {t}: Localization,
  key: 'heaviestPlaces' | 'latestCleanups' | 'firstSections',
  shown: number,
  total: number,
): Content {
  return renderFootnote(
    total > shown && t(`statistics.export.${key}`, {shown, total}),
  );
}

export function renderPlaceTable(
  localization: Localization,
  {places, visits, totals}: PeriodStatistics,
): Content {
  const {t, formatInteger} = localization;
  const {bags, weight, pieces} = createAmountColumns(
    localization,
    totals.collected,
  );
  const shownPlaces = [
    ...places
      .filter(({placeKey}) => placeKey !== null)
      .slice(0, MAX_PLACE_COUNT),
    ...places.filter(({placeKey}) => placeKey === null),
  ];
  const columns: TableColumn<PlaceAmount>[] = [
    {
      header: t('events.place'),
      total: t('report.total'),
      getCell: place => renderLine(getPlaceName(localization, place)),
    },
    {
      header: t('statistics.place.cleanups'),
      widthPercent: 13,
      isNumber: true,
      total: formatInteger(visits.length),
      getCell: place => formatInteger(place.eventCount),
    },
    bags,
    weight,
    pieces,
  ];
  return [
    renderChapter(t('statistics.by.place'), renderTables(columns, shownPlaces)),
    renderLimitNote(
      localization,
      'heaviestPlaces',
      countPlaces(shownPlaces),
      countPlaces(places),
    ),
  ];
}

/** Lists the latest visits, oldest first. */
export function renderVisitTable(
  localization: Localization,
  {visits, totals}: Statistics,
  {hasPlaceColumn}: {hasPlaceColumn: boolean},
): Content {
  const {t, formatDate} = localization;
  const {bags, weight, pieces} = createAmountColumns(
    localization,
    totals.collected,
  );
  const placeColumn: TableColumn<Visit> = {
    header: t('events.place'),
    getCell: visit => renderLine(visit.place),
  };
  const columns: TableColumn<Visit>[] = [
    {
      header: t('common.date'),
      widthPercent: 14,
      total: t('report.total'),
      getCell: visit => renderLine(formatDate(visit.date)),
    },
    {header: t('report.event'), getCell: visit => renderLine(visit.name)},
    ...(hasPlaceColumn ? [placeColumn] : []),
    bags,
    weight,
    pieces,
  ];
  const rows = visits
    .slice(0, MAX_VISIT_COUNT)
    .map(visit => convertAmount(visit, totals.collected.weight.unit))
    .reverse();
  return [
    renderChapter(t('statistics.place.cleanups'), renderTables(columns, rows)),
    renderLimitNote(localization, 'latestCleanups', rows.length, visits.length),
  ];
}

/** Compares the last two visits to each section. */
export function renderSectionTable(
  localization: Localization,
  {sections, totals}: PlaceHistory,
): Content {
  const {t, formatDate} = localization;
  const renderVisit = (visit: SectionVisit | undefined) =>
    visit &&
    renderLine(
      joinDetails(
        formatDate(visit.date),
        describeMissingWeight(localization, visit) ??
          formatMarkedWeight(
            localization,
            convertAmount(visit, totals.collected.weight.unit),
          ),
        visit.pollutionLevel && t(`pollutionLevel.${visit.pollutionLevel}`),
      ),
    );
  const columns: TableColumn<SectionVisit[]>[] = [
    {
      header: t('common.section'),
      getCell: ([latest]) => renderLine(latest!.name),
    },
    {
      header: t('statistics.export.previousVisit'),
      widthPercent: 36,
      getCell: ([, previous]) => renderVisit(previous),
    },
    {
      header: t('statistics.export.latestVisit'),
      widthPercent: 36,
      getCell: ([latest]) => renderVisit(latest),
    },
  ];
  const rows = sections.slice(0, MAX_SECTION_COUNT);
  return [
    renderChapter(t('statistics.export.sections'), renderTables(columns, rows)),
    renderLimitNote(
      localization,
      'firstSections',
      rows.length,
      sections.length,
    ),
  ];
}
