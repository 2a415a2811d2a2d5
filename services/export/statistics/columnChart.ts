import type {ChartColumn} from '../../../translation/chartColumns';
import {html, type Markup} from '../html/markup';

const MAX_COLUMN_HEIGHT_PIXELS = 90;

export function renderColumnChart(columns: ChartColumn[]): Markup {
  return html`<div class="card row column-chart">
    ${columns.map(
      ({ratio, value, label, detail, isHighlighted}) =>
        html`<div class="fill">
          <div class="column-area">
            <b>${value}</b>
            <div
              class="column ${isHighlighted && 'highlighted'}"
              style="height: ${Math.ceil(ratio * MAX_COLUMN_HEIGHT_PIXELS)}px"></div>
          </div>
          <p class="secondary">${label}</p>
          <p class="secondary">${detail}</p>
        </div>`,
    )}
  </div>`;
}
