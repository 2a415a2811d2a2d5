import ExpoPrint from 'expo-print/build/ExponentPrint';
import {Platform} from 'react-native';

import {printer} from '../../services/native/printer';

jest.mock('expo-print/build/ExponentPrint', () => ({
  printToFileAsync: jest.fn(),
}));

const HTML = '<html><head></head><body>Report</body></html>';

const {printToFileAsync} = ExpoPrint;

beforeEach(() => {
  printToFileAsync.mockResolvedValue({uri: 'file:///my%20cache/Print/a.pdf'});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function printOn(platform, paperSize) {
  jest.replaceProperty(Platform, 'OS', platform);
  await printer.printToPdf(HTML, paperSize);
  return printToFileAsync.mock.lastCall[0];
}

it('returns the decoded path of the PDF', async () => {
  expect(await printer.printToPdf(HTML, 'A4')).toBe('/my cache/Print/a.pdf');
});

it.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('prints %s at %i × %i points', async (paperSize, width, height) => {
  expect(await printOn(Platform.OS, paperSize)).toMatchObject({width, height});
});

it('sets the margin only in CSS on Android', async () => {
  const {html, margins} = await printOn('android', 'Letter');

  expect(html).toContain('@page { size: Letter; margin: 40pt; }');
  expect(margins).toBeUndefined();
});

it('sets the margin only in the option on iOS', async () => {
  const {html, margins} = await printOn('ios', 'A4');

  expect(html).toBe(HTML);
  expect(margins).toEqual({top: 40, right: 40, bottom: 40, left: 40});
});

it('rejects when printing never settles', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const result = printer.printToPdf(HTML, 'A4');
  jest.runAllTimers();

  await expect(result).rejects.toThrow('exceeded');
});
