import {inferFormat2Values} from '../../services/backup/convertFormat1';
import {createFixtureServices} from '../fixtures/fixtureSupport';
import expected from '../fixtures/version1/expected.json';
import {createId} from '../support/builders';
import {createTestRepository} from '../support/testRepository';

const [records] = expected.events;
const emptySection = {
  id: createId(),
  eventId: records.event.id,
  name: 'Slipway',
  sortOrder: records.sections.length + 1,
  status: 'cleaning',
};
const expectedStatuses = [
  ...records.sections.map(section => section.status),
  'not_started',
];

test('migration 2 resets only a cleaning section without items', async () => {
  const services = createFixtureServices('version1');
  await services.database.executeSql(
    `INSERT INTO sections (${Object.keys(emptySection)}) VALUES (?, ?, ?, ?, ?)`,
    Object.values(emptySection),
  );

  const {repository} = await createTestRepository(services);

  const sections = await repository.listSections(records.event.id);
  expect(sections.map(section => section.status)).toEqual(expectedStatuses);
});

test('format 1 conversion resets only a cleaning section without items', () => {
  const {sections} = inferFormat2Values({
    ...records,
    sections: [...records.sections, emptySection],
  });

  expect(sections.map(section => section.status)).toEqual(expectedStatuses);
});
