import {joinDetails} from '../../../translation/recordText';
import type {ReportContext} from '../reportContext';
import {html, type Content, type Markup} from './markup';
import {STYLES} from './styles';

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

export function renderDisclaimer({t}: ReportContext): Markup {
  return html`<p class="disclaimer secondary unbreakable">
    ${t('common.disclaimer')}
  </p>`;
}

/** Puts `body` under the masthead, which names the event. */
export function renderDocument(
  {t, formatDate, formatLongDate, languageTag, summary: {event}}: ReportContext,
  title: string,
  body: Content,
): string {
  const page = html`<!doctype html>
    <html lang="${languageTag}">
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(title, formatDate(event.date))}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header class="masthead">
          <div class="row spread">
            <div class="wordmark">${WAVES_ICON}${t('common.appName')}</div>
            <strong>${title}</strong>
          </div>
          <h1>${event.name}</h1>
          <p>${joinDetails(event.place, formatLongDate(event.date))}</p>
        </header>
        ${body}
      </body>
    </html>`;
  return page.source;
}
