import type {BagAmount} from '../../../models/summary';
import type {Localization} from '../../../translation';
import type {Entry, Field} from '../entries';
import {html, type Content, type Markup} from './markup';

interface KeyFigure {
  value: string;
  unit: string;
  isWarning?: boolean;
}

/**
 * Renders `blocks`, none of which is split across pages. `heading` shares the
 * first one, because WebKit ignores `page-break-after: avoid`.
 */
export function renderBlocks(heading: Content, blocks: Content[]): Markup {
  const [firstBlock, ...otherBlocks] = blocks;
  return html`${[[heading, firstBlock], ...otherBlocks].map(
    block => html`<div class="unbreakable">${block}</div>`,
  )}`;
}

/** Shows `emptyText` when there are no `blocks`. */
export function renderChapter(
  title: string,
  blocks: Content[],
  emptyText?: string,
): Content {
  const heading = html`<h2>${title}</h2>`;
  if (blocks.length > 0) {
    return renderBlocks(heading, blocks);
  }
  return (
    emptyText &&
    renderBlocks(heading, [html`<p class="secondary">${emptyText}</p>`])
  );
}

/** Lines break between items, so that `B-017` stays whole. */
function renderList(items: string[]): Markup[] {
  return items.map((item, index) => {
    const text = index < items.length - 1 ? `${item},` : item;
    return html`<span class="list-item">${text}</span> `;
  });
}

export function renderFields({t}: Localization, fields: Field[]): Markup[] {
  return fields
    .filter(field => field.value?.length)
    .map(({label, value}) => {
      const prefix = t('report.labelled', {label, value: ''});
      const content = Array.isArray(value) ? renderList(value) : value;
      return html`<p><span class="label">${prefix}</span>${content}</p>`;
    });
}

export function renderEntry(localization: Localization, entry: Entry): Markup {
  return html`<div class="entry">
    <p>
      <strong>${entry.title}</strong>
      ${entry.details && html`<span class="secondary">· ${entry.details}</span>`}
    </p>
    ${renderFields(localization, entry.fields)}
  </div>`;
}

export function renderPill(
  tone: 'neutral' | 'success' | 'warning',
  text: string,
): Markup {
  return html`<span class="pill ${tone}">${text}</span>`;
}

/** Shows weight, bags and pieces of `amount`, then `lastFigure`. */
export function renderKeyFigures(
  {t, formatInteger, formatWeightParts}: Localization,
  amount: BagAmount,
  lastFigure: KeyFigure,
): Markup {
  const figures: KeyFigure[] = [
    formatWeightParts(amount.weight),
    {
      value: formatInteger(amount.bagCount),
      unit: t('unit.bags', {count: amount.bagCount}),
    },
    {
      value: formatInteger(amount.pieceCount),
      unit: t('unit.pieces', {count: amount.pieceCount}),
    },
    lastFigure,
  ];
  return html`<div class="row columns key-figures">
    ${figures.map(
      ({value, unit, isWarning}) =>
        html`<div class="card ${isWarning && 'warning'}">
          <strong>${value}</strong> ${unit}
        </div>`,
    )}
  </div>`;
}
