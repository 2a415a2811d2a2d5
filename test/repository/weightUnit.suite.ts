import {buildKilograms, buildPounds} from '../support/builders';
import {
  createActiveCleanup,
  createPoundsCleanup,
} from '../support/testRepository';
import {expectViolation} from './expectViolation';

test('returns a weight in pounds as it was saved', async () => {
  const {repository, section, addBag} = await createPoundsCleanup();
  const {id} = await addBag(section, {weight: buildPounds(110.2)});
  expect((await repository.getBag(id)).weight).toEqual(buildPounds(110.2));
});

test('gives every total of an event its unit', async () => {
  const {repository, event, section, addBag, addHandover} =
    await createPoundsCleanup();
  const weight = buildPounds(10);
  const bag = await addBag(section, {weight});
  await addHandover(event.id, {bagIds: [bag.id]});
  expect(await repository.getEventReport(event.id)).toMatchObject({
    summary: {
      totals: {collected: {weight}, waiting: {weight: buildPounds(0)}},
      wasteTypes: [{weight}],
      sections: [{weight}],
    },
    handovers: [{weight}],
  });
});

test('rejects a weight in another unit than that of the event', async () => {
  const {section, addBag} = await createPoundsCleanup();
  await expectViolation(
    addBag(section, {weight: buildKilograms(7)}),
    'weightUnitMismatch',
  );
});

test('rejects a change of unit while a bag is weighed', async () => {
  const {repository, event, section, addBag} = await createActiveCleanup();
  await addBag(section);
  await expectViolation(
    repository.saveEvent({...event, weightUnit: 'lb'}),
    'weightUnitFixed',
  );
});

test('allows a change of unit while every bag is unweighed', async () => {
  const {repository, event, section, addBag} = await createActiveCleanup();
  await addBag(section, {weight: null});
  await repository.saveEvent({...event, weightUnit: 'lb'});
  expect((await repository.getEvent(event.id)).weightUnit).toBe('lb');
});

test('totals the events list in the unit of the latest event', async () => {
  const {repository, section, addBag, addActiveEvent, addSection} =
    await createPoundsCleanup();
  for (let index = 0; index < 10; index += 1) {
    await addBag(section, {weight: buildPounds(100)});
  }
  const latestEvent = await addActiveEvent({date: '2026-05-01'});
  await addBag(await addSection(latestEvent.id), {weight: buildKilograms(1)});
  expect(await repository.listEvents('', 10)).toMatchObject({
    rows: [{weight: buildKilograms(1)}, {weight: buildPounds(1000)}],
    total: {startedCount: 2, weight: buildKilograms(454.6)},
  });
});
