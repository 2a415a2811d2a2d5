import {EMPTY_BAG_FILTER} from '../../models/bag';
import {createId} from '../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';
import {createCompleteCleanup} from './completeCleanup';
import {expectViolation} from './expectViolation';

async function createRecords() {
  const {repository, event} = await createCompleteCleanup();
  return repository.getEventRecords(event.id);
}

test('reads back the inserted records unchanged', async () => {
  const records = await createRecords();
  const {repository} = await createTestRepository();
  await repository.insertEventRecords([records]);
  expect(await repository.getEventRecords(records.event.id)).toEqual(records);
});

test('derives the search keys and label keys', async () => {
  const records = await createRecords();
  const {repository, addBag} = await createTestRepository();
  await repository.insertEventRecords([records]);
  const {id} = records.event;
  const filter = {...EMPTY_BAG_FILTER, search: 'b-002'};
  expect((await repository.listEvents('SPRING', 1)).rows).toHaveLength(1);
  expect((await repository.listBags(id, filter, 1)).matchCount).toBe(1);
  expect((await repository.getNewBagDefaults(id)).label).toBe('B-003');
  await expectViolation(
    addBag(records.sections[0], {label: 'b-001'}),
    'duplicateLabel',
  );
});

test('inserts no event when a later one is rejected', async () => {
  const records = await createRecords();
  const {repository} = await createTestRepository();
  await expectViolation(
    repository.insertEventRecords([records, records]),
    'invalidInput',
  );
  expect(await repository.listAllEventRecords()).toEqual([]);
});

describe('rejects inconsistent records', () => {
  const TIME = '2026-04-18T12:00:00.000+02:00';

  // bags[0] and hazards[0] are handed over; bags[1] is left and unweighed.
  test.each([
    ['bags', 0, {sectionId: createId()}],
    ['bags', 0, {handoverId: createId()}],
    ['bags', 0, {handoverId: null}],
    ['bags', 0, {status: 'filled'}],
    ['bags', 0, {status: 'open', handoverId: null}],
    ['bags', 0, {weight: null}],
    ['bags', 0, {leftReason: 'Tide'}],
    ['bags', 0, {resolvedAt: TIME, resolutionNote: 'Reported'}],
    ['bags', 1, {leftReason: null}],
    ['bags', 1, {status: 'filled', leftReason: null}],
    ['bags', 1, {resolvedAt: TIME}],
    ['bags', 1, {label: 'b-001'}],
    ['hazards', 0, {status: 'recorded'}],
    [
      'hazards',
      0,
      {status: 'recorded', handoverId: null, unsecuredResolvedAt: TIME},
    ],
    ['inspections', 0, {sectionId: createId()}],
    ['spots', 0, {inspectionId: createId()}],
    ['spots', 0, {resolved: true}],
    ['photos', 0, {ownerId: createId()}],
    ['photos', 1, {ownerId: createId()}],
    ['photos', 1, {ownerType: 'spot'}],
    ['photos', 2, {ownerId: createId()}],
    ['photos', 3, {ownerType: 'inspection'}],
  ])('%s[%i] with %j', async (table, index, changes) => {
    const records = await createRecords();
    Object.assign(records[table][index], changes);
    const {repository} = await createTestRepository();
    await expectViolation(
      repository.insertEventRecords([records]),
      'invalidInput',
      {fieldPath: table},
    );
  });

  test.each(['handovers', 'inspections', 'photos'])(
    'a second row in %s with the same sequence number or file',
    async table => {
      const records = await createRecords();
      records[table].push({...records[table][0], id: createId()});
      const {repository} = await createTestRepository();
      await expectViolation(
        repository.insertEventRecords([records]),
        'invalidInput',
        {fieldPath: table},
      );
    },
  );

  test.each([
    ['bags', 1, section => ({sectionId: section.id})],
    ['bags', 1, ({id, eventId}) => ({sectionId: id, eventId})],
    ['hazards', 0, section => ({sectionId: section.id})],
    ['inspections', 0, section => ({sectionId: section.id})],
    ['photos', 0, ({id}) => ({sectionId: id, ownerId: id})],
  ])(
    '%s[%i] in a section of another event (%#)',
    async (table, index, getChanges) => {
      const records = await createRecords();
      const {repository, section} = await createActiveCleanup();
      Object.assign(records[table][index], getChanges(section));
      await expectViolation(
        repository.insertEventRecords([records]),
        'invalidInput',
        {fieldPath: table},
      );
    },
  );
});

test('does not report a full disk as invalid input', async () => {
  const records = await createRecords();
  const {repository, services} = await createTestRepository();
  services.database.failStatement(/INSERT INTO bags/);
  await expect(repository.insertEventRecords([records])).rejects.toThrow(
    'disk is full',
  );
});
