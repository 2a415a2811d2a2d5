import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  openTab,
  pressControl,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

test('check 7: one bag is handed over and a left bag becomes an open issue', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section, {label: 'B-001'});
  await addBag(section, {label: 'B-002'});
  await launchAtEvent(services, 'Handover');

  await pressControl('B-001');
  await enterText('Recipient', 'Municipal crew');
  await pressControl('Confirm handover');
  await pressControl('B-002');
  await pressControl('Mark as left uncollected');
  await enterText('Reason', 'Too heavy to carry');
  await pressControl('Mark as left uncollected');

  await openTab('Bags');
  expect(getControl('B-001')).toHaveTextContent(/Handed over.*Municipal crew/);
  await openTab('Issues');
  expect(getControl('B-002 left uncollected')).toHaveTextContent(
    /Too heavy to carry/,
  );
});

test('check 8: a bag without a weight cannot be handed over', async () => {
  const {services, repository, event, section, addBag} =
    await createActiveCleanup();
  await addBag(section, {label: 'B-001', weight: null});
  await launchAtEvent(services, 'Handover');

  await pressControl('B-001');
  await enterText('Recipient', 'Municipal crew');
  await pressControl('Confirm handover');

  expect(screen.getByText('Weight and piece count required')).toBeOnTheScreen();
  expect(await repository.listHandovers(event.id)).toEqual([]);
});
