import {createActiveCleanup} from '../support/testRepository';
import {expectViolation} from './expectViolation';

async function createThreeSections() {
  const cleanup = await createActiveCleanup();
  const {repository, event, addSection} = cleanup;
  return {
    ...cleanup,
    pier: await addSection(event.id, {name: 'Pier'}),
    dunes: await addSection(event.id, {name: 'Dunes'}),
    async listOrder() {
      const sections = await repository.listSections(event.id);
      return sections.map(row => `${row.sortOrder} ${row.name}`).join(', ');
    },
  };
}

async function getStatus(repository, section) {
  return (await repository.getSectionRow(section.id)).status;
}

describe('order', () => {
  test('inserts a section at its sortOrder', async () => {
    const {addSection, event, listOrder} = await createThreeSections();
    await addSection(event.id, {name: 'Reef', sortOrder: 2});
    expect(await listOrder()).toBe('1 North cove, 2 Reef, 3 Pier, 4 Dunes');
  });

  test('puts a section last when sortOrder exceeds the count', async () => {
    const {repository, section, listOrder} = await createThreeSections();
    await repository.saveSection({...section, sortOrder: 9});
    expect(await listOrder()).toBe('1 Pier, 2 Dunes, 3 North cove');
  });

  test('renumbers after a move', async () => {
    const {repository, dunes, listOrder} = await createThreeSections();
    await repository.moveSection(dunes.id, 1);
    expect(await listOrder()).toBe('1 Dunes, 2 North cove, 3 Pier');
  });

  test('closes the gap after a deletion', async () => {
    const {repository, pier, listOrder} = await createThreeSections();
    await repository.deleteSection(pier.id);
    expect(await listOrder()).toBe('1 North cove, 2 Dunes');
  });
});

describe('status', () => {
  test.each(['addBag', 'addHazard'])('is cleaning after %s', async method => {
    const {repository, section, ...setup} = await createActiveCleanup();
    expect(await getStatus(repository, section)).toBe('not_started');
    await setup[method](section);
    expect(await getStatus(repository, section)).toBe('cleaning');
  });

  test.each([
    ['addBag', 'deleteBag'],
    ['addHazard', 'deleteHazard'],
  ])('is not started after %s and %s', async (addMethod, deleteMethod) => {
    const {repository, section, ...setup} = await createActiveCleanup();
    await repository[deleteMethod]((await setup[addMethod](section)).id);
    expect(await getStatus(repository, section)).toBe('not_started');
  });

  test.each([
    [
      'moveItems',
      (repository, bag, {id}) =>
        repository.moveItems({bagIds: [bag.id], hazardIds: []}, id),
    ],
    [
      'saveBag',
      (repository, bag, {id}) => repository.saveBag({...bag, sectionId: id}),
    ],
  ])('is not started after %s moves the only bag', async (_, moveBag) => {
    const {repository, event, section, addSection, addBag} =
      await createActiveCleanup();
    const pier = await addSection(event.id, {name: 'Pier'});
    await moveBag(repository, await addBag(section), pier);
    expect(await getStatus(repository, section)).toBe('not_started');
  });

  test('stays cleaning while a dangerous item remains', async () => {
    const {repository, section, addBag, addHazard} =
      await createActiveCleanup();
    await addHazard(section);
    await repository.deleteBag((await addBag(section)).id);
    expect(await getStatus(repository, section)).toBe('cleaning');
  });

  test('stays cleaned after another bag and after an edit', async () => {
    const {repository, section, addBag} = await createActiveCleanup();
    await repository.markSectionCleaned(section.id);
    await addBag(section);
    await repository.saveSection({...section, name: 'Renamed'});
    expect(await getStatus(repository, section)).toBe('cleaned');
  });

  test('can be marked cleaned in a planned event', async () => {
    const {repository, addEvent, addSection} = await createActiveCleanup();
    const section = await addSection((await addEvent()).id);
    await repository.markSectionCleaned(section.id);
    expect(await getStatus(repository, section)).toBe('cleaned');
  });

  test('returns to not_started when an empty section is unmarked', async () => {
    const {repository, section} = await createActiveCleanup();
    await repository.markSectionCleaned(section.id);
    await repository.unmarkSectionCleaned(section.id);
    expect(await getStatus(repository, section)).toBe('not_started');
  });

  test('returns to cleaning when a section with items is unmarked', async () => {
    const {repository, section, addHazard} = await createActiveCleanup();
    await addHazard(section);
    await repository.markSectionCleaned(section.id);
    await repository.unmarkSectionCleaned(section.id);
    expect(await getStatus(repository, section)).toBe('cleaning');
  });

  test.each([
    ['markSectionCleaned', 'invalidStatusChange'],
    ['unmarkSectionCleaned', 'sectionHasInspection'],
  ])('rejects %s after an inspection', async (method, code) => {
    const {repository, section, addInspection} = await createActiveCleanup();
    await addInspection(section.id);
    await expectViolation(repository[method](section.id), code);
  });
});

describe('deleteSection', () => {
  test('is blocked by bags, and counts the handed-over ones', async () => {
    const {repository, event, section, addBag, addHandover} =
      await createActiveCleanup();
    await addBag(section);
    await addHandover(event.id, {bagIds: [(await addBag(section)).id]});
    await expectViolation(
      repository.deleteSection(section.id),
      'sectionNotEmpty',
      {bagCount: 2, hazardCount: 0, handedOverCount: 1},
    );
  });

  test('is blocked by a dangerous item', async () => {
    const {repository, section, addHazard} = await createActiveCleanup();
    await addHazard(section);
    await expectViolation(
      repository.deleteSection(section.id),
      'sectionNotEmpty',
      {bagCount: 0, hazardCount: 2, handedOverCount: 0},
    );
  });

  test('succeeds once the bags are moved', async () => {
    const {repository, pier, dunes, addBag, listOrder} =
      await createThreeSections();
    const bag = await addBag(pier);
    await repository.moveItems({bagIds: [bag.id], hazardIds: []}, dunes.id);
    await repository.deleteSection(pier.id);
    expect(await listOrder()).toBe('1 North cove, 2 Dunes');
  });
});

describe('cover photo', () => {
  test('is the first before photo', async () => {
    const {repository, section, addPhoto} = await createActiveCleanup();
    await addPhoto(section.id, {kind: 'after'});
    const {fileUri} = await addPhoto(section.id);
    await addPhoto(section.id);
    const {coverFileUri} = await repository.getSectionRow(section.id);
    expect(coverFileUri).toBe(fileUri);
  });

  test("falls back to the section's own first photo", async () => {
    const {repository, section, addPhoto, addHazard, storePhoto} =
      await createActiveCleanup();
    await addHazard(section, {newPhotos: [await storePhoto()]});
    const {fileUri} = await addPhoto(section.id, {kind: 'after'});
    const {coverFileUri} = await repository.getSectionRow(section.id);
    expect(coverFileUri).toBe(fileUri);
  });
});

test('rejects saving a section under another event', async () => {
  const {repository, section, addEvent} = await createActiveCleanup();
  const eventId = (await addEvent()).id;
  await expectViolation(
    repository.saveSection({...section, eventId}),
    'notFound',
  );
});
