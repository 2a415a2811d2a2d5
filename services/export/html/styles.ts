import {COLORS} from '../../../stylesheets/colors';
import type {Markup} from './markup';

const colors = COLORS.light;

/**
 * Limited to what iOS WebKit and old Android WebViews both paginate: page
 * breaks are controlled on blocks only, never inside a flex box or a table.
 * The printer sets the page's size and margin.
 */
const RULES = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body {
  margin: 0;
  color: ${colors.text};
  font: 11px/1.36 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
h1, h2, h3, p { margin: 0; }
h1 { font-size: 23px; line-height: 1.2; }
h2 { padding: 14px 0 5px; font-size: 14px; color: ${colors.primary}; }
h3 { font-size: 13px; }
.unbreakable { page-break-inside: avoid; }
.row { display: flex; }
.row > * { min-width: 0; }
.spread { justify-content: space-between; align-items: center; }
.fill { flex: 1; }
.sidebar { width: 30%; }
.panel { display: flex; flex-direction: column; }
.panel .card { flex: 1 1 auto; }
.columns > * + * { margin-left: 10px; }
.secondary { color: ${colors.secondaryText}; }
.label { color: ${colors.primary}; font-weight: 600; }
.hanging { padding-left: 14px; text-indent: -14px; }
.hanging > * { text-indent: 0; }
.list-item { display: inline-block; max-width: 100%; vertical-align: top; }
.footnote { padding-top: 3px; font-size: 10px; }

.masthead { padding: 12px 18px 14px; border-radius: 14px; background: ${colors.primary}; color: ${colors.onPrimary}; font-size: 12px; }
.masthead-body { padding-top: 8px; align-items: flex-end; }
.wordmark { font-size: 15px; font-weight: 700; }
.wordmark svg { margin-right: 6px; vertical-align: -4px; }
.reporter { max-width: 42%; font-size: 11px; }
.reporter .label { color: ${colors.onBarSecondary}; font-weight: 400; }

.card { padding: 8px 12px; border-radius: 10px; background: ${colors.background}; }
.card.warning { background: ${colors.warningContainer}; color: ${colors.warning}; }
.key-figures { margin-top: 10px; }
.key-figures strong { display: block; font-size: 22px; line-height: 1.15; white-space: nowrap; }
.key-figures .card { flex: 1; min-width: auto; }
.note { font-size: 9.5px; line-height: 1.25; }
.category strong { font-size: 15px; }
.pill { display: inline-block; flex: none; padding: 1px 8px; border-radius: 9px; font-size: 10px; font-weight: 600; }
.pill.neutral { background: ${colors.neutralContainer}; color: ${colors.secondaryText}; }
.pill.success { background: ${colors.successContainer}; color: ${colors.success}; }
.pill.warning { background: ${colors.warningContainer}; color: ${colors.warning}; }
.pill.error { background: ${colors.error}; color: ${colors.onError}; }
.alert { margin-top: 8px; padding: 7px 12px; border: 2px solid ${colors.error}; border-radius: 10px; background: ${colors.errorContainer}; color: ${colors.error}; font-size: 14px; font-weight: 700; }
.split { padding-top: 8px; }
.chart-row { padding: 1px 0; align-items: center; }
.chart-label { width: 24%; padding-right: 8px; }
.chart-value { width: 78px; text-align: right; font-weight: 700; white-space: nowrap; }
.chart-detail { width: 134px; padding-left: 12px; }
.bar { height: 8px; border-radius: 4px; background: ${colors.chart}; }
.column-chart { font-size: 9px; text-align: center; white-space: nowrap; }
.column-area { display: flex; flex-direction: column; justify-content: flex-end; height: 106px; margin-bottom: 2px; border-bottom: 1px solid ${colors.divider}; }
.column { width: 70%; max-width: 56px; margin: 1px auto 0; border-radius: 3px 3px 0 0; background: ${colors.chart}; }
.column.highlighted { background: ${colors.primary}; }

.remaining-counts { color: ${colors.warning}; font-size: 12px; font-weight: 700; }
.entry { padding: 4px 0; border-top: 1px solid ${colors.divider}; }
h2 + .entry, .site + .entry { border-top: 0; }
.site { margin-top: 5px; padding: 5px 10px; border-radius: 8px; background: ${colors.primaryContainer}; }
.site-entries .entry { margin: 0 10px; }
.section-start { padding: 12px 0 3px; }
h2 + .section-start { padding-top: 0; }
.section-title { margin-bottom: 3px; padding-bottom: 3px; border-bottom: 2px solid ${colors.primary}; }
.section-start::after { content: ''; display: block; clear: both; }
.section-start .entry { border-top: 0; }
.photos { margin-right: -8px; font-size: 0; }
.photo-group { display: inline-block; padding: 4px 8px 0 0; vertical-align: top; white-space: nowrap; }
.photo { display: inline-block; min-width: 90px; vertical-align: top; white-space: normal; }
.photo + .photo { margin-left: 4px; }
.photo img { display: block; max-width: 160px; max-height: 120px; margin-bottom: 2px; border-radius: 6px; }
.photo .card { width: 120px; margin-bottom: 2px; font-size: 10px; }
.lead-photos { float: right; margin-left: 14px; font-size: 0; }
.lead-photos .photo-group { padding: 2px 0 0; }
.lead-photos img { max-width: 216px; max-height: 180px; }
.lead-photos img + .caption { font-weight: 700; }
.caption { width: 0; min-width: 100%; font-size: 8.5px; line-height: 1.25; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 10px; line-height: 12px; }
th, td { padding: 1.5px 6px; text-align: left; vertical-align: top; }
th { background: ${colors.primaryContainer}; color: ${colors.primary}; }
td { border-bottom: 1px solid ${colors.divider}; }
.annotated td { border-bottom: 0; }
.row-note { padding: 0 6px 2px 20px; font-style: italic; }
.single-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.number { text-align: right; }
.number + :not(.number) { padding-left: 16px; }
.total td { border-top: 2px solid ${colors.primary}; border-bottom: 0; font-weight: 700; }
table + p { padding-top: 8px; }

.signature-line { margin-top: 30px; padding-top: 3px; border-top: 1px solid ${colors.text}; font-size: 10px; }
.disclaimer { padding-top: 6px; font-size: 10px; }
`;

/** Escapes all but letters, digits and spaces, so `text` cannot end the string. */
function toCssString(text: string): string {
  const escapedText = text.replace(
    /[^0-9A-Za-z \u00a0-\uffff]/g,
    character => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `'${escapedText}'`;
}

export function createStyles(pageLabel: string): Markup {
  const marginBox = `font: 9px sans-serif; color: ${colors.secondaryText};`;
  return {
    source: `
@page {
  @bottom-left { content: ${toCssString(pageLabel)}; ${marginBox} }
  @bottom-right { content: counter(page) ' / ' counter(pages); white-space: nowrap; ${marginBox} }
}${RULES}`,
  };
}
