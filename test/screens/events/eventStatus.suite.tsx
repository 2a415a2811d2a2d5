import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  doubleTapControl,
  flushUpdates,
  getControl,
  launchAtEvent,
  pressControl,
  waitUntilTouchable,
} from '../../support/app';
import {buildSpot} from '../../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

async function launchAtFinishedEvent({
  services,
  repository,
  event,
}: Awaited<ReturnType<typeof createActiveCleanup>>) {
  await repository.changeEventStatus(event.id, 'finish');
  await launchAtEvent(services);
}

async function launchAtPlannedEvent() {
  const {services, addEvent} = await createTestRepository();
  await addEvent();
  await launchAtEvent(services);
  return services;
}

describe('status action', () => {
  it('advances through every status and reopens', async () => {
    await launchAtPlannedEvent();

    for (const [action, status] of [
      ['Start cleaning', 'Active'],
      ['Finish collection', 'Collection done'],
      ['Close', /^Cleanup closed/],
      ['Done', 'Closed'],
      ['Reopen', 'Collection done'],
    ]) {
      await pressControl(action);
      expect(screen.getByText(status)).toBeOnTheScreen();
      await advanceTime(1000);
    }
  });

  it('ignores a second tap during the write', async () => {
    await launchAtPlannedEvent();

    await waitUntilTouchable(getControl('Start cleaning'));
    fireEvent.press(getControl('Start cleaning'));
    fireEvent.press(getControl('Start cleaning'));
    await flushUpdates();

    expect(getControl('Finish collection')).toBeOnTheScreen();
  });

  it('ignores a second tap that lands on the next action', async () => {
    await launchAtPlannedEvent();

    await doubleTapControl('Start cleaning', 'Finish collection');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('can be retried after a failed write', async () => {
    const services = await launchAtPlannedEvent();
    services.database.failStatement(/^\s*UPDATE/);
    await pressControl('Start cleaning');
    await pressControl('OK');

    await pressControl('Start cleaning');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('resumes a finished collection from the menu', async () => {
    await launchAtFinishedEvent(await createActiveCleanup());
    await pressControl('More actions');

    await pressControl('Resume cleaning');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('Close', () => {
  it('lists only the non-zero blocker counts', async () => {
    await launchAtFinishedEvent(await createActiveCleanup());

    await pressControl('Close');

    expect(getControl('1 section not inspected')).toBeOnTheScreen();
    expect(screen.queryByText(/not handed over/)).toBeNull();
  });

  it.each([
    ['1 bag not handed over', 'Bags'],
    ['2 dangerous items not handed over', 'Dangerous items'],
    ['1 section not inspected', 'Sections'],
  ])('leads from "%s" to the tab %s', async (line, name) => {
    const context = await createActiveCleanup();
    await context.addBag(context.section);
    await context.addHazard(context.section);
    await launchAtFinishedEvent(context);
    await pressControl('Summary');
    await pressControl('Close');

    await pressControl(line);

    expect(screen.getByRole('tab', {name})).toBeSelected();
  });

  it('filters the bag list to the bags that block it', async () => {
    const context = await createActiveCleanup();
    const handedBag = await context.addBag(context.section);
    await context.addBag(context.section);
    await context.addHandover(context.event.id, {bagIds: [handedBag.id]});
    await launchAtFinishedEvent(context);
    await pressControl('Close');

    await pressControl('1 bag not handed over');

    expect(screen.getByText('B-002')).toBeOnTheScreen();
    expect(screen.queryByText('B-001')).toBeNull();
  });

  it.each([
    ['Close anyway', '2 issues stay open'],
    ['Cancel', 'Collection done'],
  ])('counts open issues, and "%s" results in %s', async (button, status) => {
    const context = await createActiveCleanup();
    const spots = [buildSpot(), buildSpot()];
    await context.addInspection(context.section.id, {spots});
    await launchAtFinishedEvent(context);
    await pressControl('Close');
    expect(screen.getByText('Close with 2 open issues?')).toBeOnTheScreen();

    await pressControl(button);

    expect(screen.getByText(status)).toBeOnTheScreen();
  });
});
