import {screen} from '@testing-library/react-native';

import {createFixtureServices} from '../../fixtures/fixtureSupport';
import {
  getControl,
  getInput,
  launchApp,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {createTestRepository} from '../../support/testRepository';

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
    expect(getInput('Notes')).toHaveDisplayValue(
      /^Tyre\s.*B-002.*7\.25.*Rusty drum$/,
    );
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

    const [{event}] = await repository.listAllEventRecords();
    expect((await repository.listHandovers(event.id))[0]).toMatchObject({
      recipientName: 'Harbour office',
      sequenceNumber: 3,
      bagCount: 1,
    });
  });
});

describe('the version 1 draft of each form', () => {
  const addedPhoto = {timeSource: 'added'};

  /** Each draft belongs to an event of that name. `Event new` has none. */
  const DRAFTS = [
    [
      'Event new',
      'Save',
      {
        event: [
          {name: 'Harbour sweep', notes: 'Bring gloves', weightUnit: 'kg'},
        ],
      },
    ],
    ['Event edit', 'Save', {event: [{name: 'Event edit', place: 'Seal Cove'}]}],
    [
      'Event repeat',
      'Save',
      {
        event: [{name: 'Second visit'}],
        sections: [{name: 'North cove'}, {name: 'Pier'}],
      },
    ],
    [
      'Section new',
      'Save',
      {
        sections: [{name: 'Dunes', accessNotes: 'By the steps', sortOrder: 3}],
        photos: [addedPhoto],
      },
    ],
    [
      'Section edit',
      'Save',
      {sections: [{name: 'North bay'}], photos: [addedPhoto]},
    ],
    [
      'Bag new',
      'Save',
      {
        bags: [
          {
            label: 'B-006',
            wasteType: 'metal',
            condition: 'torn',
            weight: buildKilograms(4.2),
            pieceCount: 17,
            notes: 'Drum',
          },
        ],
      },
    ],
    ['Bag edit', 'Save', {bags: [{label: 'N-1', weight: buildKilograms(6.1)}]}],
    [
      'Bag weighing',
      'Save and next',
      {bags: [{label: 'B-003', weight: buildKilograms(7.3), pieceCount: 8}]},
    ],
    [
      'Bag notes',
      'Save notes',
      {bags: [{label: 'B-004', notes: 'Split on the truck'}]},
    ],
    [
      'Hazard new',
      'Save',
      {hazards: [{category: 'battery', count: 3}], photos: [addedPhoto]},
    ],
    [
      'Hazard edit',
      'Save',
      {hazards: [{category: 'sharps', count: 9}], photos: [addedPhoto]},
    ],
    [
      'Hazard notes',
      'Save notes',
      {hazards: [{category: 'glass', notes: 'In a crate'}]},
    ],
    [
      'Handover new',
      /^Confirm handover/,
      {
        handovers: [{recipientName: 'Dave'}],
        bags: [{label: 'B-001', status: 'handed_over'}],
        hazards: [{category: 'sharps', status: 'handed_over'}],
      },
    ],
    [
      'Handover correction',
      'Save',
      {handovers: [{recipientName: 'County crew'}]},
    ],
    [
      'Left items',
      'Mark as left uncollected',
      {bags: [{label: 'B-002', leftReason: 'Buried'}]},
    ],
    [
      'Inspection new',
      'Save',
      {
        inspections: [{result: 'needs_recleaning'}],
        spots: [
          {description: 'Old rope', resolved: true},
          {description: 'Net'},
        ],
        photos: [{ownerType: 'inspection'}, {ownerType: 'spot'}],
      },
    ],
    [
      'Issue note',
      'Mark resolved',
      {bags: [{resolutionNote: 'Fetched by the council'}]},
    ],
    [
      'Summary issue',
      'Mark resolved',
      {bags: [{resolutionNote: 'Fetched by boat'}]},
    ],
  ];

  test.each(DRAFTS)(
    '%s reopens and saves',
    async (eventName, saveLabel, expected) => {
      const services = createFixtureServices('version1Drafts');
      // The launch reopens the draft with the highest rowid.
      await services.database.executeSql(
        `UPDATE drafts SET rowid = rowid + 100
       WHERE eventId IS (SELECT id FROM events WHERE name = ?)`,
        [eventName],
      );
      const {repository, listPhotoFiles} = await createTestRepository(services);
      const storedJson = JSON.stringify(await repository.listAllEventRecords());
      await launchApp(services);

      await pressControl(saveLabel);

      const events = await repository.listAllEventRecords();
      for (const [name, records] of Object.entries(expected)) {
        const changedRecords = events
          .flatMap(eventRecords => eventRecords[name])
          .filter(record => !storedJson.includes(JSON.stringify(record)));
        expect(changedRecords).toMatchObject(records);
      }
      expect(listPhotoFiles()).toHaveLength(6);
    },
  );
});

test('deleting a version 1 inspection announces only the spots linked to it', async () => {
  const services = createFixtureServices('version1Queues');
  await services.database.executeSql('DELETE FROM drafts');
  await launchAtEvent(services);
  await pressControl(/^Jetée/);

  await pressControl('Delete inspection');

  // The section has two resolved spots.
  expect(
    screen.getByText(/ 1 earlier spot that it resolved/),
  ).toBeOnTheScreen();
});

test('the version 2 draft reopens its form', async () => {
  await launchApp(createFixtureServices('version2'));

  expect(getInput('Weight')).toHaveDisplayValue('4,2');
  expect(getInput('Notes')).toHaveDisplayValue('Tide coming in');
});
