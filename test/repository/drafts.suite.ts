import {
  buildDraft,
  buildHandover,
  buildInspection,
  createId,
} from '../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';
import {createCompleteCleanup} from './completeCleanup';
import {expectViolation} from './expectViolation';

test('a draft outlives a restart', async () => {
  const {repository, services, event, section} = await createActiveCleanup();
  const draft = buildDraft({
    eventId: event.id,
    sectionId: section.id,
    valuesJson: '{"count":"2"}',
    fileUris: ['b.jpg', 'a.jpg'],
  });
  await repository.saveDraft(draft);
  const restarted = await createTestRepository(services);
  expect(await restarted.repository.getDraft(draft.key)).toEqual(draft);
});

test('rewriting a draft replaces it and makes it the latest', async () => {
  const {repository} = await createTestRepository();
  const draft = buildDraft({fileUris: ['a.jpg']});
  await repository.saveDraft(draft);
  await repository.saveDraft(buildDraft());
  const rewritten = {...draft, valuesJson: '{"label":"B"}', fileUris: []};
  await repository.saveDraft(rewritten);
  expect(await repository.getLatestDraft()).toEqual(rewritten);
});

test.each(['eventId', 'sectionId'])('rejects an unknown %s', async field => {
  const {repository} = await createTestRepository();
  await expectViolation(
    repository.saveDraft(buildDraft({[field]: createId()})),
    'notFound',
  );
});

/** By form name: the draft's `recordId`, the method and its arguments. */
function listFormWrites({event, section, bag, leftBag, ...cleanup}, hazard) {
  const hazardIds = [hazard.id];
  const handover = buildHandover(event.id, {hazardIds});
  const correction = {...cleanup.handover, handedAt: cleanup.photo.takenAt};
  const leftItems = {
    eventId: event.id,
    bagIds: [],
    hazardIds,
    leftReason: 'Tide',
  };
  const inspection = buildInspection(section.id);
  const issueKey = {kind: 'left_bag', recordId: leftBag.id};
  return {
    event: [event.id, 'saveEvent', event],
    section: [section.id, 'saveSection', section],
    bag: [leftBag.id, 'saveBag', leftBag],
    hazard: [hazard.id, 'saveHazard', hazard],
    itemNotes: [bag.id, 'saveItemNotes', 'bag', bag.id, 'Note'],
    handover: [handover.id, 'confirmHandover', handover],
    handoverCorrection: [correction.id, 'correctHandover', correction],
    leftItems: [event.id, 'markLeftUncollected', leftItems],
    inspection: [inspection.id, 'saveInspection', inspection],
    issue: [leftBag.id, 'resolveIssue', issueKey, 'Reported'],
  };
}

test('each save deletes only the draft of its own form and record', async () => {
  const cleanup = await createCompleteCleanup();
  const {repository, services, section, addHazard} = cleanup;
  const writes = listFormWrites(cleanup, await addHazard(section));
  const remainingKeys = new Set(Object.keys(writes));
  for (const [formName, [recordId]] of Object.entries(writes)) {
    await repository.saveDraft(buildDraft({key: formName, formName, recordId}));
  }
  // A handed-over item cannot be left, so the handover comes last.
  const {handover, ...otherWrites} = writes;
  for (const [formName, [, method, ...args]] of Object.entries({
    ...otherWrites,
    handover,
  })) {
    await repository[method](...args);
    remainingKeys.delete(formName);
    const rows = await services.database.executeSql('SELECT key FROM drafts');
    expect(new Set(rows.map(row => row.key))).toEqual(remainingKeys);
  }
});

test('a rejected save keeps its draft', async () => {
  const {repository, section, addBag} = await createActiveCleanup();
  const {label} = await addBag(section);
  const draft = buildDraft();
  await repository.saveDraft(draft);
  await expectViolation(
    addBag(section, {id: draft.recordId, label}),
    'duplicateLabel',
  );
  expect(await repository.getDraft(draft.key)).toEqual(draft);
});

test.each([
  ['deleteEvent', 'event', 'event'],
  ['deleteBag', 'leftBag', 'leftBag'],
  ['undoHandover', 'handover', 'handover'],
  ['deleteInspection', 'inspection', 'spot'],
])(
  '%s of the %s deletes the drafts of the %s',
  async (method, target, owner) => {
    const {repository, ...records} = await createCompleteCleanup();
    await repository.saveDraft(buildDraft({recordId: records[owner].id}));
    await repository[method](records[target].id);
    expect(await repository.getLatestDraft()).toBeNull();
  },
);

test.each([
  ['event', 'deleteEvent'],
  ['section', 'deleteSection'],
])(
  'a draft and its photo are deleted with their %s',
  async (parent, method) => {
    const {repository, storePhoto, listPhotoFiles, ...records} =
      await createActiveCleanup();
    const {id} = records[parent];
    const fileUris = [(await storePhoto()).fileUri];
    await repository.saveDraft(buildDraft({[`${parent}Id`]: id, fileUris}));
    await repository.releasePhotoFiles(fileUris);
    await repository[method](id);
    expect(await repository.getLatestDraft()).toBeNull();
    expect(listPhotoFiles()).toEqual([]);
  },
);
