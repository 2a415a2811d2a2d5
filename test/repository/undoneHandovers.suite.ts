import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';
import {expectViolation} from './expectViolation';

const LATER_TIME = '2026-04-18T18:00:00.000+02:00';

/** The second handover has an unsecured item whose issue is resolved. */
async function createTwoHandovers() {
  const cleanup = await createActiveCleanup();
  const {repository, event, section, addBag, addHandover} = cleanup;
  const firstBag = await addBag(section);
  const secondBag = await addBag(section);
  const hazard = await cleanup.addHazard(section, {secured: false});
  const first = await addHandover(event.id, {bagIds: [firstBag.id]});
  const second = await addHandover(event.id, {
    recipientName: 'Harbour office',
    bagIds: [secondBag.id],
    hazardIds: [hazard.id],
  });
  const issueKey = {kind: 'unsecured_hazard', recordId: hazard.id};
  await repository.resolveIssue(issueKey, null);
  cleanup.services.clock.setTimestamp(LATER_TIME);
  return {...cleanup, firstBag, secondBag, hazard, first, second, issueKey};
}

async function createTwoUndoneHandovers() {
  const cleanup = await createTwoHandovers();
  const {repository, event, first, second} = cleanup;
  const report = await repository.getEventReport(event.id);
  await repository.undoHandover(second.id);
  await repository.undoHandover(first.id);
  return {...cleanup, report};
}

test('are listed oldest first, with their amounts', async () => {
  const {repository, event, first, second} = await createTwoUndoneHandovers();
  expect(await repository.listUndoneHandovers(event.id)).toMatchObject([
    {id: first.id, bagCount: 1, hazardPieceCount: 0},
    {id: second.id, bagCount: 1, hazardPieceCount: 2},
  ]);
});

test('are in no report or total', async () => {
  const {repository, event} = await createTwoUndoneHandovers();
  expect(await repository.getEventReport(event.id)).toMatchObject({
    handovers: [],
    summary: {totals: {handedOver: {bagCount: 0}, waiting: {bagCount: 2}}},
  });
});

describe('confirmHandoverAgain', () => {
  test.each([
    ['first', 'second'],
    ['second', 'first'],
  ])('restores every record, %s before %s', async (...names) => {
    const cleanup = await createTwoUndoneHandovers();
    const {repository, event, report} = cleanup;
    for (const name of names) {
      await repository.confirmHandoverAgain(cleanup[name].id);
    }
    expect(await repository.getEventReport(event.id)).toEqual(report);
  });

  test('restores every record after a copy through EventRecords', async () => {
    const {repository, event, first, second, report} =
      await createTwoUndoneHandovers();
    const {repository: copy} = await createTestRepository();
    await copy.insertEventRecords([await repository.getEventRecords(event.id)]);
    await copy.confirmHandoverAgain(first.id);
    await copy.confirmHandoverAgain(second.id);
    expect(await copy.getEventReport(event.id)).toEqual(report);
  });

  test('keeps its number when another handover came between', async () => {
    const {repository, event, section, second, addBag, addHandover} =
      await createTwoUndoneHandovers();
    const third = await addHandover(event.id, {
      bagIds: [(await addBag(section)).id],
    });
    await repository.confirmHandoverAgain(second.id);
    expect(await repository.listHandovers(event.id)).toMatchObject([
      {id: third.id, sequenceNumber: 3},
      {id: second.id, sequenceNumber: 2},
    ]);
  });

  test('does not bring back an issue of an item that had been left', async () => {
    const {repository, event, section, addBag, addHandover, markLeft} =
      await createActiveCleanup();
    const bagIds = [(await addBag(section)).id];
    await markLeft(event.id, {bagIds});
    await repository.resolveIssue(
      {kind: 'left_bag', recordId: bagIds[0]},
      'Told',
    );
    const {id} = await addHandover(event.id, {bagIds});
    const report = await repository.getEventReport(event.id);
    await repository.undoHandover(id);
    await repository.confirmHandoverAgain(id);
    expect(await repository.getEventReport(event.id)).toEqual(report);
  });

  test('leaves an issue open that was reopened after the undo', async () => {
    const {repository, second, issueKey} = await createTwoUndoneHandovers();
    await repository.resolveIssue(issueKey, null);
    await repository.reopenIssue(issueKey);
    await repository.confirmHandoverAgain(second.id);
    expect((await repository.getIssue(issueKey)).resolvedAt).toBeNull();
  });

  test('rejects a bag that has lost its weight', async () => {
    const {repository, first, firstBag} = await createTwoUndoneHandovers();
    await repository.saveBag({...firstBag, weight: null});
    await expectViolation(
      repository.confirmHandoverAgain(first.id),
      'measurementsRequired',
    );
  });

  test('changes nothing when called twice', async () => {
    const {repository, event, first} = await createTwoUndoneHandovers();
    await repository.confirmHandoverAgain(first.id);
    await repository.confirmHandoverAgain(first.id);
    expect(await repository.listHandovers(event.id)).toHaveLength(1);
  });
});

