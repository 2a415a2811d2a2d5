import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  DRAFT_DEADLINE_MS,
  enterText,
  flushUpdates,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  pressControl,
  recreateActivity,
  waitUntilTouchable,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

async function createCleanup() {
  const context = await createActiveCleanup();
  const {repository, event, section, addBag} = context;
  await addBag(section, {label: 'B-001'});
  const handedBag = await addBag(section, {label: 'B-002'});
  const leftBag = await addBag(section, {label: 'B-003'});
  await addBag(section, {label: 'B-004', weight: null});
  await context.addHazard(section, {category: 'battery'});
  await context.addHandover(event.id, {bagIds: [handedBag.id]});
  await context.markLeft(event.id, {bagIds: [leftBag.id]});
  await repository.markSectionCleaned(section.id);
  return context;
}

/**
 * `steps` opens the form from `tab`, `text` goes into the input `label`, and the
 * discard question names `subject`. A form without one saves when it is left.
 */
const FORMS = [
  {
    form: 'new event',
    subject: 'new cleanup',
    steps: ['Back', 'Create'],
    label: 'Name',
  },
  {
    form: 'event',
    subject: 'Spring cleanup',
    steps: ['More actions', 'Edit'],
    label: 'Name',
  },
  {
    form: 'new section',
    subject: 'new section',
    steps: ['Add section'],
    label: 'Name',
  },
  {
    form: 'section',
    subject: 'North cove',
    steps: ['North cove', 'Edit'],
    label: 'Name',
  },
  {
    form: 'new bag',
    subject: 'new bag B-005',
    tab: 'Bags',
    steps: ['Add bag'],
    label: 'Notes',
  },
  {
    form: 'several bags',
    subject: 'new bags',
    tab: 'Bags',
    steps: ['Add several'],
    label: 'Number of bags',
    text: '17',
    storedValue: '"label":"B-021"',
  },
  {
    form: 'bag',
    subject: 'B-001',
    tab: 'Bags',
    steps: ['B-001'],
    label: 'Notes',
  },
  {
    form: 'weighing',
    subject: 'B-004',
    tab: 'Bags',
    steps: ['Weigh now'],
    label: 'Weight',
    text: '17.3',
    storedValue: '"weight":{"tenths":173,"unit":"kg"}',
    save: /^Save/,
  },
  {
    form: 'item notes',
    subject: 'B-002',
    tab: 'Bags',
    steps: ['B-002'],
    label: 'Notes',
    save: 'Save notes',
  },
  {
    form: 'new dangerous item',
    subject: 'new dangerous item',
    tab: 'Dangerous',
    steps: ['Add dangerous item', 'Sharps'],
    label: 'Description',
  },
  {
    form: 'dangerous item',
    subject: 'Batteries',
    tab: 'Dangerous',
    steps: [/^Batteries/],
    label: 'Description',
  },
  {
    form: 'handover',
    subject: 'unconfirmed handover',
    tab: 'Handover',
    steps: ['B-001'],
    label: 'Recipient',
    save: 'Confirm handover',
    leave: 'Back',
  },
  {
    form: 'left uncollected',
    subject: 'left uncollected',
    tab: 'Handover',
    steps: ['B-001', 'Mark as left uncollected'],
    label: 'Reason',
    save: 'Mark as left uncollected',
    leave: 'Dismiss',
  },
  {
    form: 'handover correction',
    subject: 'the handover to',
    tab: 'Bags',
    steps: ['B-002', 'View handover', 'Correct details'],
    label: 'Recipient',
  },
  {
    form: 'inspection',
    subject: 'inspection of “North cove”',
    steps: ['North cove', 'Start follow-up inspection'],
    label: 'Notes',
  },
  {
    form: 'issue',
    subject: 'resolution note',
    tab: 'Issues',
    steps: ['B-003 left uncollected'],
    label: 'Resolution note',
    save: 'Mark resolved',
    leave: 'Back',
  },
  {
    form: 'undone handover',
    tab: 'Bags',
    steps: [
      'B-002',
      'View handover',
      'Undo handover',
      'Undo handover',
      /1 bag · 3\.5 kg$/,
      'Correct details',
    ],
    label: 'Recipient',
    save: 'Done',
  },
  {
    form: 'group name',
    subject: 'Who reports',
    steps: ['Back', 'Settings', 'Who reports'],
    label: 'Group name',
  },
];

describe.each(FORMS)('$form form', formCase => {
  const {tab, steps, label, subject, text = 'Typed text'} = formCase;
  const {save = 'Save', leave = 'Close', storedValue = text} = formCase;

  async function fillForm() {
    const context = await createCleanup();
    await launchAtEvent(context.services, tab);
    for (const step of steps) {
      await pressControl(step);
    }
    await enterText(label, text);
    return context;
  }

  async function countStoredValues({repository}) {
    const records = await repository.listAllEventRecords();
    const settings = await repository.getSettings();
    return JSON.stringify([records, settings]).split(storedValue).length - 1;
  }

  test('returns with its values after a kill', async () => {
    const {services} = await fillForm();
    await advanceTime(DRAFT_DEADLINE_MS - 60);

    await killApp(services);
    await launchApp(services);

    expect(getInput(label)).toHaveDisplayValue(text);
  });

  test('returns with its values after an activity recreation', async () => {
    await fillForm();

    await recreateActivity();

    expect(getInput(label)).toHaveDisplayValue(text);
  });

  if (subject) {
    test('asks before discarding, and names what', async () => {
      await fillForm();

      await pressControl(leave);
      expect(
        screen.getByRole('heading', {name: /^Discard /}),
      ).toHaveTextContent(subject, {exact: false});
      await pressControl('Keep editing');

      expect(getInput(label)).toHaveDisplayValue(text);
    });
  }

  test('saves once on a double tap and leaves no draft', async () => {
    const context = await fillForm();
    const saveButton = getControl(save);
    await waitUntilTouchable(saveButton);

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    await advanceTime(DRAFT_DEADLINE_MS);

    expect(await countStoredValues(context)).toBe(1);
    expect(await context.repository.getLatestDraft()).toBeNull();
  });

  test('stays open after a failed write, and a retry saves once', async () => {
    const context = await fillForm();
    context.services.database.failStatement(/^COMMIT/, {isPersistent: true});
    await pressControl(save);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(getInput(label)).toHaveDisplayValue(text);

    context.services.database.clearFaults();
    await pressControl(save);

    expect(await countStoredValues(context)).toBe(1);
  });
});
