import {buildKilograms, createId} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {expectViolation} from './expectViolation';

const SYDNEY_TIME = '2026-04-17T17:21:00.000+10:00';

async function createItems() {
  const cleanup = await createActiveCleanup();
  const {event, section, addBag} = cleanup;
  const bag = await addBag(section);
  const hazard = await cleanup.addHazard(section, {count: 3});
  return {
    ...cleanup,
    bag,
    hazard,
    selection: {bagIds: [bag.id], hazardIds: [hazard.id]},
    async handOverNewBag(overrides = {}) {
      const bagIds = [(await addBag(section)).id];
      return cleanup.addHandover(event.id, {bagIds, ...overrides});
    },
  };
}

describe('confirmHandover', () => {
  test('records the recipient, time, items and totals', async () => {
    const {repository, event, selection, addHandover} = await createItems();
    const {id} = await addHandover(event.id, {
      ...selection,
      handedAt: SYDNEY_TIME,
    });
    const handedOver = {status: 'handed_over', recipientName: 'Municipal crew'};
    expect(await repository.getHandoverDetail(id, 40)).toMatchObject({
      handover: {
        handedAt: SYDNEY_TIME,
        bagCount: 1,
        weight: buildKilograms(3.5),
        pieceCount: 40,
        hazardPieceCount: 3,
        isLatest: true,
      },
      bags: [handedOver],
      hazards: [handedOver],
    });
  });

  test('defaults to the time of saving', async () => {
    const {repository, services, event, selection, addHandover} =
      await createItems();
    services.clock.setTimestamp(SYDNEY_TIME);
    await addHandover(event.id, selection);
    expect(await repository.listHandovers(event.id)).toMatchObject([
      {handedAt: SYDNEY_TIME},
    ]);
  });

  test('hands over nothing if a bag lacks a measurement', async () => {
    const {repository, event, section, bag, addBag, addHandover} =
      await createItems();
    const {id, label} = await addBag(section, {pieceCount: null});
    await addBag(section, {weight: null});
    await expectViolation(
      addHandover(event.id, {bagIds: [bag.id, id]}),
      'measurementsRequired',
      {bags: [{id, label}]},
    );
    expect(await repository.getBag(bag.id)).toMatchObject({status: 'filled'});
  });

  test('requires a recipient', async () => {
    const {handOverNewBag} = await createItems();
    await expectViolation(handOverNewBag({recipientName: ' '}), 'invalidInput');
  });

  test('requires an item', async () => {
    const {event, addHandover} = await createItems();
    await expectViolation(addHandover(event.id, {}), 'noItemsSelected');
  });

  test('rejects an unknown item', async () => {
    const {handOverNewBag} = await createItems();
    await expectViolation(
      handOverNewBag({hazardIds: [createId()]}),
      'notFound',
    );
  });

  test('rejects the items of another event', async () => {
    const {selection, addActiveEvent, addHandover} = await createItems();
    const {id} = await addActiveEvent();
    await expectViolation(addHandover(id, selection), 'notFound');
  });

  test('rejects a planned event', async () => {
    const {selection, addEvent, addHandover} = await createItems();
    const {id} = await addEvent();
    await expectViolation(addHandover(id, selection), 'eventNotStarted');
  });

  test('creates one handover when called twice', async () => {
    const {repository, event, handOverNewBag} = await createItems();
    await repository.confirmHandover(await handOverNewBag());
    expect(await repository.listHandovers(event.id)).toHaveLength(1);
  });
});

describe('undoHandover', () => {
  test('returns the items to waiting, also after the collection', async () => {
    const {repository, event, selection, addHandover} = await createItems();
    await repository.changeEventStatus(event.id, 'finish');
    await repository.undoHandover((await addHandover(event.id, selection)).id);
    expect(await repository.getEventRecords(event.id)).toMatchObject({
      bags: [{status: 'filled', handoverId: null}],
      hazards: [{status: 'recorded', handoverId: null}],
      handovers: [],
    });
  });

  test('rejects an earlier handover, whatever time was typed', async () => {
    const {repository, handOverNewBag} = await createItems();
    const first = await handOverNewBag();
    await handOverNewBag({handedAt: '2020-01-01T09:00:00.000+01:00'});
    await expectViolation(
      repository.undoHandover(first.id),
      'handoverNotLatest',
    );
  });

  test('can be repeated, newest first', async () => {
    const {repository, event, handOverNewBag} = await createItems();
    const first = await handOverNewBag();
    const second = await handOverNewBag();
    await repository.undoHandover(second.id);
    await repository.undoHandover(first.id);
    expect(await repository.listHandovers(event.id)).toEqual([]);
  });
});

