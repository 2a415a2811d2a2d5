import {
  buildEvent,
  buildKilograms,
  buildPhoto,
  createId,
} from '../support/builders';
import {createCompleteCleanup} from './completeCleanup';
import {expectViolation} from './expectViolation';

/** The arguments of each write that a closed event rejects. */
const WRITE_ARGUMENTS = {
  saveEvent: ({event}) => [event],
  saveSection: ({section}) => [section],
  moveSection: ({section}) => [section.id, 1],
  markSectionCleaned: ({section}) => [section.id],
  unmarkSectionCleaned: ({section}) => [section.id],
  deleteSection: ({section}) => [section.id],
  saveBag: ({leftBag}) => [leftBag],
  addBagBatch: ({leftBag}) => [{...leftBag, id: createId(), bagCount: 2}],
  splitBag: ({leftBag}) => [{...leftBag, weight: buildKilograms(120)}],
  deleteBags: ({event, leftBag}) => [event.id, [leftBag.id]],
  deleteBag: ({leftBag}) => [leftBag.id],
  saveHazard: ({hazard}) => [hazard],
  deleteHazard: ({hazard}) => [hazard.id],
  saveItemNotes: ({bag}) => ['bag', bag.id, 'Note'],
  moveItems: ({leftBag, section}) => [
    {bagIds: [leftBag.id], hazardIds: []},
    section.id,
  ],
  confirmHandover: ({handover}) => [handover],
  correctHandover: ({handover, photo}) => [
    {...handover, handedAt: photo.takenAt},
  ],
  undoHandover: ({handover}) => [handover.id],
  markLeftUncollected: ({event, leftBag}) => [
    {
      eventId: event.id,
      bagIds: [leftBag.id],
      hazardIds: [],
      leftReason: 'Tide',
    },
  ],
  unmarkLeftUncollected: ({leftBag}) => ['bag', leftBag.id],
  saveInspection: ({inspection}) => [inspection],
  deleteInspection: ({inspection}) => [inspection.id],
  resolveIssue: ({spot}) => [{kind: 'spot', recordId: spot.id}, null],
  reopenIssue: ({spot}) => [{kind: 'spot', recordId: spot.id}],
  addSectionPhoto: ({section}) => [section.id, buildPhoto()],
  retagPhoto: ({photo}) => [photo.id, 'after'],
  correctPhotoTime: ({photo}) => [photo.id, photo.takenAt],
  deletePhoto: ({photo}) => [photo.id],
};

async function createClosedCleanup() {
  const cleanup = await createCompleteCleanup();
  await cleanup.closeEvent(cleanup.event.id);
  return cleanup;
}

test.each(Object.keys(WRITE_ARGUMENTS))('rejects %s', async method => {
  const cleanup = await createClosedCleanup();
  await expectViolation(
    cleanup.repository[method](...WRITE_ARGUMENTS[method](cleanup)),
    'eventClosed',
  );
});

test('rejects a new section', async () => {
  const {addSection, event} = await createClosedCleanup();
  await expectViolation(addSection(event.id), 'eventClosed');
});

test('reports its photos as read-only', async () => {
  const {repository, photo} = await createClosedCleanup();
  expect(await repository.getPhoto(photo.id)).toMatchObject({
    isEditable: false,
  });
});

test('can be repeated', async () => {
  const {repository, event} = await createClosedCleanup();
  await repository.repeatEvent(event.id, buildEvent());
  expect(await repository.listAllEventRecords()).toHaveLength(2);
});

test('counts the records that its deletion removes', async () => {
  const {repository, event} = await createClosedCleanup();
  expect(await repository.countEventRecords(event.id)).toEqual({
    sectionCount: 1,
    bagCount: 2,
    hazardCount: 2,
    handoverCount: 1,
    undoneHandoverCount: 0,
    inspectionCount: 1,
    photoCount: 4,
  });
});

test('is deleted with all its rows and photo files', async () => {
  const {repository, services, event, listPhotoFiles} =
    await createClosedCleanup();
  await repository.deleteEvent(event.id);
  const tables = await services.database.executeSql(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  for (const {name} of tables) {
    const rows = await services.database.executeSql(`SELECT * FROM ${name}`);
    expect({name, rows}).toEqual({name, rows: []});
  }
  expect(listPhotoFiles()).toEqual([]);
});
