import {screen} from '@testing-library/react-native';

import {createFixtureServices} from '../fixtures/fixtureSupport';
import {
  getControl,
  getInput,
  launchApp,
  pressControl,
} from '../support/app';
import {createTestRepository} from '../support/testRepository';

describe('the version 1 drafts with queues', () => {
  /** Without the bag draft, the latest draft is a handover's. */
  async function launchAtSpringHandover() {
    const services = createFixtureServices('version1Queues');
    await services.database.executeSql(
      `DELETE FROM drafts
       WHERE eventId <> (SELECT id FROM events WHERE name = 'Spring cleanup')`,
    );
    const context = await createTestRepository(services);
    await launchApp(services);
    return context;
  }

  test('reopen the bag form, with the queued bag in its notes', async () => {
    await launchApp(createFixtureServices('version1Queues'));

    expect(getInput('Weight')).toHaveDisplayValue('3,5');
    expect(getInput('Notes')).toHaveDisplayValue(/^Tyre\s.*B-002.*7\.25.*Rusty drum$/);
  });

  test('reopen the handover form with the entries that were only typed', async () => {
    await launchAtSpringHandover();

    expect(getInput('Recipient')).toHaveDisplayValue('Dave');
    expect(getControl('B-005')).toBeChecked();
  });

  test('yield undone handovers that can be confirmed again', async () => {
    const {repository} = await launchAtSpringHandover();
    expect(screen.getByText('Undone handovers')).toBeOnTheScreen();

    await pressControl(/^Confirm again.*Harbour office/);

    const [eventId] = await repository.listEventIds();
    expect((await repository.listHandovers(eventId))[0]).toMatchObject({
      recipientName: 'Harbour office',
      sequenceNumber: 3,
      bagCount: 1,
    });
  });
});

test('the version 2 draft reopens its form', async () => {
  await launchApp(createFixtureServices('version2'));

  expect(getInput('Weight')).toHaveDisplayValue('4,2');
  expect(getInput('Notes')).toHaveDisplayValue('Tide coming in');
});
