import {
  describeHandover,
  describeHazard,
  describeResolvedBags,
  type Entry,
} from '../entries';
import type {ReportContext} from '../reportContext';
import type {ReportPhoto} from '../reportPhotos';
import {renderBagTables} from './bagTable';
import {renderChapter, renderEntry, renderFootnote} from './blocks';
import {createEventHeader, renderDisclaimer, renderDocument} from './document';
import {html} from './markup';
import {renderOverview} from './overview';
import {renderSectionResults} from './sectionResults';

export function renderReport(
  context: ReportContext,
  photos: ReportPhoto[],
): string {
  const {t, summary, handovers, records} = context;
  const {event, totals} = summary;
  const renderEntries = (entries: Entry[]) =>
    entries.map(entry => renderEntry(context, entry));
  return renderDocument(
    context,
    createEventHeader(context, t('report.title')),
    [
      renderOverview(context),
      event.notes &&
        renderChapter(t('common.notes'), [html`<p>${event.notes}</p>`]),
      renderChapter(
        t('hazards.listTitle'),
        renderEntries(records.hazards.map(row => describeHazard(context, row))),
      ),
      renderChapter(
        t('report.resolvedBags'),
        renderEntries(describeResolvedBags(context)),
      ),
      renderChapter(
        t('report.handovers'),
        renderEntries(handovers.map(row => describeHandover(context, row))),
        t('report.noHandovers'),
      ),
      renderSectionResults(context, photos),
      renderChapter(
        t('report.bags'),
        renderBagTables(context, records.bags, {
          total: totals.collected,
          hasStatusColumn: true,
        }),
      ),
      renderFootnote(totals.left.bagCount > 0 && t('report.leftNotCounted')),
      renderDisclaimer(context),
    ],
  );
}
