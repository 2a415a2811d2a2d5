import {isEventEditable, type EventStatus} from '../../models/event';
import type {HazardStatus} from '../../models/hazard';
import {
  newPhotoSchema,
  photoSchema,
  type NewPhoto,
  type Photo,
  type PhotoDetail,
  type PhotoKind,
} from '../../models/photo';
import {RuleError, type RuleViolation} from '../../models/ruleError';
import type {Transaction} from './database';
import {getEditableSection, parseInput} from './guards';
import {
  insertRows,
  listColumns,
  selectRow,
  selectRows,
  updateRows,
  type Queryable,
} from './sql';

type PhotoOwner = Omit<Photo, keyof NewPhoto>;

export const PHOTO_COLUMNS = listColumns('photos', photoSchema);
export const OLDEST_PHOTO_FIRST = 'julianday(takenAt), photos.rowid';

/** Adds the foreign key column of the photo's owner. */
export function toPhotoColumns(photo: Photo) {
  const {ownerType, ownerId} = photo;
  return {
    ...photo,
    hazardId: ownerType === 'hazard' ? ownerId : null,
    inspectionId: ownerType === 'inspection' ? ownerId : null,
    spotId: ownerType === 'spot' ? ownerId : null,
  };
}

/** Skips photos that an earlier save of the same form has inserted. */
export function insertPhotos(
  transaction: Transaction,
  owner: PhotoOwner,
  newPhotos: NewPhoto[],
) {
  return insertRows(
    transaction,
    'photos',
    newPhotos.map(photo => toPhotoColumns({...photo, ...owner})),
    'INSERT OR IGNORE',
  );
}

function selectPhotos(database: Queryable, column: string, id: string) {
  return selectRows<Photo>(
    database,
    `SELECT ${PHOTO_COLUMNS} FROM photos
     WHERE ${column} = ? ORDER BY ${OLDEST_PHOTO_FIRST}`,
    [id],
  );
}

export function listSectionPhotos(database: Queryable, sectionId: string) {
  return selectPhotos(database, 'sectionId', sectionId);
}

export function listOwnerPhotos(database: Queryable, ownerId: string) {
  return selectPhotos(database, 'ownerId', ownerId);
}

/** `editViolation` is the rule that an edit would violate, or null. */
async function selectPhoto(database: Queryable, photoId: string) {
  const {eventStatus, hazardStatus, ...photo} = await selectRow<
    Photo & {
      sectionName: string;
      eventStatus: EventStatus;
      hazardStatus: HazardStatus | null;
    }
  >(
    database,
    `SELECT ${PHOTO_COLUMNS}, sections.name AS sectionName,
       events.status AS eventStatus, hazards.status AS hazardStatus
     FROM photos
     JOIN sections ON sections.id = photos.sectionId
     JOIN events ON events.id = photos.eventId
     LEFT JOIN hazards ON hazards.id = photos.hazardId
     WHERE photos.id = ?`,
    [photoId],
  );
  let editViolation: RuleViolation | null = null;
  if (!isEventEditable(eventStatus)) {
    editViolation = {code: 'eventClosed'};
  } else if (hazardStatus === 'handed_over') {
    editViolation = {code: 'itemHandedOver'};
  }
  return {photo, editViolation};
}

export async function getPhoto(
  database: Queryable,
  photoId: string,
): Promise<PhotoDetail> {
  const {photo, editViolation} = await selectPhoto(database, photoId);
  return {...photo, isEditable: editViolation === null};
}

async function assertPhotoEditable(database: Queryable, photoId: string) {
  const {editViolation} = await selectPhoto(database, photoId);
  if (editViolation) {
    throw new RuleError(editViolation);
  }
}

export async function addSectionPhoto(
  transaction: Transaction,
  sectionId: string,
  input: NewPhoto,
) {
  const photo = parseInput(newPhotoSchema, input);
  const {eventId} = await getEditableSection(transaction, sectionId);
  await insertPhotos(
    transaction,
    {eventId, sectionId, ownerType: 'section', ownerId: sectionId},
    [photo],
  );
}

export async function retagPhoto(
  transaction: Transaction,
  photoId: string,
  kind: PhotoKind,
) {
  const changes = parseInput(photoSchema.pick({kind: true}), {kind});
  await assertPhotoEditable(transaction, photoId);
  await updateRows(transaction, 'photos', [photoId], changes);
}

export async function deletePhoto(transaction: Transaction, photoId: string) {
  await assertPhotoEditable(transaction, photoId);
  await transaction.execute('DELETE FROM photos WHERE id = ?', [photoId]);
}
