import type {Bag} from '../../../models/bag';
import {describeHandover, describeHazard, type Entry} from '../entries';
import type {ReportContext} from '../reportContext';
import type {ReportPhoto} from '../reportPhotos';
import {renderBagTables} from './bagTable';
import {renderChapter, renderEntry} from './blocks';
import {renderDisclaimer, renderDocument} from './document';
import {renderFirstPage} from './firstPage';
import {html} from './markup';
import {renderSectionResults} from './sectionResults';

function describeBagNotes({t}: ReportContext, bag: Bag): Entry {
  return {
    title: bag.label,
    details: bag.notes ?? '',
    fields: [
      {
        label: t('report.column.leftReason'),
        value: bag.resolvedAt && bag.leftReason,
      },
      {label: t('issues.resolved'), value: bag.resolutionNote},
    ],
  };
}

export function renderReport(
  context: ReportContext,
  photos: ReportPhoto[],
): string {
  const {t, summary, handovers, records} = context;
  const {event, totals} = summary;
  const renderEntries = (entries: Entry[]) =>
    entries.map(entry => renderEntry(context, entry));
  const annotatedBags = records.bags.filter(
    bag => bag.notes ?? bag.resolutionNote,
  );
  return renderDocument(context, t('report.title'), [
    renderFirstPage(context),
    event.notes &&
      renderChapter(t('common.notes'), [html`<p>${event.notes}</p>`]),
    renderSectionResults(context, photos),
    renderChapter(
      t('hazards.listTitle'),
      renderEntries(records.hazards.map(row => describeHazard(context, row))),
    ),
    renderChapter(
      t('report.handovers'),
      renderEntries(handovers.map(row => describeHandover(context, row))),
      t('report.noHandovers'),
    ),
    renderChapter(
      t('report.bags'),
      renderBagTables(context, records.bags, {
        total: totals.collected,
        hasStatusColumn: true,
      }),
    ),
    totals.left.bagCount > 0 &&
      html`<p class="footnote secondary">${t('report.leftNotCounted')}</p>`,
    renderChapter(
      t('report.bagNotes'),
      renderEntries(annotatedBags.map(bag => describeBagNotes(context, bag))),
    ),
    renderDisclaimer(context),
  ]);
}
