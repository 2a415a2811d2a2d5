import type {Localization} from '../../../translation';
import {getListSeparator, type Entry, type Field} from '../entries';
import {html, type Content, type Markup} from './markup';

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
  const separator = getListSeparator(items);
  return items.map((item, index) => {
    const text = [item, index < items.length - 1 && separator];
    return html`<span class="list-item">${text}</span> `;
  });
}

export function renderFields({t}: Localization, fields: Field[]): Markup[] {
  return fields
    .filter(field => field.value?.length)
    .map(({label, value}) => {
      const prefix = html`<span class="label"
        >${t('report.labelled', {label, value: ''})}</span
      >`;
      const content = [
        prefix,
        Array.isArray(value) ? renderList(value) : value,
      ];
      return html`<p class="hanging">${content}</p>`;
    });
}

export function renderPill(
  tone: 'neutral' | 'success' | 'warning' | 'error',
  text: string,
): Markup {
  return html`<span class="pill ${tone}">${text}</span>`;
}

export function renderEntry(localization: Localization, entry: Entry): Markup {
  const {title, warning, details, fields} = entry;
  return html`<div class="entry">
    <p class="hanging">
      <strong>${title}</strong>
      ${warning && renderPill('error', warning)}
      ${details && html`<span class="secondary">· ${details}</span>`}
    </p>
    ${renderFields(localization, fields)}
  </div>`;
}

export function renderFootnote(text: string | null | false): Content {
  return text && html`<p class="footnote secondary">${text}</p>`;
}
