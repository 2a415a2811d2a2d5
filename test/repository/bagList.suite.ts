import {EMPTY_BAG_FILTER} from '../../models/bag';
import {buildKilograms} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';

async function createBags() {
  const cleanup = await createActiveCleanup();
  const {repository, event, section, addBag} = cleanup;
  const pier = await cleanup.addSection(event.id, {name: 'Pier'});
  const open = await addBag(section, {label: 'Öl_1', weight: null});
  const filled = await addBag(pier, {label: '50%', wasteType: 'metal'});
  const handed = await addBag(pier, {label: 'B-1', weight: buildKilograms(1)});
  const left = await addBag(section, {label: 'B-2', pieceCount: null});
  await cleanup.addHandover(event.id, {bagIds: [handed.id]});
  await cleanup.markLeft(event.id, {bagIds: [left.id]});

  async function listLabels(filter) {
    const {rows} = await repository.listBags(
      event.id,
      {...EMPTY_BAG_FILTER, ...filter},
      50,
    );
    return rows.map(row => row.label);
  }

  return {repository, event, pier, open, filled, left, listLabels};
}

test.each([
  [{}, ['B-2', 'B-1', '50%', 'Öl_1']],
  [{wasteType: 'metal'}, ['50%']],
  [{status: 'handed_over'}, ['B-1']],
  [{status: 'waiting'}, ['50%', 'Öl_1']],
  [{search: ' OL'}, ['Öl_1']],
  [{search: '%'}, ['50%']],
  [{search: '_'}, ['Öl_1']],
  [{search: 'b-', status: 'left_uncollected'}, ['B-2']],
])('lists the matches of %j, newest first', async (filter, expectedLabels) => {
  const {listLabels} = await createBags();
  expect(await listLabels(filter)).toEqual(expectedLabels);
});

test('filters by section', async () => {
  const {listLabels, pier} = await createBags();
  expect(await listLabels({sectionId: pier.id})).toEqual(['B-1', '50%']);
});

test('totals the matches beyond the limit, without left bags', async () => {
  const {repository, event} = await createBags();
  expect(
    await repository.listBags(event.id, EMPTY_BAG_FILTER, 1),
  ).toMatchObject({
    rows: [expect.objectContaining({label: 'B-2', sectionName: 'North cove'})],
    matchCount: 4,
    leftCount: 1,
    weight: buildKilograms(4.5),
    pieceCount: 120,
  });
});

test('excludes handed-over bags from the movable ones', async () => {
  const {repository, event, open, filled, left} = await createBags();
  expect(
    await repository.listMovableBagIds(event.id, EMPTY_BAG_FILTER),
  ).toEqual([left.id, filled.id, open.id]);
});

test('omits a left bag from the unmeasured bags', async () => {
  const {repository, event, open} = await createBags();
  expect(await repository.listUnmeasuredBagIds(event.id)).toEqual([open.id]);
});

test('lists an unmeasured left bag when its ID is requested', async () => {
  const {repository, event, filled, left} = await createBags();
  expect(
    await repository.listUnmeasuredBagIds(event.id, [filled.id, left.id]),
  ).toEqual([left.id]);
});

test.each([
  ['b7', ['B-007']],
  ['B 07', ['B-007']],
  ['b-7', ['B-007']],
  ['B199', ['B-199']],
  ['n14', ['N-014']],
  ['b-0', ['B-070', 'B-007']],
  ['7', ['B-070', 'B-007']],
])('the search %p finds %j', async (search, expectedLabels) => {
  const {repository, event, section, addBag} = await createActiveCleanup();
  for (const label of ['B-007', 'B-070', 'B-199', 'N-014']) {
    await addBag(section, {label});
  }
  const {rows} = await repository.listBags(
    event.id,
    {...EMPTY_BAG_FILTER, search},
    50,
  );
  expect(rows.map(row => row.label)).toEqual(expectedLabels);
});
