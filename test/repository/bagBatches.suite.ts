import {EMPTY_BAG_FILTER} from '../../models/bag';
import {
  buildBag,
  buildKilograms,
  buildPounds,
  createId,
} from '../support/builders';
import {expectAtomicWrite} from '../support/faultInjection';
import {createActiveCleanup} from '../support/testRepository';
import {expectViolation} from './expectViolation';

function buildBatch(section, overrides = {}) {
  return {
    id: createId(),
    eventId: section.eventId,
    sectionId: section.id,
    wasteType: 'plastic',
    notes: null,
    bagCount: 14,
    weight: buildKilograms(86),
    pieceCount: 600,
    ...overrides,
  };
}

async function createCleanup() {
  const cleanup = await createActiveCleanup();
  const {repository, event, section} = cleanup;
  return {
    ...cleanup,
    addBatch: overrides =>
      repository.addBagBatch(buildBatch(section, overrides)),
    listBags: async () => (await repository.getEventRecords(event.id)).bags,
  };
}

describe('addBagBatch', () => {
  test('stores shares that add up to the totals exactly', async () => {
    const {repository, event, addBatch} = await createCleanup();
    await addBatch();
    const {totals} = await repository.getEventOverview(event.id);
    expect(totals.collected).toMatchObject({
      bagCount: 14,
      weight: buildKilograms(86),
      pieceCount: 600,
    });
  });

  test('stores shares that differ by at most a tenth and a piece', async () => {
    const {addBatch, listBags} = await createCleanup();
    await addBatch({bagCount: 3, weight: buildKilograms(10), pieceCount: 2});
    expect(await listBags()).toMatchObject([
      {weight: buildKilograms(3.4), pieceCount: 1, status: 'filled'},
      {weight: buildKilograms(3.3), pieceCount: 1, status: 'filled'},
      {weight: buildKilograms(3.3), pieceCount: 0, status: 'filled'},
    ]);
  });

  test('takes the next free labels', async () => {
    const {section, addBag, addBatch, listBags} = await createCleanup();
    await addBag(section, {label: 'B-998'});
    await addBatch({bagCount: 2});
    expect((await listBags()).map(bag => bag.label)).toEqual([
      'B-998',
      'B-999',
      'B-1000',
    ]);
  });

  test('marks only the shares of a given total as estimated', async () => {
    const {addBatch, listBags} = await createCleanup();
    await addBatch({bagCount: 2, pieceCount: null});
    const expected = {isWeightEstimated: true, isPieceCountEstimated: false};
    expect(await listBags()).toMatchObject([expected, expected]);
  });

  test('adds open bags without totals', async () => {
    const {addBatch, listBags} = await createCleanup();
    await addBatch({bagCount: 2, weight: null, pieceCount: null});
    const expected = {status: 'open', weight: null, isWeightEstimated: false};
    expect(await listBags()).toMatchObject([expected, expected]);
  });

  test.each([
    ['bagCount', {bagCount: 1, weight: null}],
    ['bagCount', {bagCount: 201}],
    ['weight', {bagCount: 2, weight: buildKilograms(100.1)}],
    ['weight', {bagCount: 14, weight: buildKilograms(1.3)}],
    ['pieceCount', {bagCount: 2, pieceCount: 20_001}],
  ])('rejects the %s of %j', async (fieldPath, overrides) => {
    const {addBatch} = await createCleanup();
    await expectViolation(addBatch(overrides), 'invalidInput', {fieldPath});
  });

  test('rejects a total in another unit', async () => {
    const {addBatch} = await createCleanup();
    await expectViolation(
      addBatch({weight: buildPounds(86)}),
      'weightUnitMismatch',
    );
  });

  test('adds the bags once when the same input is saved twice', async () => {
    const {addBatch, listBags} = await createCleanup();
    const id = createId();
    await Promise.all([addBatch({id}), addBatch({id})]);
    expect(await listBags()).toHaveLength(14);
  });

  test('adds 200 bags with at most 25 statements', async () => {
    const {services, addBatch, listBags} = await createCleanup();
    services.database.statements.length = 0;
    await addBatch({bagCount: 200});
    expect(services.database.statements.length).toBeLessThanOrEqual(25);
    expect(await listBags()).toHaveLength(200);
  });

  test('is atomic', () =>
    expectAtomicWrite(async ({repository, addActiveEvent, addSection}) => {
      const batch = buildBatch(await addSection((await addActiveEvent()).id));
      return () => repository.addBagBatch(batch);
    }));
});

