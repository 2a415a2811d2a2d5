import type {BagAmount} from '../../../models/bagAmount';
import type {BagTotals, EventSummary} from '../../../models/summary';
import {listRatiosToHeaviest} from '../../../models/weight';
import type {Localization} from '../../../translation';
import {joinDetails} from '../../../translation/recordText';
import {
  describeLeftAmount,
  describeNoCollectedBags,
  formatAmountWeight,
  formatBagCount,
  formatHandoverSplit,
  formatKilogramEquivalent,
  formatPieceValue,
  formatWeightValue,
  hasEstimates,
  listAmountCaveats,
  type Caveat,
} from '../../../translation/totalsText';
import {renderFootnote, renderPill} from './blocks';
import {html, type Markup} from './markup';

interface KeyFigure {
  value: string;
  unit: string;
  /** What the reader must know about `value`. */
  notes?: (string | null)[];
  isWarning?: boolean;
}

/** Weight, bags and pieces, each with the caveats that apply to it. */
export function listAmountFigures(
  localization: Localization,
  amount: BagAmount,
): KeyFigure[] {
  const {t, formatInteger} = localization;
  const listNotes = (...kinds: Caveat['kind'][]) =>
    listAmountCaveats(localization, amount)
      .filter(caveat => kinds.includes(caveat.kind))
      .map(caveat => caveat.label);
  return [
    {
      value: formatWeightValue(localization, amount),
      unit: amount.weight.unit,
      notes: [
        formatKilogramEquivalent(localization, amount),
        ...listNotes('unweighed', 'weightEstimates'),
      ],
    },
    {
      value: formatInteger(amount.bagCount),
      unit: t('unit.bags', {count: amount.bagCount}),
    },
    {
      value: formatPieceValue(localization, amount),
      unit: t('unit.pieces', {count: amount.pieceCount}),
      notes: listNotes('uncounted', 'pieceEstimates'),
    },
  ];
}

export function createHazardFigure(
  {t, formatInteger}: Localization,
  count: number,
): KeyFigure {
  return {
    value: formatInteger(count),
    unit: t('unit.hazards', {count}),
    isWarning: count > 0,
  };
}

export function renderKeyFigures(figures: KeyFigure[]): Markup {
  return html`<div class="row columns key-figures">
    ${figures.map(
      ({value, unit, notes = [], isWarning}) =>
        html`<div class="card ${isWarning && 'warning'}">
          <strong>${value}</strong> ${unit}
          ${notes.map(note => note && html`<p class="note secondary">${note}</p>`)}
        </div>`,
    )}
  </div>`;
}

/** Follows the key figures: `note`, the handover split and what was left. */
export function renderTotalsNotes(
  localization: Localization,
  totals: BagTotals,
  note: string | null,
): Markup {
  const {t} = localization;
  const {collected, left} = totals;
  const legends = [
    hasEstimates(collected, left) && t('report.estimateLegend'),
    collected.unweighedCount + collected.uncountedCount > 0 &&
      t('report.incompleteLegend'),
  ];
  return html`<div class="row spread split">
      <p class="secondary">
        ${joinDetails(note, collected.bagCount > 0 && formatHandoverSplit(localization, totals))}
      </p>
      ${left.bagCount > 0 && renderPill('warning', describeLeftAmount(localization, left))}
    </div>
    ${renderFootnote(legends.filter(Boolean).join(' '))}`;
}

/** One bar per row, in proportion to its weight. */
function renderWeightChart(
  localization: Localization,
  rows: (BagAmount & {name: string})[],
): Markup[] {
  const ratios = listRatiosToHeaviest(rows.map(row => row.weight));
  return rows.map(
    (row, index) =>
      html`<div class="row chart-row">
        <div class="chart-label">${row.name}</div>
        <div class="fill">
          <div
            class="bar"
            style="width: ${Math.ceil(100 * (ratios[index] ?? 0))}%"></div>
        </div>
        <div class="chart-value">${formatAmountWeight(localization, row)}</div>
        <div class="chart-detail secondary">
          ${formatBagCount(localization, row)}
        </div>
      </div>`,
  );
}

/** `warning` is shown under the categories. */
function renderHazardCategories(
  {t, formatInteger}: Localization,
  categories: EventSummary['hazardCategories'],
  warning: string | null,
): Markup {
  if (categories.length === 0) {
    return html`<div class="card">${t('report.noHazards')}</div>`;
  }
  return html`<div class="card warning">
    ${categories.map(
      ({category, count}) =>
        html`<p class="row spread category">
          <span>${t(`hazardCategory.${category}`)}</span>
          <strong>${formatInteger(count)}</strong>
        </p>`,
    )}
    ${warning && html`<p class="footnote"><b>${warning}</b></p>`}
    <p class="footnote">${t('report.hazardsNotCounted')}</p>
  </div>`;
}

/** The chart by waste type, beside the dangerous items by category. */
export function renderBreakdowns(
  localization: Localization,
  summary: {totals: BagTotals} & Pick<
    EventSummary,
    'wasteTypes' | 'hazardCategories'
  >,
  hazardWarning: string | null,
): Markup {
  const {t} = localization;
  const {wasteTypes, hazardCategories, totals} = summary;
  const chart = renderWeightChart(
    localization,
    wasteTypes.map(row => ({...row, name: t(`wasteType.${row.wasteType}`)})),
  );
  return html`<div class="unbreakable">
    <div class="row columns">
      <div class="panel fill">
        <h2>${t('report.byWasteType')}</h2>
        <div class="card">
          ${chart.length > 0 ? chart : describeNoCollectedBags(localization, totals.left.bagCount)}
        </div>
      </div>
      <div class="panel sidebar">
        <h2>${t('hazards.listTitle')}</h2>
        ${renderHazardCategories(localization, hazardCategories, hazardWarning)}
      </div>
    </div>
  </div>`;
}
