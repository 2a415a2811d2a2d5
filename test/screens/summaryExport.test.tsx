import {screen} from '@testing-library/react-native';

import {
  createRecordedCleanup,
  extractText,
  parseCsv,
} from '../export/exportFixtures';
import {
  flushUpdates,
  launchAtEvent,
  openTab,
  pressControl,
} from '../support/app';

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

it('lists the text report first in the Export menu', async () => {
  await openSummary();
  await pressControl('Export');
  const [firstItem] = screen.getAllByRole('button', {name: /report$|CSV/});
  expect(firstItem).toHaveTextContent(/Share text report/);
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
  expect(screen.getByText('4 bags · 1,265 pieces')).toBeOnTheScreen();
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
  expect(extractText(pdf)).toContain('12.3 kg 4 bags 1,265 pieces');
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
