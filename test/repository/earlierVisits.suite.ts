import {buildSpot} from '../support/builders';
import {expectAtomicWrite} from '../support/faultInjection';
import {createTestRepository} from '../support/testRepository';
import {expectViolation} from './expectViolation';

const JANUARY = {date: '2026-01-10', place: 'Seal Cove'};
const FEBRUARY = {date: '2026-02-14', place: 'Seal Cove'};

/** An active event whose one section has a bag that is left uncollected. */
async function addVisit(context, overrides, sectionName = 'North cove') {
  const event = await context.addActiveEvent(overrides);
  const section = await context.addSection(event.id, {name: sectionName});
  const bag = await context.addBag(section);
  await context.markLeft(event.id, {bagIds: [bag.id]});
  return {event, section, key: {kind: 'left_bag', recordId: bag.id}};
}

async function countEarlierIssues(firstEvent, secondEvent) {
  const context = await createTestRepository();
  await addVisit(context, firstEvent);
  const {event} = await addVisit(context, secondEvent);
  return (await context.repository.listEarlierIssues(event.id, null)).length;
}

describe('an earlier visit', () => {
  test.each([
    ['the same folded place', {place: ' séal  cove', name: 'Other'}, {}],
    ['the same name and no place', {place: null}, {place: null}],
    ['the same name, for an event without a place', {}, {place: null}],
    ['the same date and an earlier creation', {date: FEBRUARY.date}, {}],
  ])('is an event with %s', async (_name, first, second) => {
    expect(
      await countEarlierIssues(
        {...JANUARY, ...first},
        {...FEBRUARY, ...second},
      ),
    ).toBe(1);
  });

  test.each([
    ['another place', {place: 'Gull Bay'}, {}],
    ['a later date', {date: '2026-03-01'}, {}],
    ['another name and no place', {place: null, name: 'Other'}, {place: null}],
    ['the same name and no place, for an event with one', {place: null}, {}],
  ])('is not an event with %s', async (_name, first, second) => {
    expect(
      await countEarlierIssues(
        {...JANUARY, ...first},
        {...FEBRUARY, ...second},
      ),
    ).toBe(0);
  });
});

test('a name that two places share links only the events without a place', async () => {
  const context = await createTestRepository();
  await addVisit(context, JANUARY);
  await addVisit(context, {...JANUARY, place: 'Gull Bay'});
  const {key} = await addVisit(context, {...JANUARY, place: null});
  const {event} = await addVisit(context, {...FEBRUARY, place: null});

  expect(
    await context.repository.listEarlierIssues(event.id, null),
  ).toMatchObject([key]);
});

describe('isSamePlace', () => {
  test.each([
    [['Spring', 'Gull Bay'], ['Winter', 'gúll  bay'], true],
    [['Spring', 'Gull Bay'], ['Spring', 'Gul Bay'], false],
    [['Spring', 'Gull Bay'], ['Spring', null], false],
    [['Spring', null], ['spring', 'Gull Bay'], true],
    [['Spring ', ' '], ['spring', 'Gull Bay'], true],
    [['Spring', null], ['Winter', null], false],
  ])('of %j and %j is %s', async (visit, earlier, expected) => {
    const {repository, addEvent} = await createTestRepository();
    const toNames = ([name, place]) => ({name, place});
    const {id} = await addEvent(toNames(earlier));

    expect(await repository.isSamePlace(toNames(visit), id)).toBe(expected);
  });

  test('is false without a place when two places share the name', async () => {
    const {repository, addEvent} = await createTestRepository();
    const {id, name} = await addEvent({place: 'Gull Bay'});
    await addEvent({place: 'Seal Cove'});

    expect(await repository.isSamePlace({name, place: null}, id)).toBe(false);
  });
});

test('a renamed place no longer links its event', async () => {
  const context = await createTestRepository();
  const january = await addVisit(context, JANUARY);
  const {event} = await addVisit(context, FEBRUARY);

  await context.repository.saveEvent({...january.event, place: 'Gull Bay'});

  expect(await context.repository.listEarlierIssues(event.id, null)).toEqual(
    [],
  );
});

test('a renamed section takes the issues of its new name', async () => {
  const context = await createTestRepository();
  const {repository} = context;
  await addVisit(context, JANUARY);
  const {key} = await addVisit(context, JANUARY, 'Pier');
  const {event, section} = await addVisit(context, FEBRUARY);

  await repository.saveSection({...section, name: 'Pier', newPhotos: []});

  expect(
    await repository.listEarlierIssues(event.id, section.id),
  ).toMatchObject([key]);
});

test('lists the open issues of every kind, with their date', async () => {
  const context = await createTestRepository();
  const {repository} = context;
  const {section, key} = await addVisit(context, JANUARY);
  await context.addHazard(section, {secured: false});
  await context.addInspection(section.id, {spots: [buildSpot()]});
  await repository.resolveIssue(key, 'Collected by the council');
  const {event} = await addVisit(context, FEBRUARY);

  expect(await repository.listEarlierIssues(event.id, null)).toMatchObject([
    {kind: 'unsecured_hazard', eventDate: JANUARY.date},
    {kind: 'spot', eventDate: JANUARY.date},
  ]);
});

test('counts earlier issues apart from those of the event', async () => {
  const context = await createTestRepository();
  await addVisit(context, JANUARY);
  await addVisit(context, JANUARY);
  const {event} = await addVisit(context, FEBRUARY);

  expect(await context.repository.getEventSummary(event.id)).toMatchObject({
    openIssueCount: 1,
    earlierIssues: {length: 2},
  });
});

test('matches sections by their folded name', async () => {
  const context = await createTestRepository();
  const {key} = await addVisit(context, JANUARY, 'NORTH  cove');
  await addVisit(context, JANUARY, 'Pier');
  const {event, section} = await addVisit(context, FEBRUARY);

  expect(
    await context.repository.listEarlierIssues(event.id, section.id),
  ).toMatchObject([key]);
});

describe('resolveIssueOfClosedEvent', () => {
  async function addClosedVisit(context) {
    const visit = await addVisit(context, JANUARY);
    await context.closeEvent(visit.event.id);
    return visit;
  }

  test('resolves the issue and leaves the event closed', async () => {
    const context = await createTestRepository();
    const {event, key} = await addClosedVisit(context);

    await context.repository.resolveIssueOfClosedEvent(key, 'Dug out');

    expect(await context.repository.getEventOverview(event.id)).toMatchObject({
      event: {status: 'closed'},
      openIssueCount: 0,
    });
  });

  test('leaves the event closed when the note is missing', async () => {
    const context = await createTestRepository();
    const {repository} = context;
    const {event, key} = await addClosedVisit(context);

    await expectViolation(
      repository.resolveIssueOfClosedEvent(key, null),
      'resolutionNoteRequired',
    );

    expect((await repository.getEvent(event.id)).status).toBe('closed');
  });

  test('resolves the issue of an event that was restored with a waiting bag', async () => {
    const context = await createTestRepository();
    const {repository, services} = context;
    const {event, section, key} = await addVisit(context, JANUARY);
    await context.addBag(section);
    await services.database.executeSql("UPDATE events SET status = 'closed'");

    await repository.resolveIssueOfClosedEvent(key, 'Dug out');

    expect(await repository.getEventOverview(event.id)).toMatchObject({
      event: {status: 'closed'},
      openIssueCount: 0,
    });
  });

  test('is atomic', () =>
    expectAtomicWrite(async context => {
      const {key} = await addClosedVisit(context);
      return () => context.repository.resolveIssueOfClosedEvent(key, 'Dug out');
    }));
});
