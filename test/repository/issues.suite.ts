import {buildKilograms, buildSpot} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {expectViolation} from './expectViolation';

/** One issue of each kind; the dangerous item is both unsecured and left. */
async function createIssues() {
  const cleanup = await createActiveCleanup();
  const {repository, event, section} = cleanup;
  const spot = buildSpot();
  await cleanup.addInspection(section.id, {spots: [spot]});
  const bag = await cleanup.addBag(section);
  const hazard = await cleanup.addHazard(section, {secured: false, count: 5});
  await cleanup.markLeft(event.id, {bagIds: [bag.id], hazardIds: [hazard.id]});
  return {
    ...cleanup,
    bag,
    hazard,
    keys: {
      unsecured_hazard: {kind: 'unsecured_hazard', recordId: hazard.id},
      left_hazard: {kind: 'left_hazard', recordId: hazard.id},
      left_bag: {kind: 'left_bag', recordId: bag.id},
      spot: {kind: 'spot', recordId: spot.id},
    },
    /** The count in the events list, the overview and the summary. */
    async listOpenCounts() {
      return [
        (await repository.listEvents('', 1)).rows[0].openIssueCount,
        (await repository.getEventOverview(event.id)).openIssueCount,
        (await repository.getEventSummary(event.id)).openIssues.length,
      ];
    },
  };
}

test('lists unsecured items, left items, then spots', async () => {
  const {repository, event, keys} = await createIssues();
  const common = {sectionName: 'North cove', resolvedAt: null};
  const leftReason = 'Too heavy to carry';
  expect(await repository.listIssues(event.id)).toMatchObject([
    {...common, ...keys.unsecured_hazard, category: 'sharps', count: 5},
    {...common, ...keys.left_hazard, leftReason},
    {
      ...common,
      ...keys.left_bag,
      leftReason,
      label: 'B-001',
      weight: buildKilograms(3.5),
    },
    {...common, ...keys.spot, spotType: 'scattered_small'},
  ]);
});

test('counts records, and an unsecured left item twice', async () => {
  const {listOpenCounts} = await createIssues();
  expect(await listOpenCounts()).toEqual([4, 4, 4]);
});

test('does not count a section that needs recleaning', async () => {
  const {repository, event, section, addInspection} =
    await createActiveCleanup();
  await addInspection(section.id, {result: 'needs_recleaning'});
  expect((await repository.getEventOverview(event.id)).openIssueCount).toBe(0);
});

describe.each(['unsecured_hazard', 'left_hazard', 'left_bag', 'spot'])(
  'an issue of kind %s',
  kind => {
    test('is resolved alone and stays listed', async () => {
      const {repository, event, keys, listOpenCounts} = await createIssues();
      await repository.resolveIssue(keys[kind], 'Reported');
      expect(await listOpenCounts()).toEqual([3, 3, 3]);
      const issues = await repository.listIssues(event.id);
      expect(issues.filter(issue => issue.resolvedAt)).toMatchObject([{kind}]);
    });

    test('restores its record when it is reopened', async () => {
      const {repository, event, keys} = await createIssues();
      const records = await repository.getEventRecords(event.id);
      await repository.resolveIssue(keys[kind], 'Reported');
      await repository.reopenIssue(keys[kind]);
      expect(await repository.getEventRecords(event.id)).toEqual(records);
    });
  },
);

describe('a left item', () => {
  test.each(['left_bag', 'left_hazard'])('%s needs a note', async kind => {
    const {repository, keys} = await createIssues();
    await expectViolation(
      repository.resolveIssue(keys[kind], ' '),
      'resolutionNoteRequired',
    );
  });

  test('keeps its status and the totals when it is resolved', async () => {
    const {repository, event, bag, keys} = await createIssues();
    const {totals} = await repository.getEventOverview(event.id);
    await repository.resolveIssue(keys.left_bag, 'Reported');
    expect(await repository.getBag(bag.id)).toMatchObject({
      status: 'left_uncollected',
      resolutionNote: 'Reported',
    });
    expect((await repository.getEventOverview(event.id)).totals).toEqual(
      totals,
    );
  });
});

describe('an unsecured item', () => {
  async function createUnsecuredItem() {
    const {repository, event, hazard, keys, addHandover} = await createIssues();
    return {
      repository,
      hazard,
      handOver: () => addHandover(event.id, {hazardIds: [hazard.id]}),
      resolve: () => repository.resolveIssue(keys.unsecured_hazard, null),
      reopen: () => repository.reopenIssue(keys.unsecured_hazard),
      getIssue: () => repository.getIssue(keys.unsecured_hazard),
      getHazard: () => repository.getHazard(hazard.id),
    };
  }

  test('becomes secured when it is resolved', async () => {
    const {resolve, getHazard} = await createUnsecuredItem();
    await resolve();
    expect(await getHazard()).toMatchObject({
      secured: true,
      unsecuredResolvedAt: expect.any(String),
    });
  });

  test('stays an open issue when it is handed over', async () => {
    const {handOver, getIssue} = await createUnsecuredItem();
    await handOver();
    expect((await getIssue()).resolvedAt).toBeNull();
  });

  test('stays unsecured when it is resolved after the handover', async () => {
    const {handOver, resolve, getHazard} = await createUnsecuredItem();
    await handOver();
    await resolve();
    expect(await getHazard()).toMatchObject({
      secured: false,
      unsecuredResolvedAt: expect.any(String),
    });
  });

  test('can be reopened if it was handed over unsecured', async () => {
    const {handOver, resolve, reopen, getIssue} = await createUnsecuredItem();
    await handOver();
    await resolve();
    await reopen();
    expect((await getIssue()).resolvedAt).toBeNull();
  });

  test('cannot be reopened if it was handed over secured', async () => {
    const {handOver, resolve, reopen} = await createUnsecuredItem();
    await resolve();
    await handOver();
    await expectViolation(reopen(), 'itemHandedOver');
  });

  test('is flagged in its row until it is resolved', async () => {
    const {handOver, resolve, getHazard} = await createUnsecuredItem();
    await handOver();
    expect((await getHazard()).isUnsecuredIssueOpen).toBe(true);
    await resolve();
    expect((await getHazard()).isUnsecuredIssueOpen).toBe(false);
  });

  test('is open again when that handover is undone', async () => {
    const {repository, handOver, resolve, getIssue} =
      await createUnsecuredItem();
    const {id} = await handOver();
    await resolve();
    await repository.undoHandover(id);
    expect((await getIssue()).resolvedAt).toBeNull();
  });

  test('stays resolved after an undo if it was secured first', async () => {
    const {repository, handOver, resolve, getIssue} =
      await createUnsecuredItem();
    await resolve();
    await repository.undoHandover((await handOver()).id);
    expect((await getIssue()).resolvedAt).not.toBeNull();
  });

  test('is open again when it is edited to unsecured', async () => {
    const {repository, hazard, resolve, getIssue} = await createUnsecuredItem();
    await resolve();
    await repository.saveHazard({...hazard, secured: false});
    expect((await getIssue()).resolvedAt).toBeNull();
  });

  test('is no issue once it is edited to secured', async () => {
    const {repository, hazard, getIssue} = await createUnsecuredItem();
    await repository.saveHazard({...hazard, secured: true});
    await expectViolation(getIssue(), 'notFound');
  });
});
