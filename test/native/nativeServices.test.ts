import {Appearance, BackHandler} from 'react-native';

import {createNativeServices} from '../../services/native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({readDir: async () => []}));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getLocales: () => [{languageTag: 'de-CH'}, {languageTag: 'en-GB'}],
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => {
  jest.restoreAllMocks();
});

it('reads the disclaimer flag as set only after it is stored', async () => {
  const {disclaimerFlag} = createNativeServices();
  expect(await disclaimerFlag.isSet()).toBe(false);

  await disclaimerFlag.set();

  expect(await disclaimerFlag.isSet()).toBe(true);
});

it("lists the device's languages in order of preference", () => {
  const {locale} = createNativeServices();

  expect(locale.getLanguageTags()).toEqual(['de-CH', 'en-GB']);
});

it("reads the device's region", () => {
  expect(createNativeServices().locale.getRegion()).toBe('CH');
});

it('consumes Back, so that the navigator does not also receive it', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createNativeServices().backButton.addListener(listener);

  const isConsumed = addEventListener.mock.lastCall[1]();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

it('clears the native colour scheme override for the system setting', () => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  createNativeServices().setNativeAppearance('system');

  expect(Appearance.setColorScheme).toHaveBeenCalledWith('unspecified');
});
