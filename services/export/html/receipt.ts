import type {HandoverRow} from '../../../models/handover';
import {joinDetails} from '../../../translation/recordText';
import {describeHandover, describeHazard} from '../entries';
import type {ReportContext} from '../reportContext';
import {renderBagTables} from './bagTable';
import {
  renderChapter,
  renderEntry,
  renderFields,
  renderKeyFigures,
} from './blocks';
import {renderDisclaimer, renderDocument} from './document';
import {html, type Markup} from './markup';

/** Repeats the totals, because the signatures can be on a page of their own. */
function renderSignatures(
  context: ReportContext,
  handover: HandoverRow,
): Markup {
  const {t, summary} = context;
  const {title, details} = describeHandover(context, handover);
  const {hazardPieceCount} = handover;
  const hazardTotal =
    hazardPieceCount > 0 && t('count.hazards', {count: hazardPieceCount});
  const parties = [
    t('report.receipt.handedOverBy'),
    t('report.receipt.receivedBy'),
  ];
  return html`<p>${t('report.receipt.statement')}</p>
    <p class="secondary">
      ${joinDetails(summary.event.name, title, details, hazardTotal)}
    </p>
    <div class="row columns split">
      ${parties.map(
        party =>
          html`<div class="card fill">
            <strong>${party}</strong>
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
  const {t, formatDateTime, formatInteger} = context;
  const {hazardPieceCount} = handover;
  return renderDocument(context, t('report.receipt.title'), [
    html`<h2>
      ${t('handover.handedOverTo', {name: handover.recipientName})}
    </h2>`,
    renderFields(context, [
      {label: t('report.column.role'), value: handover.recipientRole},
      {
        label: t('report.column.handedAt'),
        value: formatDateTime(handover.handedAt),
      },
      {label: t('common.notes'), value: handover.notes},
    ]),
    renderKeyFigures(context, handover, {
      value: formatInteger(hazardPieceCount),
      unit: t('unit.hazards', {count: hazardPieceCount}),
      isWarning: hazardPieceCount > 0,
    }),
    renderChapter(
      t('hazards.listTitle'),
      context
        .listHazards(handover.id)
        .map(hazard => renderEntry(context, describeHazard(context, hazard))),
    ),
    renderChapter(
      t('report.bags'),
      renderBagTables(context, context.listBags(handover.id), {
        total: handover,
        hasStatusColumn: false,
      }),
    ),
    renderChapter(t('report.receipt.signatures'), [
      renderSignatures(context, handover),
    ]),
  ]);
}
