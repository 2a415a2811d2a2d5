import {printToFileAsync} from 'expo-print';
import {Appearance, BackHandler} from 'react-native';

import {createNativeServices} from '../../services/native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));
jest.mock('react-native-fs', () => ({readDir: async () => []}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'de-CH'}, {languageTag: 'en-GB'}],
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => {
  jest.useRealTimers();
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

it('prints on A4 and returns the path of the PDF', async () => {
  printToFileAsync.mockResolvedValue({uri: 'file:///my%20cache/Print/a.pdf'});

  const path = await createNativeServices().printer.printToPdf('<p>Report</p>');

  expect(path).toBe('/my cache/Print/a.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({html: '<p>Report</p>', width: 595, height: 842}),
  );
});

it('rejects when printing never settles', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const result = createNativeServices().printer.printToPdf('<p>Report</p>');
  jest.runAllTimers();

  await expect(result).rejects.toThrow('exceeded');
});
