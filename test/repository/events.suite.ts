import {
  buildEvent,
  buildKilograms,
  buildSpot,
  createId,
} from '../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';
import {expectViolation} from './expectViolation';

async function listEventNames(repository, search = '') {
  const {rows} = await repository.listEvents(search, 50);
  return rows.map(row => row.name);
}

describe('saveEvent', () => {
  test('creates a planned event', async () => {
    const {repository, addEvent} = await createTestRepository();
    const event = await addEvent({place: 'Tràigh Mhòr'});
    expect(await repository.getEvent(event.id)).toMatchObject({
      ...event,
      status: 'planned',
    });
  });

  test('keeps the status and createdAt on an edit', async () => {
    const {repository, services, event} = await createActiveCleanup();
    const stored = await repository.getEvent(event.id);
    const updatedAt = '2026-04-19T10:00:00.000+02:00';
    services.clock.setTimestamp(updatedAt);
    await repository.saveEvent({...event, name: 'Renamed'});
    expect(await repository.getEvent(event.id)).toEqual({
      ...stored,
      name: 'Renamed',
      updatedAt,
    });
  });

  test('stores special characters as typed', async () => {
    const {repository, addEvent} = await createTestRepository();
    const text =
      "O'Neill's 100% <b>{{count}}</b> 🐢\n'); DROP TABLE events; --";
    const event = await addEvent({name: text, notes: text});
    expect(await repository.getEvent(event.id)).toMatchObject(event);
  });

  test.each([
    ['name', '   '],
    ['name', 'x'.repeat(81)],
    ['date', '2026-02-30'],
    ['notes', 'x'.repeat(5001)],
  ])('rejects an invalid %s (%#)', async (fieldPath, value) => {
    const {addEvent} = await createTestRepository();
    await expectViolation(addEvent({[fieldPath]: value}), 'invalidInput', {
      fieldPath,
    });
  });
});

describe('listEvents', () => {
  test('orders by date, then by the instant of creation', async () => {
    const {repository, services, addEvent} = await createTestRepository();
    await addEvent({name: 'Latest date', date: '2026-05-01'});
    services.clock.setTimestamp('2026-04-18T01:00:00.000-07:00');
    await addEvent({name: 'Created at 08:00 UTC'});
    services.clock.setTimestamp('2026-04-18T17:00:00.000+10:00');
    await addEvent({name: 'Created at 07:00 UTC'});
    expect(await listEventNames(repository)).toEqual([
      'Latest date',
      'Created at 08:00 UTC',
      'Created at 07:00 UTC',
    ]);
  });

  test.each([
    ['TRAIGH', ['Tràigh cleanup']],
    ['münchen', ['100% clean']],
    ['%', ['100% clean']],
    ['_', []],
    ["o'neill", ['Tràigh cleanup']],
  ])('searches the name and place for %s', async (search, expectedNames) => {
    const {repository, addEvent} = await createTestRepository();
    await addEvent({name: 'Tràigh cleanup', place: 'O’Neill Bay'});
    await addEvent({name: '100% clean', place: 'Munchen'});
    expect(await listEventNames(repository, search)).toEqual(expectedNames);
  });

  test('binds no empty string for a blank search', async () => {
    const {repository, services} = await createActiveCleanup();
    expect(await listEventNames(repository, ' ')).toHaveLength(1);
    expect(
      services.database.statements.flatMap(({parameters}) => parameters),
    ).not.toContain('');
  });

  test('finds an event by its edited name', async () => {
    const {repository, event} = await createActiveCleanup();
    await repository.saveEvent({...event, name: 'Autumn'});
    expect(await listEventNames(repository, 'autumn')).toEqual(['Autumn']);
  });

  test('totals the matches beyond the limit', async () => {
    const {repository, addEvent, addBag, section} = await createActiveCleanup();
    await addBag(section, {weight: buildKilograms(3.5)});
    await addEvent({date: '2026-05-01'});
    expect(await repository.listEvents('', 1)).toMatchObject({
      rows: [{date: '2026-05-01', weight: buildKilograms(0), sectionCount: 0}],
      total: {startedCount: 1, plannedCount: 1, weight: buildKilograms(3.5)},
    });
  });
});

describe('changeEventStatus', () => {
  test('follows each transition', async () => {
    const {repository, addEvent} = await createTestRepository();
    const {id} = await addEvent();
    for (const [transition, status] of [
      ['start', 'active'],
      ['finish', 'collection_done'],
      ['resume', 'active'],
      ['finish', 'collection_done'],
      ['close', 'closed'],
      ['reopen', 'collection_done'],
    ]) {
      await repository.changeEventStatus(id, transition);
      expect(await repository.getEvent(id)).toMatchObject({status});
    }
  });

  test.each(['start', 'resume', 'close', 'reopen'])(
    'rejects %s for an active event',
    async transition => {
      const {repository, event} = await createActiveCleanup();
      await expectViolation(
        repository.changeEventStatus(event.id, transition),
        'invalidStatusChange',
      );
    },
  );

  test('blocks close with the counts of what is missing', async () => {
    const {repository, event, section, addBag, addHazard} =
      await createActiveCleanup();
    await addBag(section);
    await addBag(section, {weight: null});
    await addHazard(section);
    await repository.changeEventStatus(event.id, 'finish');
    await expectViolation(
      repository.changeEventStatus(event.id, 'close'),
      'closeBlocked',
      {bagCount: 2, hazardCount: 2, sectionCount: 1},
    );
  });

  test('closes an event that has open issues', async () => {
    const {repository, event, section, ...setup} = await createActiveCleanup();
    const bag = await setup.addBag(section);
    await setup.markLeft(event.id, {bagIds: [bag.id]});
    await setup.addInspection(section.id, {spots: [buildSpot()]});
    await setup.closeEvent(event.id);
    expect(await repository.getEventOverview(event.id)).toMatchObject({
      event: {status: 'closed'},
      openIssueCount: 2,
    });
  });
});

describe('repeatEvent', () => {
  test('copies only section names, order, access and hazard notes', async () => {
    const {repository, event, addSection, addBag} = await createActiveCleanup();
    const copied = {name: 'Pier', accessNotes: 'Gate', hazardNotes: 'Tide'};
    const pier = {...copied, startCondition: 'Nets', pollutionLevel: 4};
    await addBag(await addSection(event.id, pier));
    const repeated = buildEvent();
    await repository.repeatEvent(event.id, repeated);
    expect(await repository.getEventRecords(repeated.id)).toMatchObject({
      event: {status: 'planned'},
      sections: [
        {name: 'North cove', sortOrder: 1},
        {
          ...copied,
          sortOrder: 2,
          startCondition: null,
          pollutionLevel: null,
          status: 'not_started',
        },
      ],
      bags: [],
    });
  });

  test('copies the sections once when called twice', async () => {
    const {repository, event} = await createActiveCleanup();
    const repeated = buildEvent();
    await repository.repeatEvent(event.id, repeated);
    await repository.repeatEvent(event.id, repeated);
    expect(await repository.listSections(repeated.id)).toHaveLength(1);
  });
});

test.each([
  'getEvent',
  'getEventOverview',
  'deleteEvent',
  'getBag',
  'getPhoto',
])('%s rejects an unknown ID', async method => {
  const {repository} = await createTestRepository();
  await expectViolation(repository[method](createId()), 'notFound');
});
