import type {Reporter} from '../../../models/settings';
import type {Localization} from '../../../translation';
import {joinDetails} from '../../../translation/recordText';
import {listReporterFields} from '../entries';
import type {ReportContext} from '../reportContext';
import {renderFields} from './blocks';
import {html, type Content, type Markup} from './markup';
import {createStyles} from './styles';

interface DocumentHeader {
  /** The kind of document, such as `Handover receipt`. */
  title: string;
  /** What the document is about, such as the event's name. */
  heading: string;
  subheading: string;
  /** Printed in the margin of every page. */
  pageLabel: string;
  reporter: Reporter;
}

const WAVES_ICON = html`<svg
  width="20"
  height="18"
  viewBox="0 0 20 18"
  fill="none"
  stroke="currentColor"
  stroke-width="1.8"
  stroke-linecap="round">
  <path d="M1 4q3-3 6 0t6 0t6 0M1 9q3-3 6 0t6 0t6 0M1 14q3-3 6 0t6 0t6 0" />
</svg>`;

export function renderDisclaimer({t}: Localization): Markup {
  return html`<p class="disclaimer secondary unbreakable">
    ${t('common.disclaimer')}
  </p>`;
}

export function createEventHeader(
  {formatDate, formatLongDate, summary: {event}, reporter}: ReportContext,
  title: string,
): DocumentHeader {
  return {
    title,
    heading: event.name,
    subheading: joinDetails(event.place, formatLongDate(event.date)),
    pageLabel: joinDetails(event.name, formatDate(event.date), title),
    reporter,
  };
}

/** iOS prints the `title` element on every page, and Android the margin box. */
export function renderDocument(
  localization: Localization,
  {title, heading, subheading, pageLabel, reporter}: DocumentHeader,
  body: Content,
): string {
  const {t, languageTag} = localization;
  const singleLineLabel = pageLabel.replace(/\s+/g, ' ');
  const page = html`<!doctype html>
    <html lang="${languageTag}">
      <head>
        <meta charset="utf-8" />
        <title>${singleLineLabel}</title>
        <style>
          ${createStyles(singleLineLabel)}
        </style>
      </head>
      <body>
        <header class="masthead">
          <div class="row spread">
            <div class="wordmark">${WAVES_ICON}${t('common.appName')}</div>
            <strong>${title}</strong>
          </div>
          <div class="row columns masthead-body">
            <div class="fill">
              <h1>${heading}</h1>
              <p>${subheading}</p>
            </div>
            <div class="reporter">
              ${renderFields(localization, listReporterFields(localization, reporter))}
            </div>
          </div>
        </header>
        ${body}
      </body>
    </html>`;
  return page.source;
}
