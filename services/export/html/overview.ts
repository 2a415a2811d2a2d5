import {sumHazardCounts} from '../../../models/hazard';
import type {SectionRow} from '../../../models/section';
import {joinDetails} from '../../../translation/recordText';
import {
  describeUninspectedSections,
  describeUnsecuredHazards,
  listRemainingCounts,
} from '../../../translation/remainingWasteText';
import {listAmountCaveats} from '../../../translation/totalsText';
import {describeSectionStatus} from '../entries';
import {
  getIncompleteSectionsField,
  getSectionCountsField,
  listEarlierEntries,
  listRemainingEntries,
  type SectionEntries,
} from '../remainingWaste';
import type {ReportContext} from '../reportContext';
import {shortenFields} from '../textLimit';
import {renderBlocks, renderChapter, renderEntry, renderFields} from './blocks';
import {
  createHazardFigure,
  listAmountFigures,
  renderBreakdowns,
  renderKeyFigures,
  renderTotalsNotes,
} from './figures';
import {html, type Content} from './markup';
import {createAmountColumns, renderTables} from './table';

function renderTotals(context: ReportContext): Content {
  const {t, formatInteger} = context;
  const {event, totals, openIssueCount} = context.summary;
  const status = t('report.labelled', {
    label: t('common.status'),
    value: t(`eventStatus.${event.status}`),
  });
  return [
    renderKeyFigures([
      ...listAmountFigures(context, totals.collected),
      createHazardFigure(
        context,
        sumHazardCounts(context.summary.hazardCategories),
      ),
      {
        value: formatInteger(openIssueCount),
        unit: t('unit.openIssues', {count: openIssueCount}),
        isWarning: openIssueCount > 0,
      },
    ]),
    renderTotalsNotes(context, totals, status),
  ];
}

function renderGroup(
  context: ReportContext,
  {name, fields, entries}: SectionEntries,
): Content {
  const heading = html`<div class="site">
    <h3>${name}</h3>
    ${renderFields(context, fields)}
  </div>`;
  const blocks = entries.map(entry => renderEntry(context, entry));
  return html`<div class="site-entries">${renderBlocks(heading, blocks)}</div>`;
}

/** The counts come first, so page one has them when the list runs past it. */
function renderRemainingWaste(context: ReportContext): Content {
  const {t, remaining} = context;
  const counts = listRemainingCounts(context, remaining).map(
    text =>
      html`<p class="${!remaining.isAllClear && 'remaining-counts'}">
        ${text}
      </p>`,
  );
  const uninspectedText = describeUninspectedSections(
    context,
    remaining.uninspectedSectionCount,
  );
  // Later chapters print the same fields in full.
  const groups = listRemainingEntries(context, fields =>
    shortenFields(context, fields),
  );
  return [
    renderChapter(t('report.stillOnBeach'), [
      [
        counts,
        renderFields(context, [getSectionCountsField(context)]),
        uninspectedText && html`<p class="secondary">${uninspectedText}</p>`,
      ],
    ]),
    groups.map(group => renderGroup(context, group)),
    renderFields(context, [getIncompleteSectionsField(context)]),
    listEarlierEntries(context).map(group => renderGroup(context, group)),
  ];
}

function renderSectionTable(context: ReportContext): Content {
  const {t, formatInteger, summary} = context;
  const {bags, weight, pieces} = createAmountColumns(
    context,
    summary.totals.collected,
  );
  const tables = renderTables<SectionRow>(
    [
      {
        header: t('common.section'),
        total: t('report.total'),
        getCell: section => section.name,
      },
      {
        header: t('common.status'),
        widthPercent: 28,
        getCell: section => describeSectionStatus(context, section),
      },
      bags,
      weight,
      pieces,
      {
        header: t('hazards.listTitle'),
        widthPercent: 18,
        isNumber: true,
        total: formatInteger(sumHazardCounts(summary.hazardCategories)),
        getCell: section =>
          formatInteger(context.countSectionHazards(section.id)),
      },
    ],
    summary.sections,
    section =>
      joinDetails(
        section.leftBagCount > 0 &&
          t('report.bagsLeft', {count: section.leftBagCount}),
        ...listAmountCaveats(context, section).map(caveat => caveat.label),
      ),
  );
  return renderChapter(t('report.bySection'), tables, t('report.noSections'));
}

/** What remains precedes every table, so that no table can push it off page one. */
export function renderOverview(context: ReportContext): Content {
  const {summary} = context;
  return [
    renderTotals(context),
    renderRemainingWaste(context),
    renderSectionTable(context),
    renderBreakdowns(
      context,
      summary,
      describeUnsecuredHazards(context, summary.openIssues),
    ),
  ];
}
