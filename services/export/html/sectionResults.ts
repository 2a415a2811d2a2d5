import type {Photo, PhotoKind} from '../../../models/photo';
import {isIncompletelyCleaned, type SectionRow} from '../../../models/section';
import {joinDetails} from '../../../translation/recordText';
import {describeSectionBags} from '../../../translation/totalsText';
import {
  describeInspection,
  describeSectionStatus,
  listAccessFields,
  listStartFields,
} from '../entries';
import {groupBy} from '../groupBy';
import type {ReportContext} from '../reportContext';
import type {ReportPhoto} from '../reportPhotos';
import {
  renderChapter,
  renderEntry,
  renderFields,
  renderFootnote,
  renderPill,
} from './blocks';
import {html, type Content} from './markup';
import {renderPhotoRows} from './photos';

interface SectionPhotos {
  included: ReportPhoto[];
  stored: Photo[];
}

function getStatusTone(section: SectionRow) {
  if (isIncompletelyCleaned(section)) {
    return 'warning';
  }
  return section.status === 'inspected_clean' ? 'success' : 'neutral';
}

/** Names the missing half of a comparison, and counts the photos left out. */
function describeAbsentPhotos(
  {t}: ReportContext,
  {included, stored}: SectionPhotos,
): string {
  const hasKind = (kind: PhotoKind) =>
    stored.some(photo => photo.kind === kind);
  const omittedCount = stored.length - included.length;
  return joinDetails(
    hasKind('after') && !hasKind('before') && t('report.photo.noBefore'),
    hasKind('before') && !hasKind('after') && t('report.photo.noAfter'),
    omittedCount > 0 && t('report.photo.omittedHere', {count: omittedCount}),
  );
}

function listSectionBlocks(
  context: ReportContext,
  section: SectionRow,
  photos: SectionPhotos,
): Content[] {
  const {pairRows, otherRows} = renderPhotoRows(context, photos.included);
  const heading = html`<div class="section-start">
    <div class="row spread section-title">
      <h3>${section.name}</h3>
      ${renderPill(getStatusTone(section), describeSectionStatus(context, section))}
    </div>
    <p>${describeSectionBags(context, section)}</p>
    ${renderFields(context, [
      ...listStartFields(context, section),
      ...listAccessFields(context, section),
    ])}
    ${renderFootnote(describeAbsentPhotos(context, photos))}
  </div>`;
  const inspections = context
    .listInspections(section.id)
    .map(row => renderEntry(context, describeInspection(context, row)));
  return [heading, ...inspections, ...pairRows, ...otherRows];
}

export function renderSectionResults(
  context: ReportContext,
  photos: ReportPhoto[],
): Content {
  const {t, summary, records} = context;
  const includedPhotos = groupBy(photos, photo => photo.sectionId);
  const storedPhotos = groupBy(records.photos, photo => photo.sectionId);
  const omittedCount = records.photos.length - photos.length;
  const blocks = summary.sections.flatMap(section =>
    listSectionBlocks(context, section, {
      included: includedPhotos.get(section.id) ?? [],
      stored: storedPhotos.get(section.id) ?? [],
    }),
  );
  return [
    renderChapter(t('report.sections'), blocks),
    renderFootnote(
      omittedCount > 0 && t('report.photo.omitted', {count: omittedCount}),
    ),
  ];
}
