import {buildKilograms} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';

function toAmount(bagCount, kilograms, pieceCount, caveatCounts = {}) {
  return {
    bagCount,
    weight: buildKilograms(kilograms),
    pieceCount,
    unweighedCount: 0,
    uncountedCount: 0,
    weightEstimateCount: 0,
    pieceEstimateCount: 0,
    ...caveatCounts,
  };
}

const UNMEASURED = {unweighedCount: 1, uncountedCount: 1};

async function createReport() {
  const {repository, event, section, addBag, addHazard, ...setup} =
    await createActiveCleanup();
  const pier = await setup.addSection(event.id, {name: 'Pier'});
  await setup.addSection(event.id, {name: 'Dunes'});
  const handed = await addBag(section, {
    weight: buildKilograms(3.5),
    pieceCount: 10,
  });
  await addBag(pier, {
    wasteType: 'metal',
    weight: buildKilograms(4),
    pieceCount: null,
  });
  await addBag(pier, {weight: null, pieceCount: 7});
  const left = await addBag(pier, {
    wasteType: 'wood',
    weight: buildKilograms(50),
  });
  const sharps = await addHazard(section, {category: 'sharps', count: 2});
  await addHazard(pier, {category: 'sharps', count: 3});
  await addHazard(pier, {category: 'battery', count: 4});
  await setup.addHandover(event.id, {bagIds: [handed.id]});
  await setup.addHandover(event.id, {hazardIds: [sharps.id]});
  await setup.markLeft(event.id, {bagIds: [left.id]});
  return repository.getEventReport(event.id);
}

test('splits the totals by status and keeps left bags apart', async () => {
  const {summary} = await createReport();
  expect(summary.totals).toEqual({
    collected: toAmount(3, 7.5, 17, UNMEASURED),
    handedOver: toAmount(1, 3.5, 10),
    waiting: toAmount(2, 4, 7, UNMEASURED),
    left: toAmount(1, 50, 40),
    unmeasuredCount: 2,
  });
});

test('totals collected bags by waste type, heaviest first', async () => {
  const {summary} = await createReport();
  expect(summary.wasteTypes).toEqual([
    {wasteType: 'metal', ...toAmount(1, 4, 0, {uncountedCount: 1})},
    {wasteType: 'plastic', ...toAmount(2, 3.5, 17, {unweighedCount: 1})},
  ]);
});

test('totals collected bags for every section, in order', async () => {
  const {summary} = await createReport();
  expect(summary.sections).toMatchObject([
    {name: 'North cove', ...toAmount(1, 3.5, 10)},
    {name: 'Pier', leftBagCount: 1, ...toAmount(2, 4, 7, UNMEASURED)},
    {name: 'Dunes', ...toAmount(0, 0, 0)},
  ]);
});

test('sums dangerous items by category, largest first', async () => {
  const {summary} = await createReport();
  expect(summary.hazardCategories).toEqual([
    {category: 'sharps', count: 5, leftCount: 0},
    {category: 'battery', count: 4, leftCount: 0},
  ]);
});

test('lists the handovers of a report oldest first', async () => {
  const {handovers} = await createReport();
  expect(handovers).toMatchObject([
    {sequenceNumber: 1, bagCount: 1, hazardPieceCount: 0},
    {sequenceNumber: 2, bagCount: 0, hazardPieceCount: 2},
  ]);
});

test('sums ten bags of 0.1 kg to exactly 1.0 kg', async () => {
  const {repository, event, section, addBag} = await createActiveCleanup();
  for (let index = 0; index < 10; index += 1) {
    await addBag(section, {weight: buildKilograms(0.1)});
  }
  const {totals} = await repository.getEventOverview(event.id);
  expect(totals.collected.weight).toEqual(buildKilograms(1));
});

test('counts an unweighed left bag apart from the collected ones', async () => {
  const {repository, event, section, addBag, markLeft} =
    await createActiveCleanup();
  const net = await addBag(section, {weight: null});
  await markLeft(event.id, {bagIds: [net.id]});
  const {totals} = await repository.getEventOverview(event.id);
  expect(totals).toMatchObject({
    collected: {unweighedCount: 0},
    left: {unweighedCount: 1},
    unmeasuredCount: 0,
  });
});
