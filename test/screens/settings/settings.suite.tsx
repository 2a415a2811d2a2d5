import {screen} from '@testing-library/react-native';

import appConfig from '../../../app.json';
import {getControl, killApp, launchApp, pressControl} from '../../support/app';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

async function openSettings() {
  const context = await createActiveCleanup();
  await launchApp(context.services);
  await pressControl('Settings');
  return context;
}

test('follows the language and appearance of the phone by default', async () => {
  await openSettings();

  expect(getControl('Language')).toHaveTextContent(/Same as phone/);
  expect(getControl('Appearance')).toHaveTextContent(/Same as phone/);
});

test('applies the chosen appearance after a relaunch', async () => {
  const {services} = await openSettings();
  await pressControl('Appearance');
  await pressControl('Dark');
  await killApp(services);
  services.setNativeAppearance.mockClear();

  await launchApp(services);

  expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});

test('stores the chosen language', async () => {
  const {services} = await openSettings();
  await pressControl('Language');

  await pressControl('Deutsch');

  expect(getControl('Deutsch')).toBeOnTheScreen();
  const {repository} = await createTestRepository(services);
  expect((await repository.getSettings()).language).toBe('de');
});

test('keeps the previous choice when the write fails', async () => {
  const {services} = await openSettings();
  services.database.failStatement(/INTO settings/);
  await pressControl('Appearance');

  await pressControl('Dark');

  expect(screen.getByText('That did not work')).toBeOnTheScreen();
  await pressControl('OK');
  expect(getControl('Appearance')).toHaveTextContent(/Same as phone/);
});

test.each([
  'Your records exist only on this phone',
  'What is stored and where',
  /documentation tool only/,
  `Strandline ${appConfig.expo.version}`,
])('shows the text %s', async text => {
  await openSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});
