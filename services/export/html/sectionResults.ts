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
import {groupBy} from '../../groupBy';
import type {ReportContext} from '../reportContext';
import type {ReportPhoto} from '../reportPhotos';
import {
  renderBlocks,
  renderEntry,
  renderFields,
  renderFootnote,
  renderPill,
} from './blocks';
import {html, type Content} from './markup';
import {renderPhotos} from './photos';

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

/** `chapterHeading` shares the first block, to stay on its page. */
function renderSection(
  context: ReportContext,
  section: SectionRow,
  photos: SectionPhotos,
  chapterHeading: Content,
): Content {
  const {lead, others} = renderPhotos(context, photos.included);
  const [firstInspection, ...laterInspections] = context
    .listInspections(section.id)
    .map(row => renderEntry(context, describeInspection(context, row)));
  const start = html`<div class="section-start">
    <div class="row spread section-title">
      <h3>${section.name}</h3>
      ${renderPill(getStatusTone(section), describeSectionStatus(context, section))}
    </div>
    ${lead}
    <p>${describeSectionBags(context, section)}</p>
    ${renderFields(context, [
      ...listStartFields(context, section),
      ...listAccessFields(context, section),
    ])}
    ${renderFootnote(describeAbsentPhotos(context, photos))} ${firstInspection}
  </div>`;
  return [renderBlocks(chapterHeading, [start, ...laterInspections]), others];
}

export function renderSectionResults(
  context: ReportContext,
  photos: ReportPhoto[],
): Content {
  const {t, summary, records} = context;
  const includedPhotos = groupBy(photos, photo => photo.sectionId);
  const storedPhotos = groupBy(records.photos, photo => photo.sectionId);
  const omittedCount = records.photos.length - photos.length;
  return [
    summary.sections.map((section, index) =>
      renderSection(
        context,
        section,
        {
          included: includedPhotos.get(section.id) ?? [],
          stored: storedPhotos.get(section.id) ?? [],
        },
        index === 0 && html`<h2>${t('report.sections')}</h2>`,
      ),
    ),
    renderFootnote(
      omittedCount > 0 && t('report.photo.omitted', {count: omittedCount}),
    ),
  ];
}
