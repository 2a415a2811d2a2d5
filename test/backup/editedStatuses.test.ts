import {createTestRepository} from '../support/testRepository';
import {editManifest} from './archiveSupport';
import {
  createSampleDevice,
  restoreArchive,
  saveBackupArchive,
} from './backupSupport';

async function restoreEditedBackup(edit) {
  const archive = await saveBackupArchive(await createSampleDevice());
  const device = await createTestRepository();
  const {newEvents} = await restoreArchive(device, editManifest(archive, edit));
  const [activeId, closedId] = newEvents.map(({records}) => records.event.id);
  return {repository: device.repository, activeId, closedId};
}

test.each([
  ['inspected without an inspection', 0, 'inspected_clean'],
  ['clean despite its latest inspection', 2, 'inspected_clean'],
  ['uninspected despite an inspection', 2, 'cleaned'],
])('rejects a section that is %s', (_name, index, status) =>
  expect(
    restoreEditedBackup(({events}) => {
      events[0].sections[index].status = status;
    }),
  ).rejects.toMatchObject({
    failure: {
      code: 'invalidField',
      location: {jsonPath: `events[0].sections[${index}].status`},
    },
  }),
);

test('rejects a clean inspection with spots', () =>
  expect(
    restoreEditedBackup(({events}) => {
      events[0].inspections[0].result = 'clean';
    }),
  ).rejects.toMatchObject({
    failure: {
      code: 'invalidField',
      location: {jsonPath: 'events[0].inspections[0].result'},
    },
  }));

test('closes gaps in sortOrder at the next move', async () => {
  const {repository, activeId} = await restoreEditedBackup(({events}) => {
    events[0].sections.forEach(section => (section.sortOrder *= 10));
  });
  const [first] = await repository.listSections(activeId);

  await repository.moveSection(first.id, 2);

  const sections = await repository.listSections(activeId);
  expect(sections.map(section => section.sortOrder)).toEqual([1, 2, 3, 4]);
});

test('reports the waiting bag of a closed event as waiting', async () => {
  const {repository, closedId} = await restoreEditedBackup(({events}) => {
    Object.assign(events[1].bags[0], {status: 'filled', handoverId: null});
  });

  expect((await repository.getEventSummary(closedId)).totals).toMatchObject({
    handedOver: {bagCount: 0},
    waiting: {bagCount: 1},
  });
});