test('correctHandover changes the details and keeps the items', async () => {
  const {repository, handOverNewBag} = await createItems();
  const correction = {
    id: (await handOverNewBag()).id,
    recipientName: 'Harbour office',
    recipientRole: 'Warden',
    handedAt: SYDNEY_TIME,
    notes: 'Corrected',
  };
  await repository.correctHandover({...correction, bagIds: []});
  const handover = await repository.getHandover(correction.id);
  expect(handover).toMatchObject({...correction, bagCount: 1});
});

describe('a typed time', () => {
  const NOW = '2026-04-19T00:10:00.000+02:00';
  const TIME_AHEAD = '2026-04-19T23:50:00.000+02:00';

  test('can be five minutes ahead', async () => {
    const {repository, services, handOverNewBag} = await createItems();
    services.clock.setTimestamp(NOW);
    const handedAt = '2026-04-19T00:15:00.000+02:00';
    const {id} = await handOverNewBag({handedAt});
    expect(await repository.getHandover(id)).toMatchObject({handedAt});
  });

  test('is rejected when it is further ahead', async () => {
    const {services, handOverNewBag} = await createItems();
    services.clock.setTimestamp(NOW);
    await expectViolation(handOverNewBag({handedAt: TIME_AHEAD}), 'timeAhead');
  });

  test('is rejected in a correction when it is further ahead', async () => {
    const {repository, services, handOverNewBag} = await createItems();
    services.clock.setTimestamp(NOW);
    const handover = await handOverNewBag();
    await expectViolation(
      repository.correctHandover({...handover, handedAt: TIME_AHEAD}),
      'timeAhead',
    );
  });

  test('stays valid once it is stored', async () => {
    const {repository, services, handOverNewBag} = await createItems();
    services.clock.setTimestamp(TIME_AHEAD);
    const handover = await handOverNewBag({handedAt: TIME_AHEAD});
    services.clock.setTimestamp(NOW);
    await repository.correctHandover({...handover, notes: 'Corrected'});
    expect((await repository.getHandover(handover.id)).notes).toBe('Corrected');
  });
});

test('marking a resolved left item as left again reopens its issue', async () => {
  const {repository, event, bag, markLeft} = await createItems();
  const key = {kind: 'left_bag', recordId: bag.id};
  await markLeft(event.id, {bagIds: [bag.id]});
  await repository.resolveIssue(key, 'Reported');
  await markLeft(event.id, {bagIds: [bag.id], leftReason: 'Still there'});
  expect(await repository.getIssue(key)).toMatchObject({
    leftReason: 'Still there',
    resolvedAt: null,
    resolutionNote: null,
  });
});

test('listHandovers puts the most recent first', async () => {
  const {repository, event, handOverNewBag} = await createItems();
  const first = await handOverNewBag();
  const second = await handOverNewBag();
  expect(await repository.listHandovers(event.id)).toMatchObject([
    {id: second.id, isLatest: true, bagCount: 1},
    {id: first.id, isLatest: false, bagCount: 1},
  ]);
});

test('listRecentRecipients lists each once, most recent first', async () => {
  const {repository, handOverNewBag} = await createItems();
  for (const recipientName of ['Crew', 'Warden', 'Harbour', 'Crew']) {
    await handOverNewBag({recipientName});
  }
  expect(await repository.listRecentRecipients(2)).toEqual([
    {recipientName: 'Crew', recipientRole: null},
    {recipientName: 'Harbour', recipientRole: null},
  ]);
});

test('the checklist has open and left items but no handed-over ones', async () => {
  const {repository, event, section, selection, ...setup} = await createItems();
  await setup.markLeft(event.id, selection);
  await setup.handOverNewBag();
  await setup.addBag(section, {weight: null});
  expect(await repository.getHandoverChecklist(event.id)).toMatchObject({
    bags: [{status: 'open'}, {status: 'left_uncollected'}],
    hazards: [{status: 'left_uncollected'}],
  });
});
