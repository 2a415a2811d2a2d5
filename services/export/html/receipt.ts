import type {WasteType} from '../../../models/bag';
import {sumBags, type BagAmount} from '../../../models/bagAmount';
import type {HandoverRow} from '../../../models/handover';
import {sumHazardCounts, type HazardItem} from '../../../models/hazard';
import {compareWeights} from '../../../models/weight';
import {joinDetails} from '../../../translation/recordText';
import {hasEstimates} from '../../../translation/totalsText';
import {describeHazard} from '../entries';
import {groupBy} from '../../groupBy';
import {listLabelRanges} from '../labelRanges';
import {getReceiptNumber} from '../receiptNumber';
import type {ReportContext} from '../reportContext';
import {renderBagTables} from './bagTable';
import {
  renderChapter,
  renderEntry,
  renderFields,
  renderFootnote,
} from './blocks';
import {createEventHeader, renderDisclaimer, renderDocument} from './document';
import {
  createHazardFigure,
  listAmountFigures,
  renderKeyFigures,
} from './figures';
import {html, type Content, type Markup} from './markup';
import {createAmountColumns, renderTables} from './table';

function renderUnsecuredWarning(
  {t, listHazards}: ReportContext,
  handover: HandoverRow,
): Content {
  const count = sumHazardCounts(
    listHazards(handover.id).filter(hazard => !hazard.secured),
  );
  return (
    count > 0 &&
    html`<p class="alert">${t('report.unsecuredHazardCount', {count})}</p>`
  );
}

/** The warning states how `hazard` was received, so a later resolution keeps it. */
function renderHazard(context: ReportContext, hazard: HazardItem): Markup {
  return renderEntry(context, {
    ...describeHazard(context, hazard),
    warning: hazard.secured ? undefined : context.t('common.notSecured'),
  });
}

function renderSubtotals(
  context: ReportContext,
  handover: HandoverRow,
): Markup[] {
  const {t, listBags} = context;
  const rows = [...groupBy(listBags(handover.id), bag => bag.wasteType)]
    .map(([wasteType, group]) => ({
      wasteType,
      ...sumBags(group, handover.weight.unit),
    }))
    .sort((a, b) => compareWeights(b.weight, a.weight));
  const {bags, weight, pieces} = createAmountColumns(context, handover);
  return renderTables<BagAmount & {wasteType: WasteType}>(
    [
      {
        header: t('bags.wasteType'),
        total: t('report.total'),
        getCell: row => t(`wasteType.${row.wasteType}`),
      },
      bags,
      weight,
      pieces,
    ],
    rows,
  );
}

/** One block of bounded height, so the signatures share a page with the totals. */
function renderTotalsAndSignatures(
  context: ReportContext,
  handover: HandoverRow,
): Content {
  const {t, formatDateTime, reporter} = context;
  const {hazardPieceCount} = handover;
  const parties = [
    [t('report.receipt.handedOverBy'), reporter.reporterName],
    [t('report.receipt.receivedBy'), handover.recipientName],
  ];
  return html`${renderSubtotals(context, handover)}
    ${hazardPieceCount > 0 && html`<p><b>${t('count.hazards', {count: hazardPieceCount})}</b></p>`}
    ${renderUnsecuredWarning(context, handover)}
    <h2>${t('report.receipt.signatures')}</h2>
    <p>
      ${t('report.receipt.statement')}
      <span class="secondary">${formatDateTime(handover.handedAt)}</span>
    </p>
    <div class="row columns split">
      ${parties.map(
        ([role, name]) =>
          html`<div class="card fill">
            <strong>${role}</strong> <span class="secondary">${name}</span>
            <p class="signature-line secondary">${t('common.name')}</p>
            <p class="signature-line secondary">
              ${t('report.receipt.signature')}
            </p>
          </div>`,
      )}
    </div>
    ${renderDisclaimer(context)}`;
}

export function renderReceipt(
  context: ReportContext,
  handover: HandoverRow,
): string {
  const {t, formatDateTime} = context;
  const bags = context.listBags(handover.id);
  const title = joinDetails(
    t('report.receipt.title'),
    t('report.receipt.number', {number: getReceiptNumber(handover)}),
  );
  return renderDocument(context, createEventHeader(context, title), [
    html`<h2>
      ${t('handover.handedOverTo', {name: handover.recipientName})}
    </h2>`,
    renderFields(context, [
      {label: t('report.column.role'), value: handover.recipientRole},
      {
        label: t('report.column.handedAt'),
        value: formatDateTime(handover.handedAt),
      },
    ]),
    renderUnsecuredWarning(context, handover),
    renderKeyFigures([
      ...(bags.length > 0 ? listAmountFigures(context, handover) : []),
      createHazardFigure(context, handover.hazardPieceCount),
    ]),
    renderFootnote(hasEstimates(handover) && t('report.estimateLegend')),
    html`<div class="split">
      ${renderFields(context, [
        {
          label: t('report.bags'),
          value: listLabelRanges(bags.map(bag => bag.label)),
        },
        {label: t('common.notes'), value: handover.notes},
      ])}
    </div>`,
    renderChapter(
      t('hazards.listTitle'),
      context
        .listHazards(handover.id)
        .map(hazard => renderHazard(context, hazard)),
    ),
    renderChapter(
      t('report.bags'),
      renderBagTables(context, bags, {total: handover, hasStatusColumn: false}),
    ),
    renderChapter(t('report.totals'), [
      renderTotalsAndSignatures(context, handover),
    ]),
  ]);
}
