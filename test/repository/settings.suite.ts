import {DEFAULT_SETTINGS} from '../../models/settings';
import {createTestRepository} from '../support/testRepository';
import {expectViolation} from './expectViolation';

test('starts with the defaults', async () => {
  const {repository} = await createTestRepository();
  expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('keeps each change across a restart', async () => {
  const {repository, services} = await createTestRepository();
  await repository.updateSettings({language: 'de'});
  await repository.updateSettings({appearance: 'dark'});
  const restarted = await createTestRepository(services);
  expect(await restarted.repository.getSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    language: 'de',
    appearance: 'dark',
  });
});

test('rejects an unknown language', async () => {
  const {repository} = await createTestRepository();
  await expectViolation(
    repository.updateSettings({language: 'xx'}),
    'invalidInput',
  );
});
