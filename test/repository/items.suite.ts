import {createActiveCleanup} from '../support/testRepository';
import {expectViolation} from './expectViolation';

describe.each([
  ['bag', 'Bag'],
  ['hazard', 'Hazard'],
])('a %s', (itemType, recordName) => {
  async function createItem() {
    const cleanup = await createActiveCleanup();
    const {repository} = cleanup;
    const addItem = cleanup[`add${recordName}`];
    const item = await addItem(cleanup.section);
    return {
      ...cleanup,
      item,
      selection: {bagIds: [], hazardIds: [], [`${itemType}Ids`]: [item.id]},
      addItem,
      getItem: () => repository[`get${recordName}`](item.id),
      saveItem: changes =>
        repository[`save${recordName}`]({...item, ...changes}),
      deleteItem: () => repository[`delete${recordName}`](item.id),
    };
  }

  async function createHandedOverItem() {
    const cleanup = await createItem();
    await cleanup.addHandover(cleanup.event.id, cleanup.selection);
    return cleanup;
  }

  async function createResolvedLeftItem() {
    const cleanup = await createItem();
    await cleanup.markLeft(cleanup.event.id, cleanup.selection);
    await cleanup.repository.resolveIssue(
      {kind: `left_${itemType}`, recordId: cleanup.item.id},
      'Reported',
    );
    return cleanup;
  }

  const CLEARED = {leftReason: null, resolvedAt: null, resolutionNote: null};

  test('cannot be added to a planned event', async () => {
    const {addEvent, addSection, addItem} = await createItem();
    const section = await addSection((await addEvent()).id);
    await expectViolation(addItem(section), 'eventNotStarted');
  });

  test('cannot be added after the collection is finished', async () => {
    const {repository, event, section, addItem} = await createItem();
    await repository.changeEventStatus(event.id, 'finish');
    await expectViolation(addItem(section), 'collectionFinished');
  });

  test('can be edited after the collection is finished', async () => {
    const {repository, event, saveItem, getItem} = await createItem();
    await repository.changeEventStatus(event.id, 'finish');
    await saveItem({notes: 'Edited'});
    expect(await getItem()).toMatchObject({notes: 'Edited'});
  });

  test('can be deleted', async () => {
    const {deleteItem, getItem} = await createItem();
    await deleteItem();
    await expectViolation(getItem(), 'notFound');
  });

  test('starts the section that it is moved to', async () => {
    const {repository, event, selection, addSection, getItem} =
      await createItem();
    const pier = await addSection(event.id, {name: 'Pier'});
    await repository.moveItems(selection, pier.id);
    expect(await getItem()).toMatchObject({sectionName: 'Pier'});
    expect((await repository.getSectionRow(pier.id)).status).toBe('cleaning');
  });

  test('cannot get into a section of another event', async () => {
    const {repository, selection, saveItem, ...setup} = await createItem();
    const {id, eventId} = await setup.addSection(
      (await setup.addActiveEvent()).id,
    );
    await expectViolation(repository.moveItems(selection, id), 'notFound');
    await expectViolation(saveItem({sectionId: id}), 'notFound');
    await expectViolation(saveItem({sectionId: id, eventId}), 'notFound');
  });

  test('is read-only once handed over', async () => {
    const {repository, event, section, selection, ...setup} =
      await createHandedOverItem();
    for (const write of [
      () => setup.saveItem({}),
      () => setup.deleteItem(),
      () => setup.markLeft(event.id, selection),
      () => setup.addHandover(event.id, selection),
      () => repository.moveItems(selection, section.id),
    ]) {
      await expectViolation(write(), 'itemHandedOver');
    }
  });

  test('accepts notes once handed over', async () => {
    const {repository, item, getItem} = await createHandedOverItem();
    await repository.saveItemNotes(itemType, item.id, 'Second truck');
    expect(await getItem()).toMatchObject({notes: 'Second truck'});
  });

  test('needs a reason to be left', async () => {
    const {event, selection, markLeft} = await createItem();
    await expectViolation(
      markLeft(event.id, {...selection, leftReason: ' '}),
      'invalidInput',
      {fieldPath: 'leftReason'},
    );
  });

  test('stays left after an edit', async () => {
    const {saveItem, getItem} = await createResolvedLeftItem();
    await saveItem({notes: 'Edited'});
    expect(await getItem()).toMatchObject({
      status: 'left_uncollected',
      resolutionNote: 'Reported',
    });
  });

  test('takes the new reason when it is left again', async () => {
    const {event, selection, markLeft, getItem} =
      await createResolvedLeftItem();
    await markLeft(event.id, {...selection, leftReason: 'Rising tide'});
    expect(await getItem()).toMatchObject({leftReason: 'Rising tide'});
  });

  test('loses its reason and resolution when it is unmarked', async () => {
    const {repository, item, getItem} = await createResolvedLeftItem();
    await repository.unmarkLeftUncollected(itemType, item.id);
    expect(await getItem()).toMatchObject({
      status: itemType === 'bag' ? 'filled' : 'recorded',
      ...CLEARED,
    });
  });

  test('loses its reason, resolution and issue when it is handed over', async () => {
    const {repository, event, selection, addHandover, getItem} =
      await createResolvedLeftItem();
    await addHandover(event.id, selection);
    expect(await getItem()).toMatchObject({status: 'handed_over', ...CLEARED});
    expect(await repository.listIssues(event.id)).toEqual([]);
  });
});

test('an unweighed left bag is open when it is unmarked', async () => {
  const {repository, event, section, addBag, markLeft} =
    await createActiveCleanup();
  const bag = await addBag(section, {weight: null});
  await markLeft(event.id, {bagIds: [bag.id]});
  await repository.unmarkLeftUncollected('bag', bag.id);
  expect(await repository.getBag(bag.id)).toMatchObject({status: 'open'});
});

test.each([0, 1000])('rejects a dangerous item count of %i', async count => {
  const {section, addHazard} = await createActiveCleanup();
  await expectViolation(addHazard(section, {count}), 'invalidInput', {
    fieldPath: 'count',
  });
});

test('lists dangerous items newest first, optionally by section', async () => {
  const {repository, event, section, addSection, addHazard} =
    await createActiveCleanup();
  await addHazard(section, {count: 1, secured: false});
  await addHazard(await addSection(event.id), {count: 999});
  expect(await repository.listHazards(event.id, null)).toMatchObject([
    {count: 999, secured: true},
    {count: 1, secured: false},
  ]);
  expect(await repository.listHazards(event.id, section.id)).toMatchObject([
    {count: 1},
  ]);
});
