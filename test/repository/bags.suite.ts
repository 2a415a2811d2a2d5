import {buildBag, buildKilograms} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {expectViolation} from './expectViolation';

describe('status', () => {
  test.each([
    [buildKilograms(3.5), 40, 'filled'],
    [buildKilograms(3.5), 0, 'filled'],
    [null, 40, 'open'],
    [buildKilograms(3.5), null, 'open'],
  ])('%j and %s pieces is %s', async (weight, pieceCount, status) => {
    const {repository, section, addBag} = await createActiveCleanup();
    const bag = await addBag(section, {weight, pieceCount});
    expect(await repository.getBag(bag.id)).toMatchObject({...bag, status});
  });

  test('returns to open when an edit removes the weight', async () => {
    const {repository, section, addBag} = await createActiveCleanup();
    const bag = await addBag(section);
    await repository.saveBag({...bag, weight: null});
    expect(await repository.getBag(bag.id)).toMatchObject({status: 'open'});
  });
});

test.each([
  ['weight', {tenths: 0, unit: 'kg'}],
  ['weight', {tenths: 501, unit: 'kg'}],
  ['weight', {tenths: 1103, unit: 'lb'}],
  ['pieceCount', -1],
  ['pieceCount', 10_001],
  ['label', 'x'.repeat(21)],
  ['sectionId', ''],
])('rejects %s %p', async (fieldPath, value) => {
  const {section, addBag} = await createActiveCleanup();
  await expectViolation(addBag(section, {[fieldPath]: value}), 'invalidInput', {
    fieldPath,
  });
});

test('creates one bag when the same input is saved twice at once', async () => {
  const {repository, event, section} = await createActiveCleanup();
  const bag = buildBag(section);
  await Promise.all([repository.saveBag(bag), repository.saveBag(bag)]);
  expect((await repository.countEventRecords(event.id)).bagCount).toBe(1);
});

describe('label', () => {
  test.each([
    ['B-001', ' b-001 '],
    ['Ä-1', 'ä-1'],
    ['Ä-1', 'A\u0308-1'],
    ['B-1', 'Ｂ-１'],
    ['B-001', 'B-\u200b001'],
  ])('%p blocks %p', async (storedLabel, label) => {
    const {section, addBag} = await createActiveCleanup();
    await addBag(section, {label: storedLabel});
    await expectViolation(addBag(section, {label}), 'duplicateLabel');
  });

  test('can be kept in an edit', async () => {
    const {repository, section, addBag} = await createActiveCleanup();
    const bag = {...(await addBag(section)), notes: 'Edited'};
    await repository.saveBag(bag);
    expect(await repository.getBag(bag.id)).toMatchObject(bag);
  });

  test('can be used again in another event', async () => {
    const {repository, section, ...setup} = await createActiveCleanup();
    await setup.addBag(section);
    const otherEvent = await setup.addActiveEvent();
    const bag = await setup.addBag(await setup.addSection(otherEvent.id));
    expect(await repository.getBag(bag.id)).toMatchObject({label: 'B-001'});
  });
});

describe('getNewBagDefaults', () => {
  const highestLabel = `B-${'9'.repeat(18)}`;

  test.each([
    [['Net', 'B-2x', 'AB-5', 'B-'], 'B-001'],
    [['B-009'], 'B-010'],
    [['B-999'], 'B-1000'],
    [['B-1000', 'B-999'], 'B-1001'],
    [['b-7', 'B-002'], 'B-008'],
    [['B-0000012'], 'B-013'],
    [['B-123456789012345677'], 'B-123456789012345678'],
    [[highestLabel], 'B-001'],
    [[highestLabel, `B-${'9'.repeat(17)}8`, 'B-004'], 'B-005'],
  ])('follows %p with %s', async (labels, expectedLabel) => {
    const {section, addBag} = await createActiveCleanup();
    for (const label of labels) {
      await addBag(section, {label});
    }
    expect((await addBag(section)).label).toBe(expectedLabel);
  });

  test('starts with the only section and mixed waste', async () => {
    const {repository, event, section} = await createActiveCleanup();
    expect(await repository.getNewBagDefaults(event.id)).toEqual({
      label: 'B-001',
      sectionId: section.id,
      wasteType: 'mixed',
    });
  });

  test('preselects none of several sections for the first bag', async () => {
    const {repository, event, addSection} = await createActiveCleanup();
    await addSection(event.id);
    expect((await repository.getNewBagDefaults(event.id)).sectionId).toBeNull();
  });

  test('repeats the section and type of the newest bag', async () => {
    const {repository, event, section, addSection, addBag} =
      await createActiveCleanup();
    const pier = await addSection(event.id);
    await addBag(section);
    await addBag(pier, {wasteType: 'metal'});
    expect(await repository.getNewBagDefaults(event.id)).toMatchObject({
      sectionId: pier.id,
      wasteType: 'metal',
    });
  });
});
