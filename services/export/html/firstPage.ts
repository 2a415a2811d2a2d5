import {listRatiosToHeaviest} from '../../../models/weight';
import {joinDetails} from '../../../translation/recordText';
import {listAccessFields} from '../entries';
import {describeRemainingWaste} from '../remainingWaste';
import type {ReportContext} from '../reportContext';
import {describeUnsecuredHazards} from '../unsecuredHazards';
import {
  formatHandoverSplit,
  listExclusions,
} from '../../../translation/totalsText';
import {
  renderBlocks,
  renderEntry,
  renderFields,
  renderKeyFigures,
  renderPill,
} from './blocks';
import {html, type Content, type Markup} from './markup';

function renderTotals(context: ReportContext): Markup {
  const {t, formatInteger} = context;
  const {event, totals, openIssueCount} = context.summary;
  const keyFigures = renderKeyFigures(context, totals.collected, {
    value: formatInteger(openIssueCount),
    unit: t('unit.openIssues', {count: openIssueCount}),
    isWarning: openIssueCount > 0,
  });
  const status = t('report.labelled', {
    label: t('common.status'),
    value: t(`eventStatus.${event.status}`),
  });
  const pills = listExclusions(context, totals).map(({tone, label}) =>
    renderPill(tone, label),
  );
  return html`${keyFigures}
    <div class="row spread split">
      <p class="secondary">
        ${joinDetails(status, formatHandoverSplit(context, totals))}
      </p>
      <p class="number">${pills}</p>
    </div>`;
}

function renderWasteTypeChart({
  t,
  formatWeight,
  summary,
}: ReportContext): Markup {
  const ratios = listRatiosToHeaviest(
    summary.wasteTypes.map(row => row.weight),
  );
  const rows = summary.wasteTypes.map(
    ({wasteType, weight, bagCount}, index) => {
      const widthPercent = Math.ceil(100 * (ratios[index] ?? 0));
      return html`<div class="row chart-row">
        <div class="chart-label">${t(`wasteType.${wasteType}`)}</div>
        <div class="fill">
          <div class="bar" style="width: ${widthPercent}%"></div>
        </div>
        <div class="chart-value">${formatWeight(weight)}</div>
        <div class="chart-detail secondary">
          ${t('count.bags', {count: bagCount})}
        </div>
      </div>`;
    },
  );
  return html`<h2>${t('report.byWasteType')}</h2>
    <div class="card">${rows.length > 0 ? rows : t('report.noBags')}</div>`;
}

function renderHazardCategories(context: ReportContext): Markup {
  const {t, formatInteger, summary} = context;
  const heading = html`<h2>${t('hazards.listTitle')}</h2>`;
  if (summary.hazardCategories.length === 0) {
    return html`${heading}
      <div class="card">${t('report.noHazards')}</div>`;
  }
  const unsecuredText = describeUnsecuredHazards(context, count =>
    t('report.unsecuredCount', {count}),
  );
  return html`${heading}
    <div class="card warning">
      ${summary.hazardCategories.map(
        ({category, count}) =>
          html`<p class="row spread category">
            <span>${t(`hazardCategory.${category}`)}</span>
            <strong>${formatInteger(count)}</strong>
          </p>`,
      )}
      ${unsecuredText && html`<p class="footnote"><b>${unsecuredText}</b></p>`}
      <p class="footnote">${t('report.hazardsNotCounted')}</p>
    </div>`;
}

/** The counts come first, so page one has them when the list runs past it. */
function renderRemainingWaste(context: ReportContext): Content {
  const {t, formatInteger} = context;
  const {heading, sections, incompleteSections} =
    describeRemainingWaste(context);
  const sectionCounts = sections.map(
    ({section, issueCount}) => `${section.name} (${formatInteger(issueCount)})`,
  );
  return [
    html`<div class="unbreakable">
      <h2>${heading}</h2>
      ${sections.length === 0 && html`<p>${t('report.nothingOnBeach')}</p>`}
      ${renderFields(context, [{label: t('report.bySection'), value: sectionCounts}, incompleteSections])}
    </div>`,
    sections.map(({section, entries}) => {
      const sectionHeading = html`<div class="site">
        <h3>${section.name}</h3>
        ${renderFields(context, listAccessFields(context, section))}
      </div>`;
      const blocks = entries.map(entry => renderEntry(context, entry));
      return html`<div class="site-entries">
        ${renderBlocks(sectionHeading, blocks)}
      </div>`;
    }),
  ];
}

export function renderFirstPage(context: ReportContext): Content {
  return [
    renderTotals(context),
    html`<div class="row columns">
      <div class="panel fill">${renderWasteTypeChart(context)}</div>
      <div class="panel sidebar">${renderHazardCategories(context)}</div>
    </div>`,
    renderRemainingWaste(context),
  ];
}
