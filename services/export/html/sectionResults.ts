import type {PhotoKind} from '../../../models/photo';
import type {SectionRow, SectionStatus} from '../../../models/section';
import {getHazardTitle, joinDetails} from '../../../translation/recordText';
import {
  describeInspection,
  describeSectionStatus,
  listAccessFields,
  listStartFields,
} from '../entries';
import {groupBy} from '../groupBy';
import type {ReportContext} from '../reportContext';
import type {ReportPhoto} from '../reportPhotos';
import {formatAmount} from '../../../translation/totalsText';
import {renderBlocks, renderEntry, renderFields, renderPill} from './blocks';
import {html, type Content, type Markup} from './markup';

/** The included photos of a section, and the kinds of all that it has. */
interface SectionPhotos {
  included: ReportPhoto[];
  storedKinds: PhotoKind[];
}

const STATUS_TONES = {
  not_started: 'neutral',
  cleaning: 'neutral',
  cleaned: 'neutral',
  inspected_clean: 'success',
  needs_recleaning: 'warning',
} as const satisfies Record<SectionStatus, string>;

function getPhotoSubject(
  {t, records}: ReportContext,
  photo: ReportPhoto,
): string {
  const spot = records.spots.find(({id}) => id === photo.ownerId);
  const hazard = records.hazards.find(({id}) => id === photo.ownerId);
  return hazard
    ? getHazardTitle(t, hazard)
    : (spot?.description ?? t(`photoKind.${photo.kind}`));
}

function renderPlaceholder(text: string): Markup {
  return html`<div class="frame secondary">${text}</div>`;
}

function renderPhoto(context: ReportContext, photo: ReportPhoto): Markup {
  const {t, formatDateTime} = context;
  const frame =
    photo.base64 === null
      ? renderPlaceholder(t('report.photo.missing'))
      : html`<div class="frame">
          <img
            alt="${t(`photoKind.${photo.kind}`)}"
            src="data:image/jpeg;base64,${photo.base64}" />
        </div>`;
  const caption = joinDetails(
    getPhotoSubject(context, photo),
    context.getSectionName(photo),
    formatDateTime(photo.takenAt),
  );
  return html`${frame}
    <p class="caption secondary">${caption}</p>`;
}

function renderPhotoRow(left: Content, right: Content): Markup {
  return html`<div class="row columns photos">
    <div class="fill">${left}</div>
    <div class="fill">${right}</div>
  </div>`;
}

/** Before photos fill the left column and after photos the right one. */
function renderPhotoRows(
  context: ReportContext,
  {included, storedKinds}: SectionPhotos,
): {comparisonRows: Markup[]; spotRows: Markup[]} {
  const {t} = context;
  const renderKind = (kind: PhotoKind) =>
    included
      .filter(photo => photo.kind === kind)
      .map(photo => renderPhoto(context, photo));
  const before = renderKind('before');
  const after = renderKind('after');
  const spots = renderKind('spot');
  const rowCount = Math.max(before.length, after.length);
  if (!storedKinds.includes('before')) {
    before.push(renderPlaceholder(t('report.photo.noBefore')));
  }
  if (!storedKinds.includes('after')) {
    after.push(renderPlaceholder(t('report.photo.noAfter')));
  }
  return {
    comparisonRows: Array.from({length: rowCount}, (_, index) =>
      renderPhotoRow(before[index], after[index]),
    ),
    spotRows: Array.from({length: Math.ceil(spots.length / 2)}, (_, index) =>
      renderPhotoRow(spots[2 * index], spots[2 * index + 1]),
    ),
  };
}

function renderSection(
  context: ReportContext,
  section: SectionRow,
  photos: SectionPhotos,
): Markup {
  const {t} = context;
  const {comparisonRows, spotRows} = renderPhotoRows(context, photos);
  const omittedCount = photos.storedKinds.length - photos.included.length;
  const tone =
    section.unresolvedSpotCount > 0 ? 'warning' : STATUS_TONES[section.status];
  const heading = html`<div class="section-start">
    <div class="row spread section-title">
      <h3>${section.name}</h3>
      ${renderPill(tone, describeSectionStatus(context, section))}
    </div>
    ${renderFields(context, [
      {label: t('report.collected'), value: formatAmount(context, section)},
      ...listStartFields(context, section),
      ...listAccessFields(context, section),
    ])}
    ${omittedCount > 0 && html`<p class="footnote secondary">${t('report.photo.omittedHere', {count: omittedCount})}</p>`}
  </div>`;
  const inspections = context
    .listInspections(section.id)
    .map(row => renderEntry(context, describeInspection(context, row)));
  return renderBlocks(heading, [
    ...comparisonRows,
    ...inspections,
    ...spotRows,
  ]);
}

export function renderSectionResults(
  context: ReportContext,
  photos: ReportPhoto[],
): Content {
  const {t, summary, records} = context;
  const includedPhotos = groupBy(photos, photo => photo.sectionId);
  const storedPhotos = groupBy(records.photos, photo => photo.sectionId);
  const omittedCount = records.photos.length - photos.length;
  const sections = summary.sections.map(section =>
    renderSection(context, section, {
      included: includedPhotos.get(section.id) ?? [],
      storedKinds: (storedPhotos.get(section.id) ?? []).map(({kind}) => kind),
    }),
  );
  return (
    sections.length > 0 &&
    html`<div class="new-page">
      <h2>${t('report.sections')}</h2>
      ${omittedCount > 0 && html`<p class="secondary">${t('report.photo.omitted', {count: omittedCount})}</p>`}
      ${sections}
    </div>`
  );
}
