import {screen} from '@testing-library/react-native';

import {
  doubleTapControl,
  enterText,
  getControl,
  getInput,
  killApp,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {createActiveCleanup} from '../../support/testRepository';

const FIRST_ROW = /1 bag · 3\.5 kg$/;
const SECOND_ROW = /1 bag · 4\.0 kg/;

/** B-001 went to the crew, B-002 and the sharps to the office. B-003 waits. */
async function createTwoHandovers() {
  const cleanup = await createActiveCleanup();
  const {event, section, addBag, addHandover} = cleanup;
  const firstBag = await addBag(section);
  const secondBag = await addBag(section, {weight: buildKilograms(4)});
  const waitingBag = await addBag(section, {weight: buildKilograms(1)});
  const hazard = await cleanup.addHazard(section, {secured: false});
  const first = await addHandover(event.id, {bagIds: [firstBag.id]});
  const second = await addHandover(event.id, {
    recipientName: 'Harbour office',
    bagIds: [secondBag.id],
    hazardIds: [hazard.id],
  });
  return {...cleanup, firstBag, waitingBag, hazard, first, second};
}

async function launchWithUndone(prepare = async _cleanup => {}) {
  const cleanup = await createTwoHandovers();
  await cleanup.repository.undoHandover(cleanup.second.id);
  await cleanup.repository.undoHandover(cleanup.first.id);
  await prepare(cleanup);
  await launchAtEvent(cleanup.services, 'Handover');
  return cleanup;
}

async function undoHandover(row: RegExp) {
  await pressControl(row);
  await pressControl('Undo handover');
  await pressControl('Undo handover');
}

function listUndoneRecipients() {
  return screen
    .queryAllByRole('button', {name: /^Delete, /})
    .map(
      button => button.props.accessibilityLabel ?? button.props['aria-label'],
    )
    .map(label => label.replace('Delete, ', ''));
}

describe('after two undos', () => {
  async function undoBothHandovers() {
    const cleanup = await createTwoHandovers();
    const {repository, services, event, hazard} = cleanup;
    await repository.resolveIssue(
      {kind: 'unsecured_hazard', recordId: hazard.id},
      null,
    );
    const report = await repository.getEventReport(event.id);
    services.clock.setTimestamp('2026-04-18T18:00:00.000+02:00');
    await launchAtEvent(services, 'Handover');
    await undoHandover(SECOND_ROW);
    await undoHandover(FIRST_ROW);
    return {...cleanup, report};
  }

  test('Back asks nothing, and both outlast a kill, oldest first', async () => {
    const {services} = await undoBothHandovers();

    await pressControl('Back');
    expect(screen.getByLabelText('Search cleanups')).toBeOnTheScreen();
    await killApp(services);
    await launchAtEvent(services, 'Handover');

    expect(listUndoneRecipients()).toEqual([
      'Municipal crew',
      'Harbour office',
    ]);
  });

  test('Confirm again leaves every record and count as it was', async () => {
    const {repository, event, report} = await undoBothHandovers();

    await pressControl('Confirm again, Harbour office');
    await pressControl('Confirm again, Municipal crew');

    expect(await repository.getEventReport(event.id)).toEqual(report);
  });

  test('Select all ready leaves their bags out, and nothing is prefilled', async () => {
    const {repository, event} = await undoBothHandovers();

    await pressControl('Select all ready');
    await enterText('Recipient', 'Council truck');
    await pressControl('Confirm handover, 1 bag · 1.0 kg');

    expect(getInput('Recipient')).toHaveDisplayValue('');
    expect(await repository.listUndoneHandovers(event.id)).toMatchObject([
      {bagCount: 1},
      {bagCount: 1},
    ]);
  });
});

test('an undo keeps what is typed for the next handover', async () => {
  const {services} = await createTwoHandovers();
  await launchAtEvent(services, 'Handover');
  await enterText('Recipient', 'Dave');

  await undoHandover(SECOND_ROW);

  expect(getInput('Recipient')).toHaveDisplayValue('Dave');
});

test('each item names its former recipient', async () => {
  await launchWithUndone();

  expect(getControl('B-001')).toHaveTextContent(/Was with Municipal crew/);
  expect(getControl('Sharps × 2')).toHaveTextContent(/Was with Harbour office/);
});

test('a double tap confirms only one', async () => {
  await launchWithUndone();

  await doubleTapControl(
    'Confirm again, Municipal crew',
    'Confirm again, Harbour office',
  );

  expect(listUndoneRecipients()).toEqual(['Harbour office']);
});

test('Confirm again deselects its item in the form', async () => {
  await launchWithUndone();
  await pressControl('B-001');

  await pressControl('Confirm again, Municipal crew');
  await pressControl('Back');

  expect(screen.getByLabelText('Search cleanups')).toBeOnTheScreen();
});

test('Confirm again names a bag that has lost its weight', async () => {
  await launchWithUndone(({repository, firstBag}) =>
    repository.saveBag({...firstBag, weight: null}),
  );

  await pressControl('Confirm again, Municipal crew');

  expect(screen.getByText(/missing values for: B-001$/)).toBeOnTheScreen();
});

test('Delete asks, and keeps the items', async () => {
  await launchWithUndone();

  await pressControl('Delete, Municipal crew');
  await pressControl(/^Delete$/);

  expect(listUndoneRecipients()).toEqual(['Harbour office']);
  expect(getControl('B-001')).toHaveTextContent(/3\.5 kg/);
});

test('one without items cannot be confirmed from the list', async () => {
  await launchWithUndone(({repository, firstBag}) =>
    repository.deleteBag(firstBag.id),
  );

  expect(getControl(/No items$/)).toHaveTextContent(/Municipal crew/);
  expect(screen.queryByLabelText('Confirm again, Municipal crew')).toBeNull();
});

test('a closed cleanup lists them without actions', async () => {
  await launchWithUndone(async ({repository, event, markLeft, closeEvent}) => {
    const {bags, hazards} = await repository.getHandoverChecklist(event.id);
    await markLeft(event.id, {
      bagIds: bags.map(bag => bag.id),
      hazardIds: hazards.map(hazard => hazard.id),
    });
    await closeEvent(event.id);
  });

  expect(screen.getByText('Harbour office')).toBeOnTheScreen();
  expect(listUndoneRecipients()).toEqual([]);
});

describe('an opened one', () => {
  test('stores each selection, so that leaving asks nothing', async () => {
    await launchWithUndone();
    await pressControl(FIRST_ROW);

    await pressControl('B-003');
    await pressControl('B-001');
    await pressControl('Back');

    expect(getControl('B-003')).toHaveTextContent(/Was with Municipal crew/);
    expect(getControl('B-001')).not.toHaveTextContent(/Was with/);
  });

  test('takes back a left bag before it adds it', async () => {
    await launchWithUndone(({event, waitingBag, markLeft}) =>
      markLeft(event.id, {bagIds: [waitingBag.id]}),
    );
    await pressControl(FIRST_ROW);

    await pressControl('B-003');
    await pressControl(/^Take back/);

    expect(getControl('B-003')).toBeChecked();
  });

  test('stores changed details on Back, and asks nothing', async () => {
    await launchWithUndone();
    await pressControl(FIRST_ROW);
    await pressControl('Correct details');
    await enterText('Recipient', 'County crew');

    await pressControl('Back');
    await pressControl('Back');

    expect(listUndoneRecipients()).toEqual(['County crew', 'Harbour office']);
  });

  test('asks before it drops details that cannot be stored', async () => {
    await launchWithUndone();
    await pressControl(FIRST_ROW);
    await pressControl('Correct details');
    await enterText('Notes', 'Gate code 4471');
    await enterText('Recipient', '');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(getInput('Notes')).toHaveDisplayValue('Gate code 4471');
  });

  test('is confirmed with corrected details', async () => {
    const {repository, event, first} = await launchWithUndone();
    await pressControl(FIRST_ROW);

    await pressControl('Correct details');
    await enterText('Recipient', 'County crew');
    await pressControl('Done');
    await pressControl(/^Confirm again/);

    expect(listUndoneRecipients()).toEqual(['Harbour office']);
    expect(await repository.listHandovers(event.id)).toMatchObject([
      {id: first.id, recipientName: 'County crew', bagCount: 1},
    ]);
  });
});
