import {createTestRepository} from '../support/testRepository';
import {createCompleteCleanup} from './completeCleanup';
import {expectViolation} from './expectViolation';

test('lists the photos of every owner in a section', async () => {
  const {repository, section, hazard, inspection, spot} =
    await createCompleteCleanup();
  expect(await repository.listSectionPhotos(section.id)).toMatchObject([
    {ownerType: 'section', ownerId: section.id, kind: 'before'},
    {ownerType: 'hazard', ownerId: hazard.id, kind: 'spot'},
    {ownerType: 'inspection', ownerId: inspection.id, kind: 'after'},
    {ownerType: 'spot', ownerId: spot.id, kind: 'spot'},
  ]);
});

test('orders photos by the instant they were taken', async () => {
  const {repository, section, photo, addPhoto} = await createCompleteCleanup();
  const takenAt = '2026-04-18T16:00:00.000+10:00';
  const earlierPhoto = await addPhoto(section.id, {takenAt});
  expect(await repository.listOwnerPhotos(section.id)).toMatchObject([
    earlierPhoto,
    photo,
  ]);
});

test('retags a photo', async () => {
  const {repository, photo} = await createCompleteCleanup();
  await repository.retagPhoto(photo.id, 'after');
  expect(await repository.getPhoto(photo.id)).toMatchObject({
    kind: 'after',
    sectionName: 'North cove',
    isEditable: true,
  });
});

test('stores a corrected time as the time of taking', async () => {
  const {repository, section, addPhoto} = await createCompleteCleanup();
  const {id} = await addPhoto(section.id, {timeSource: 'added'});
  const takenAt = '2025-10-03T08:15:00.000+01:00';
  await repository.correctPhotoTime(id, takenAt);
  const [firstPhoto] = await repository.listPhotoDetails(section.id);
  expect(firstPhoto).toMatchObject({id, takenAt, timeSource: 'taken'});
});

test('rejects a corrected time that is ahead', async () => {
  const {repository, photo} = await createCompleteCleanup();
  await expectViolation(
    repository.correctPhotoTime(photo.id, '2026-04-19T09:00:00.000+02:00'),
    'timeAhead',
  );
});

test('keeps the photo of a handed-over item read-only', async () => {
  const {repository, hazard} = await createCompleteCleanup();
  const {id} = hazard.newPhotos[0];
  expect((await repository.getPhoto(id)).isEditable).toBe(false);
  await expectViolation(repository.retagPhoto(id, 'after'), 'itemHandedOver');
  await expectViolation(repository.deletePhoto(id), 'itemHandedOver');
});

test('inserts a photo once when its form is saved twice', async () => {
  const {repository, section, addHazard, storePhoto} =
    await createCompleteCleanup();
  const hazard = await addHazard(section, {newPhotos: [await storePhoto()]});
  await repository.saveHazard(hazard);
  expect(await repository.listOwnerPhotos(hazard.id)).toHaveLength(1);
});

test.each([
  [
    'moveItems',
    (hazard, sectionId) => [{bagIds: [], hazardIds: [hazard.id]}, sectionId],
  ],
  [
    'saveHazard',
    (hazard, sectionId) => [{...hazard, sectionId, newPhotos: []}],
  ],
])("%s moves a dangerous item's photos", async (method, getArguments) => {
  const {repository, event, section, addSection, addHazard, storePhoto} =
    await createCompleteCleanup();
  const hazard = await addHazard(section, {newPhotos: [await storePhoto()]});
  const pier = await addSection(event.id);
  await repository[method](...getArguments(hazard, pier.id));
  expect(await repository.listSectionPhotos(pier.id)).toMatchObject([
    {ownerId: hazard.id},
  ]);
});

describe('deleting a record deletes exactly its photo files', () => {
  async function createOwners() {
    const cleanup = await createCompleteCleanup();
    await cleanup.repository.undoHandover(cleanup.handover.id);
    const pier = await cleanup.addSection(cleanup.event.id, {
      newPhotos: [await cleanup.storePhoto()],
    });
    return {...cleanup, pier};
  }

  test.each([
    ['deletePhoto', 'photo', ({photo}) => [photo]],
    ['deleteHazard', 'hazard', ({hazard}) => hazard.newPhotos],
    ['deleteSection', 'pier', ({pier}) => pier.newPhotos],
    [
      'deleteInspection',
      'inspection',
      ({inspection, spot}) => [...inspection.newPhotos, ...spot.newPhotos],
    ],
  ])('%s', async (method, recordName, listPhotos) => {
    const cleanup = await createOwners();
    const deletedFileUris = listPhotos(cleanup).map(photo => photo.fileUri);
    const expectedFileUris = cleanup
      .listPhotoFiles()
      .filter(fileUri => !deletedFileUris.includes(fileUri));
    await cleanup.repository[method](cleanup[recordName].id);
    expect(cleanup.listPhotoFiles()).toEqual(expectedFileUris);
  });
});

test('finds the files after the photo directory has moved', async () => {
  const {services, photo} = await createCompleteCleanup();
  await services.files.movePhotoDirectory('/updated/photos');
  const {repository, listPhotoFiles} = await createTestRepository(services);
  await repository.deletePhoto(photo.id);
  expect(listPhotoFiles()).toHaveLength(3);
});
