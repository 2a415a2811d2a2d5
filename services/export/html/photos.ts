import type {PhotoKind} from '../../../models/photo';
import {formatPhotoCaption} from '../../../translation/photoText';
import {getHazardTitle, joinDetails} from '../../../translation/recordText';
import type {ReportContext} from '../reportContext';
import type {ReportPhoto} from '../reportPhotos';
import {html, type Content, type Markup} from './markup';

/** The spot or dangerous item that `photo` shows. */
function getPhotoSubject(
  {t, spotsById, hazardsById}: ReportContext,
  {ownerId}: ReportPhoto,
): string | undefined {
  const hazard = hazardsById.get(ownerId);
  return hazard
    ? getHazardTitle(t, hazard)
    : spotsById.get(ownerId)?.description;
}

function renderPhoto(context: ReportContext, photo: ReportPhoto): Markup {
  const {t} = context;
  const image =
    photo.base64 === null
      ? html`<div class="card secondary">${t('report.photo.missing')}</div>`
      : html`<img
          alt="${t(`photoKind.${photo.kind}`)}"
          src="data:image/jpeg;base64,${photo.base64}" />`;
  const subject = joinDetails(
    context.getSectionName(photo),
    getPhotoSubject(context, photo),
  );
  return html`<div class="photo">
    ${image}
    <p class="caption">${formatPhotoCaption(context, photo)}</p>
    <p class="caption secondary">${subject}</p>
  </div>`;
}

/** Pairs of a before and an after photo, then each other photo on its own. */
function groupPhotos(photos: ReportPhoto[]): ReportPhoto[][] {
  const listKind = (kind: PhotoKind) =>
    photos.filter(photo => photo.kind === kind);
  const before = listKind('before');
  const after = listKind('after');
  return [
    ...Array.from({length: Math.max(before.length, after.length)}, (_, index) =>
      [before[index], after[index]].filter(photo => photo !== undefined),
    ),
    ...listKind('spot').map(photo => [photo]),
  ];
}

/**
 * `lead` is the first pair, to stand beside the section's text. The others flow
 * like words, so that each keeps its proportions and no row is split.
 */
export function renderPhotos(
  context: ReportContext,
  photos: ReportPhoto[],
): {lead: Content; others: Content} {
  const [firstGroup = [], ...otherGroups] = groupPhotos(photos);
  // Without a pair, the next photo takes the second position.
  const leadPhotos =
    firstGroup.length === 1
      ? [...firstGroup, ...(otherGroups.shift() ?? [])]
      : firstGroup;
  const renderGroup = (group: ReportPhoto[]) =>
    html`<div class="photo-group">
      ${group.map(photo => renderPhoto(context, photo))}
    </div>`;
  return {
    lead:
      leadPhotos.length > 0 &&
      html`<div class="lead-photos">${renderGroup(leadPhotos)}</div>`,
    others:
      otherGroups.length > 0 &&
      html`<div class="photos">${otherGroups.map(renderGroup)}</div>`,
  };
}
