import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  openTab,
  pressControl,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

describe('a toast', () => {
  async function saveSection() {
    await launchAtEvent((await createActiveCleanup()).services);
    await pressControl('Add section');
    await enterText('Name', 'Pier');
    await pressControl('Save');
  }

  it('stays on the screen that a save returns to', async () => {
    await saveSection();

    expect(screen.getByText('Pier saved')).toBeOnTheScreen();
  });

  it.each([
    ['screen', () => pressControl('North cove')],
    ['tab', () => openTab('Bags')],
  ])('is hidden when another %s opens', async (_name, navigate) => {
    await saveSection();

    await navigate();

    expect(screen.queryByText('Pier saved')).toBeNull();
  });

  it('stays on the next screen if it is a warning', async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services);
    await pressControl('North cove');
    jest.spyOn(services.camera, 'takePhoto').mockRejectedValue(new Error());
    await pressControl('Add photo');
    await pressControl('Take photo');

    await pressControl('Edit');

    expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
  });
});

describe('an event repeated from its overview', () => {
  async function repeatEvent({recipientName = ''} = {}) {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section);
    await launchAtEvent(services, 'Handover');
    await enterText('Recipient', recipientName);
    await pressControl('More actions');
    await pressControl('Repeat this cleanup');
    await enterText('Name', 'Autumn cleanup');
    await pressControl('Save');
  }

  it('goes back to the events list', async () => {
    await repeatEvent();
    expect(screen.getByText('Autumn cleanup saved')).toBeOnTheScreen();

    await pressControl('Back');

    expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
    expect(getControl(/^Autumn cleanup/)).toBeOnTheScreen();
  });

  it('returns to an unsaved handover that the user keeps', async () => {
    await repeatEvent({recipientName: 'Dave'});

    await pressControl('Keep editing');

    expect(getInput('Recipient')).toHaveDisplayValue('Dave');
  });

  it('opens once an unsaved handover is discarded', async () => {
    await repeatEvent({recipientName: 'Dave'});

    await pressControl('Discard');

    expect(getControl('Start cleaning')).toBeOnTheScreen();
  });
});

test("a link to an earlier visit's tab keeps the open cleanup beneath", async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.repository.saveEvent({...cleanup.event, place: 'Gull Bay'});
  const {id: eventId} = await cleanup.addActiveEvent({
    name: 'Winter cleanup',
    place: 'Gull Bay',
    date: '2026-01-17',
  });
  const section = await cleanup.addSection(eventId);
  const leftBag = await cleanup.addBag(section);
  await cleanup.markLeft(eventId, {bagIds: [leftBag.id]});
  for (let count = 0; count < 4; count += 1) {
    await cleanup.addBag(section);
  }
  await launchAtEvent(cleanup.services, 'Issues');
  await pressControl('B-001 left uncollected');
  await pressControl('View section');

  await pressControl('Show all 5 bags');
  expect(
    screen.getByRole('heading', {name: 'Winter cleanup'}),
  ).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Back');

  expect(
    screen.getByRole('heading', {name: 'Spring cleanup'}),
  ).toBeOnTheScreen();
});
