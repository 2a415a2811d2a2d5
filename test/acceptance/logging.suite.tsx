import {screen} from '@testing-library/react-native';

import {enterText, launchAtEvent, openTab, pressControl} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

async function logBag(weight) {
  await pressControl('Add bag');
  await enterText('Weight', weight);
  await pressControl('Save');
}

test('check 4: a label that differs only in case is blocked', async () => {
  const {services, repository, event, section, addBag} =
    await createActiveCleanup();
  await addBag(section, {label: 'B-001'});
  await launchAtEvent(services, 'Bags');

  await pressControl('Add bag');
  await enterText('Label', 'b-001');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Label already used in this event',
  );
  expect((await repository.getEventRecords(event.id)).bags).toHaveLength(1);
});

test('check 5: a weight of 60 kg is blocked with the range', async () => {
  const {services, repository, event} = await createActiveCleanup();
  await launchAtEvent(services, 'Bags');

  await logBag('60');

  expect(screen.getByRole('alert')).toHaveTextContent(/0–50 kg/);
  expect((await repository.getEventRecords(event.id)).bags).toEqual([]);
});

test('check 6: the summary keeps dangerous items out of the total', async () => {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services, 'Dangerous');
  await pressControl('Add dangerous item');
  await pressControl('Sharps');
  await enterText('Count', '2');
  await pressControl('Save');
  await openTab('Bags');
  await logBag('3.5');
  await logBag('4.0');

  await openTab('Summary');

  // The key figure comes first; the charts repeat it.
  const [total] = screen.getAllByText(/^[\d.]+\skg$/);
  expect(total).toHaveTextContent('7.5 kg');
  expect(
    screen.getByRole('heading', {name: 'Dangerous items'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 Sharps')).toBeOnTheScreen();
});
