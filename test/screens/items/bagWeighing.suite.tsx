import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {createActiveCleanup} from '../../support/testRepository';

/** B-001 lacks both measurements, B-002 neither, and B-003 its piece count. */
async function startWeighing() {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section, {weight: null, pieceCount: null, notes: 'Nets'});
  await addBag(section);
  await addBag(section, {weight: buildKilograms(8), pieceCount: null});
  await launchAtEvent(services, 'Bags');
  await pressControl('Weigh now');
  return services;
}

async function measureFirstBag() {
  await enterText('Weight', '4.2');
  await enterText('Pieces', '35');
  await pressControl('Save and next');
}

it('offers counting for a bag that lacks only a piece count', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section, {pieceCount: null});

  await launchAtEvent(services, 'Bags');

  expect(screen.getByText('1 bag without a piece count')).toBeOnTheScreen();
  expect(getControl('Count now')).toBeOnTheScreen();
});

it('advances to the next unmeasured bag without remounting the inputs', async () => {
  await startWeighing();
  const weightInput = getInput('Weight');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();

  await measureFirstBag();

  expect(screen.getByText('Weigh B-003')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(weightInput).toBeOnTheScreen();
  expect(weightInput).toHaveDisplayValue('8.0');
});

it('stores the measurements and keeps the other fields', async () => {
  const services = await startWeighing();

  await measureFirstBag();
  await enterText('Pieces', '0');
  await pressControl('Save and next');

  expect(screen.getByText('All weighed and counted')).toBeOnTheScreen();
  expect(
    await services.database.executeSql(
      'SELECT weightTenths, pieceCount, notes FROM bags ORDER BY rowid',
    ),
  ).toEqual([
    {weightTenths: 42, pieceCount: 35, notes: 'Nets'},
    {weightTenths: 35, pieceCount: 40, notes: null},
    {weightTenths: 80, pieceCount: 0, notes: null},
  ]);
});

it('offers the skipped bags again at the end', async () => {
  await startWeighing();
  await measureFirstBag();

  await pressControl('Skip');
  expect(screen.getByText('1 bag still open')).toBeOnTheScreen();
  await pressControl('Weigh the rest');

  expect(screen.getByText('Weigh B-003')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('asks before skipping a typed weight', async () => {
  await startWeighing();
  await enterText('Weight', '4.2');

  await pressControl('Skip');
  await pressControl('Keep editing');

  expect(getInput('Weight')).toHaveDisplayValue('4.2');
});

it('restores a draft to its own bag', async () => {
  const services = await startWeighing();
  await pressControl('Skip');
  await enterText('Pieces', '12');
  await advanceTime(500);

  await killApp(services);
  await launchApp(services);

  expect(screen.getByText('Weigh B-003')).toBeOnTheScreen();
  expect(getInput('Pieces')).toHaveDisplayValue('12');
});

it('retries a failed read of the next bag', async () => {
  const services = await startWeighing();
  services.database.failStatement(/FROM bags WHERE id = /);

  await pressControl('Skip');
  expect(
    screen.getByText('The next bag could not be loaded'),
  ).toBeOnTheScreen();
  await pressControl('OK');
  await pressControl('Skip');

  expect(screen.getByText('Weigh B-003')).toBeOnTheScreen();
});

it('steps only through the bags that a handover names', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section, {weight: null});
  await addBag(section, {weight: null});
  await launchAtEvent(services, 'Handover');
  await pressControl('B-002');
  await enterText('Recipient', 'Harbour office');
  await pressControl(/^Confirm handover/);

  await pressControl('Weigh now');

  expect(screen.getByText('Weigh B-002')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('does not show a failed save on the next bag', async () => {
  const services = await startWeighing();
  services.database.failStatement(/^COMMIT/);
  await pressControl('Save and next');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  await pressControl('Skip');

  expect(screen.queryByText('Not saved')).toBeNull();
});