test.each([
  ['deleted', ({repository}, id) => repository.deleteBag(id)],
  ['left', ({event, markLeft}, id) => markLeft(event.id, {bagIds: [id]})],
  [
    'handed to someone else',
    ({event, addHandover}, id) => addHandover(event.id, {bagIds: [id]}),
  ],
  [
    'added to another undone handover',
    ({repository, second}, id) =>
      repository.setUndoneHandoverItems(
        second.id,
        {bagIds: [id], hazardIds: []},
        true,
      ),
  ],
])('an item that is %s drops out', async (_name, change) => {
  const cleanup = await createTwoUndoneHandovers();
  await change(cleanup, cleanup.firstBag.id);
  expect(
    await cleanup.repository.getUndoneHandover(cleanup.first.id),
  ).toMatchObject({recipientName: 'Municipal crew', bagCount: 0});
});

test('deleting one keeps its items, as waiting', async () => {
  const {repository, event, first, second} = await createTwoUndoneHandovers();
  await repository.deleteUndoneHandover(first.id);
  await repository.deleteUndoneHandover(second.id);
  const waitingBag = {status: 'filled', undoneHandoverId: null};
  expect(await repository.getEventRecords(event.id)).toMatchObject({
    undoneHandovers: [],
    bags: [waitingBag, waitingBag],
    hazards: [{status: 'recorded', undoneHandoverId: null}],
  });
});

test('are deleted with their event', async () => {
  const {repository, event, first} = await createTwoUndoneHandovers();
  await repository.deleteEvent(event.id);
  await expectViolation(repository.getUndoneHandover(first.id), 'notFound');
});

describe('in a closed event', () => {
  async function closeWithUndoneHandovers() {
    const cleanup = await createTwoUndoneHandovers();
    const {event, firstBag, secondBag, hazard} = cleanup;
    await cleanup.markLeft(event.id, {
      bagIds: [firstBag.id, secondBag.id],
      hazardIds: [hazard.id],
    });
    await cleanup.closeEvent(event.id);
    return cleanup;
  }

  test('are kept, and counted for its deletion', async () => {
    const {repository, event} = await closeWithUndoneHandovers();
    expect(await repository.countEventRecords(event.id)).toMatchObject({
      undoneHandoverCount: 2,
    });
  });

  test.each([
    ['confirmHandoverAgain', ({id}) => [id]],
    ['deleteUndoneHandover', ({id}) => [id]],
    ['correctUndoneHandover', first => [{...first, handedAt: LATER_TIME}]],
    ['setUndoneHandoverItems', first => [first.id, first, true]],
  ])('reject %s', async (method, getArguments) => {
    const {repository, first} = await closeWithUndoneHandovers();
    await expectViolation(
      repository[method](...getArguments(first)),
      'eventClosed',
    );
  });
});
