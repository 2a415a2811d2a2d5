import {formatPhotoCaption} from '../../../translation/photoText';
import {getHazardTitle, joinDetails} from '../../../translation/recordText';
import type {ReportContext} from '../reportContext';
import type {ReportPhoto} from '../reportPhotos';
import {html, type Markup} from './markup';

const PHOTOS_PER_ROW = 4;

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

/**
 * The first before and after photo form a large pair. The others follow in
 * rows of small ones, further pairs first. No photo is cropped.
 */
export function renderPhotoRows(
  context: ReportContext,
  photos: ReportPhoto[],
): {pairRows: Markup[]; otherRows: Markup[]} {
  const listKind = (kind: ReportPhoto['kind']) =>
    photos.filter(photo => photo.kind === kind);
  const before = listKind('before');
  const after = listKind('after');
  const [firstPair, ...otherPairs] = before.flatMap((photo, index) => {
    const partner = after[index];
    return partner ? [[photo, partner]] : [];
  });
  const pairCount = Math.min(before.length, after.length);
  const others = [
    ...otherPairs.flat(),
    ...before.slice(pairCount),
    ...after.slice(pairCount),
    ...listKind('spot'),
  ];
  const renderRow = (className: string, row: ReportPhoto[]) =>
    html`<div class="row columns photos ${className}">
      ${row.map(photo => renderPhoto(context, photo))}
    </div>`;
  return {
    pairRows: firstPair ? [renderRow('pair', firstPair)] : [],
    otherRows: Array.from(
      {length: Math.ceil(others.length / PHOTOS_PER_ROW)},
      (_, index) =>
        renderRow(
          '',
          others.slice(index * PHOTOS_PER_ROW, (index + 1) * PHOTOS_PER_ROW),
        ),
    ),
  };
}
