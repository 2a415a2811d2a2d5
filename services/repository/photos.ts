import {isEventEditable, type EventStatus} from '../../models/event';
import type {HazardStatus} from '../../models/hazard';
import {isReadOnly} from '../../models/itemStatus';
import {
  newPhotoSchema,
  photoSchema,
  type NewPhoto,
  type Photo,
  type PhotoDetail,
  type PhotoKind,
} from '../../models/photo';
import {RuleError, type RuleViolation} from '../../models/ruleError';
import type {Timestamp} from '../../models/time';
import type {Transaction} from './database';
import {assertTimeNotAhead, getEditableSection, parseInput} from './guards';
import {
  insertRows,
  listColumns,
  requireRow,
  selectRows,
  updateRows,
  type Queryable,
} from './sql';

type PhotoOwner = Omit<Photo, keyof NewPhoto>;

const PHOTO_COLUMNS = listColumns('photos', photoSchema);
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

export async function getAfterPhotoFileUri(
  database: Queryable,
  eventId: string,
) {
  const [photo] = await selectRows<{fileUri: string}>(
    database,
    `SELECT fileUri FROM photos WHERE eventId = ? AND kind = 'after'
     ORDER BY rowid DESC LIMIT 1`,
    [eventId],
  );
  return photo?.fileUri ?? null;
}

export function listOwnerPhotos(database: Queryable, ownerId: string) {
  return selectPhotos(database, 'ownerId', ownerId);
}

/** `editViolation` is the rule that an edit would violate, or null. */
async function selectPhotoStates(
  database: Queryable,
  column: 'id' | 'sectionId',
  id: string,
) {
  const rows = await selectRows<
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
     WHERE photos.${column} = ? ORDER BY ${OLDEST_PHOTO_FIRST}`,
    [id],
  );
  return rows.map(({eventStatus, hazardStatus, ...row}) => {
    let editViolation: RuleViolation | null = null;
    if (!isEventEditable(eventStatus)) {
      editViolation = {code: 'eventClosed'};
    } else if (hazardStatus && isReadOnly({status: hazardStatus})) {
      editViolation = {code: 'itemHandedOver'};
    }
    const photo: PhotoDetail = {...row, isEditable: editViolation === null};
    return {photo, editViolation};
  });
}

export async function listPhotoDetails(database: Queryable, sectionId: string) {
  const states = await selectPhotoStates(database, 'sectionId', sectionId);
  return states.map(state => state.photo);
}

export async function getPhoto(database: Queryable, photoId: string) {
  const [state] = await selectPhotoStates(database, 'id', photoId);
  return requireRow(state).photo;
}

async function requireEditablePhoto(database: Queryable, photoId: string) {
  const [state] = await selectPhotoStates(database, 'id', photoId);
  const {photo, editViolation} = requireRow(state);
  if (editViolation) {
    throw new RuleError(editViolation);
  }
  return photo;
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
  await requireEditablePhoto(transaction, photoId);
  await updateRows(transaction, 'photos', [photoId], changes);
}

export async function correctPhotoTime(
  transaction: Transaction,
  photoId: string,
  takenAt: Timestamp,
) {
  const changes = parseInput(photoSchema.pick({takenAt: true}), {takenAt});
  const photo = await requireEditablePhoto(transaction, photoId);
  assertTimeNotAhead(transaction, takenAt, photo.takenAt);
  await updateRows(transaction, 'photos', [photoId], {
    ...changes,
    timeSource: 'taken',
  });
}

export async function deletePhoto(transaction: Transaction, photoId: string) {
  await requireEditablePhoto(transaction, photoId);
  await transaction.execute('DELETE FROM photos WHERE id = ?', [photoId]);
}
