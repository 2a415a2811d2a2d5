import {COLORS} from '../../../stylesheets/colors';
import type {Markup} from './markup';

const colors = COLORS.light;

/**
 * Limited to what iOS WebKit and old Android WebViews both paginate: page
 * breaks are controlled on blocks only, never inside a flex box or a table.
 * Engines without page margin boxes print no footer. The printer sets the
 * page's size and margin.
 */
export const STYLES: Markup = {
  source: `
@page {
  @bottom-left { content: 'Strandline'; font: bold 9px sans-serif; color: ${colors.primary}; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px sans-serif; color: ${colors.secondaryText}; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body {
  margin: 0;
  color: ${colors.text};
  font: 12px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
h1, h2, h3, p { margin: 0; }
h1 { font-size: 26px; line-height: 1.2; }
h2 { padding: 18px 0 7px; font-size: 15px; color: ${colors.primary}; }
h3 { font-size: 14px; }
.unbreakable { page-break-inside: avoid; }
.new-page { page-break-before: always; }
.new-page h2 { padding-top: 0; }
.row { display: flex; }
.row > * { min-width: 0; }
.spread { justify-content: space-between; align-items: center; }
.fill { flex: 1; }
.sidebar { width: 32%; }
.panel { display: flex; flex-direction: column; }
.panel .card { flex: 1 1 auto; }
.columns > * + * { margin-left: 12px; }
.secondary { color: ${colors.secondaryText}; }
.label { color: ${colors.primary}; font-weight: 600; }
.list-item { display: inline-block; max-width: 100%; vertical-align: top; }
.footnote { padding-top: 6px; font-size: 10px; }

.masthead { padding: 16px 20px 18px; border-radius: 14px; background: ${colors.primary}; color: ${colors.onPrimary}; font-size: 13px; }
.masthead h1 { padding: 14px 0 3px; }
.wordmark { font-size: 17px; font-weight: 700; }
.wordmark svg { margin-right: 6px; vertical-align: -3px; }

.card { padding: 12px 16px; border-radius: 12px; background: ${colors.background}; }
.card.warning { background: ${colors.warningContainer}; color: ${colors.warning}; }
.key-figures { margin-top: 12px; }
.key-figures strong { display: block; font-size: 26px; line-height: 1.15; white-space: nowrap; }
.key-figures .card { flex: 1; min-width: auto; }
.category strong { font-size: 17px; }
.pill { display: inline-block; flex: none; margin-left: 6px; padding: 2px 9px; border-radius: 10px; font-size: 11px; font-weight: 600; }
.pill.neutral { background: ${colors.neutralContainer}; color: ${colors.secondaryText}; }
.pill.success { background: ${colors.successContainer}; color: ${colors.success}; }
.pill.warning { background: ${colors.warningContainer}; color: ${colors.warning}; }
.split { padding-top: 10px; }
.chart-row { padding: 3px 0; align-items: center; }
.chart-label { width: 24%; padding-right: 8px; }
.chart-value { width: 76px; text-align: right; font-weight: 700; white-space: nowrap; }
.chart-detail { width: 74px; text-align: right; white-space: nowrap; }
.bar { height: 9px; border-radius: 5px; background: ${colors.chart}; }

.entry { padding: 6px 0; border-bottom: 1px solid ${colors.divider}; }
.site { margin-top: 8px; padding: 7px 12px; border-radius: 8px; background: ${colors.primaryContainer}; }
.site-entries .entry { margin: 0 12px; }
.site-entries .unbreakable:last-child .entry { border-bottom: 0; }
.section-start { padding-top: 20px; }
h2 + div .section-start { padding-top: 0; }
.section-title { margin-bottom: 6px; padding-bottom: 5px; border-bottom: 2px solid ${colors.primary}; }
.photos { padding-top: 8px; }
.frame { display: flex; height: 216px; align-items: center; justify-content: center; overflow: hidden; border-radius: 8px; background: ${colors.background}; }
.frame img { width: 100%; height: 216px; object-fit: contain; }
.caption { padding-top: 3px; font-size: 10px; }

table { width: 100%; margin-bottom: 8px; border-collapse: collapse; table-layout: fixed; font-size: 11px; line-height: 14px; }
th, td { padding: 2px 6px; text-align: left; vertical-align: top; }
th { background: ${colors.primaryContainer}; color: ${colors.primary}; }
td { border-bottom: 1px solid ${colors.divider}; }
.number { text-align: right; }
.number + :not(.number) { padding-left: 16px; }
.total td { border-top: 2px solid ${colors.primary}; border-bottom: 0; font-weight: 700; }

.signature-line { margin-top: 30px; padding-top: 3px; border-top: 1px solid ${colors.text}; font-size: 10px; }
.disclaimer { padding-top: 10px; font-size: 10px; }
`,
};