describe('an estimate', () => {
  async function editFirstShare(changes) {
    const {repository, addBatch, listBags} = await createCleanup();
    await addBatch();
    const [bag] = await listBags();
    await repository.saveBag({...bag, ...changes});
    return repository.getBag(bag.id);
  }

  test('ends for the measurement that is changed', async () => {
    expect(await editFirstShare({weight: buildKilograms(7)})).toMatchObject({
      isWeightEstimated: false,
      isPieceCountEstimated: true,
    });
  });

  test('ends for the measurement that is confirmed', async () => {
    expect(await editFirstShare({isPieceCountEstimated: false})).toMatchObject({
      isWeightEstimated: true,
      isPieceCountEstimated: false,
    });
  });

  test('outlasts a change of another field', async () => {
    expect(await editFirstShare({notes: 'Wet'})).toMatchObject({
      isWeightEstimated: true,
      isPieceCountEstimated: true,
    });
  });
});

describe('splitBag', () => {
  const weight = buildKilograms(120);

  test('saves a 120 kg net as three bags, the first with its label', async () => {
    const {repository, section, listBags} = await createCleanup();
    await repository.splitBag(
      buildBag(section, {label: 'Net', weight, notes: 'Ghost net'}),
    );
    const share = {
      weight: buildKilograms(40),
      isWeightEstimated: true,
      notes: 'Ghost net',
    };
    expect(await listBags()).toMatchObject([
      {...share, label: 'Net'},
      {...share, label: 'B-001'},
      {...share, label: 'B-002'},
    ]);
  });

  test('counts no part of a left bag as collected', async () => {
    const {repository, event, section, addBag, markLeft} =
      await createCleanup();
    const bag = await addBag(section, {weight: null});
    await markLeft(event.id, {bagIds: [bag.id]});
    await repository.splitBag({...bag, weight});
    const {totals} = await repository.getEventOverview(event.id);
    expect(totals).toMatchObject({
      collected: {bagCount: 0},
      left: {bagCount: 3, weight},
    });
  });

  test('rejects a stored bag after collection is finished', async () => {
    const {repository, event, section, addBag} = await createCleanup();
    const bag = await addBag(section, {weight: null});
    await repository.changeEventStatus(event.id, 'finish');
    await expectViolation(
      repository.splitBag({...bag, weight}),
      'collectionFinished',
    );
  });
});

describe('deleteBags', () => {
  test('deletes every bag of a batch and resets its section', async () => {
    const {repository, event, section, addBatch, listBags} =
      await createCleanup();
    await addBatch();
    await repository.deleteBags(
      event.id,
      await repository.listMovableBagIds(event.id, EMPTY_BAG_FILTER),
    );
    expect(await listBags()).toEqual([]);
    expect((await repository.getSectionRow(section.id)).status).toBe(
      'not_started',
    );
  });

  test('rejects a selection with a handed-over bag', async () => {
    const {repository, event, section, addBag, addHandover} =
      await createCleanup();
    const bagIds = [(await addBag(section)).id, (await addBag(section)).id];
    await addHandover(event.id, {bagIds: bagIds.slice(1)});
    await expectViolation(
      repository.deleteBags(event.id, bagIds),
      'itemHandedOver',
    );
  });
});
