import {screen} from '@testing-library/react-native';

import {getPhotoPath} from '../../../services/photoFiles';
import {
  createRecordedCleanup,
  extractText,
  parseCsv,
} from '../../export/exportFixtures';
import {
  flushUpdates,
  launchAtEvent,
  openTab,
  pressControl,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

async function openSummary() {
  const cleanup = await createRecordedCleanup();
  await cleanup.addPhoto(cleanup.cove.id);
  await launchAtEvent(cleanup.services, 'Summary');
  return cleanup.services;
}

async function exportDocument(name: string) {
  await pressControl('Export');
  await pressControl(name);
}

function sumColumn(rows: Record<string, string>[], header: string) {
  return rows.reduce((sum, row) => sum + Number(row[header]), 0);
}

it('lists the text report first, and the workbook before the CSV files', async () => {
  await openSummary();
  await pressControl('Export');
  const labels = screen.getAllByText(/report$|workbook$|CSV/);
  expect(labels.map(label => label.props.children)).toEqual([
    'Share text report',
    'PDF report',
    'Excel workbook',
    'Spreadsheet (CSV)',
    'Dangerous items (CSV)',
  ]);
});

it('shows the same totals on the screen and in every document', async () => {
  const {sharing} = await openSummary();
  for (const name of [
    'Share text report',
    'PDF report',
    'Spreadsheet (CSV)',
    'Dangerous items (CSV)',
  ]) {
    await exportDocument(name);
  }
  expect(screen.getByText('12.3 kg')).toBeOnTheScreen();
  expect(screen.getByText(/^4 bags · 1,265 pieces/)).toBeOnTheScreen();
  expect(screen.getByText(/^7.5 kg handed over/)).toBeOnTheScreen();
  expect(screen.getByText('14 Glass')).toBeOnTheScreen();
  await openTab('Handover');
  await pressControl(/17:21/);
  await pressControl('Share receipt');

  const [text] = sharing.sharedTexts;
  const [pdf, bagsCsv, hazardsCsv, receipt] = sharing.sharedFiles.map(
    file => file.text,
  );
  const collectedRows = parseCsv(bagsCsv).filter(
    row => row.Status !== 'Left uncollected',
  );
  expect(text).toContain('Collected: 12.3\u00a0kg · 4 bags · 1,265 pieces');
  expect(text).toContain('Glass: 14\nSharps: 2');
  expect(extractText(pdf)).toContain(
    '12.3 kg 1 bag unweighed 4 bags 1,265 pieces',
  );
  expect(extractText(pdf)).toContain('Glass 14 Sharps 2');
  expect(collectedRows).toHaveLength(4);
  expect(sumColumn(collectedRows, 'Weight (kg)')).toBeCloseTo(12.3);
  expect(sumColumn(collectedRows, 'Pieces')).toBe(1265);
  expect(sumColumn(parseCsv(hazardsCsv), 'Count')).toBe(14 + 2);
  expect(extractText(receipt)).toContain('7.5 kg 2 bags');
});

it.each([
  [
    'PDF report',
    'Strandline-report-Spring-cleanup-2026-04-18.pdf',
    'application/pdf',
  ],
  [
    'Spreadsheet (CSV)',
    'Strandline-bags-Spring-cleanup-2026-04-18.csv',
    'text/csv',
  ],
  [
    'Dangerous items (CSV)',
    'Strandline-dangerous-items-Spring-cleanup-2026-04-18.csv',
    'text/csv',
  ],
  [
    'Excel workbook',
    'Strandline-report-Spring-cleanup-2026-04-18.xlsx',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  [
    'All photos',
    'Strandline-photos-Spring-cleanup-2026-04-18.zip',
    'application/zip',
  ],
])('shares %s as %s', async (name, fileName, mimeType) => {
  const {sharing} = await openSummary();
  await exportDocument(name);
  expect(sharing.sharedFiles).toMatchObject([{fileName, mimeType}]);
});

it('shows progress until the PDF is ready', async () => {
  const {imageResizer} = await openSummary();
  const resumeResizer = imageResizer.pause();
  await exportDocument('PDF report');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  resumeResizer();
  await flushUpdates();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('does not block the screen while the share sheet is pending', async () => {
  const {sharing} = await openSummary();
  jest.spyOn(sharing, 'shareFile').mockReturnValue(new Promise(() => {}));
  await exportDocument('PDF report');
  await exportDocument('Share text report');
  expect(sharing.sharedTexts).toHaveLength(1);
});

it.each(['printer', 'sharing'] as const)(
  'shares one file on Retry after a %s failure',
  async serviceName => {
    const services = await openSummary();
    services[serviceName].error = new Error('Injected failure');
    await exportDocument('PDF report');
    expect(screen.getByText('Export failed')).toBeOnTheScreen();
    services[serviceName].error = null;
    await pressControl('Retry');
    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(screen.queryByText('Export failed')).toBeNull();
  },
);

it('shares nothing when the failure message is cancelled', async () => {
  const {files, sharing} = await openSummary();
  files.failOperation(/^writeText/);
  await exportDocument('Spreadsheet (CSV)');
  await pressControl('Cancel');
  expect(sharing.sharedFiles).toEqual([]);
});

it.each([
  [
    'The records could not be read',
    'Share text report',
    ({database}) => database.failStatement(/FROM settings/),
  ],
  [
    'could not create the PDF',
    'PDF report',
    ({printer}) => (printer.error = new Error('Timeout')),
  ],
  [
    'The file could not be written',
    'Excel workbook',
    ({files}) => files.failOperation(/^writeBase64/),
  ],
  [
    'About 1 MB must be free',
    'All photos',
    ({files}) => files.getFreeSpace.mockResolvedValue(1),
  ],
  [
    'share sheet could not be opened',
    'PDF report',
    ({sharing}) => (sharing.error = new Error('No activity')),
  ],
])('gives the cause "%s" when %s fails', async (cause, name, injectFault) => {
  const services = await openSummary();
  await exportDocument('Share text report');
  injectFault(services);
  await exportDocument(name);
  expect(screen.getByText(cause, {exact: false})).toHaveTextContent(
    /Your records are unchanged\.$/,
  );
});

it('says that there are no photos to export', async () => {
  await launchAtEvent((await createActiveCleanup()).services, 'Summary');
  await exportDocument('All photos');
  expect(screen.getByText('No photos to export')).toBeOnTheScreen();
});

it('asks before it shares a zip file that lacks a photo', async () => {
  const {services, section, addPhoto} = await createActiveCleanup();
  const {files, sharing} = services;
  await addPhoto(section.id);
  await files.deletePath(
    getPhotoPath(files, (await addPhoto(section.id)).fileUri),
  );
  await launchAtEvent(services, 'Summary');
  await exportDocument('All photos');
  expect(screen.getByText(/^1 photo is left out/)).toBeOnTheScreen();
  await pressControl('Share anyway');
  expect(sharing.sharedFiles).toHaveLength(1);
});
