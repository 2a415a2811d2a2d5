import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';
import {
  createLargeCleanup,
  extractText,
  loadExporters,
  parseCsv,
} from './exportFixtures';

it('exports an empty event', async () => {
  const context = await createTestRepository();
  const event = await context.addEvent();
  const {exportText, exportPdf, exportCsv} = await loadExporters({
    ...context,
    event,
  });
  expect(exportText()).toContain('Collected: 0.0 kg · 0 bags · 0 pieces');
  expect(extractText(await exportPdf())).toContain('No bags recorded.');
  expect(parseCsv(await exportCsv('bag'))).toEqual([]);
  expect(parseCsv(await exportCsv('hazard'))).toEqual([]);
});

it('exports a closed event', async () => {
  const cleanup = await createActiveCleanup();
  const bag = await cleanup.addBag(cleanup.section);
  await cleanup.addHandover(cleanup.event.id, {bagIds: [bag.id]});
  await cleanup.closeEvent(cleanup.event.id);
  const {exportText, exportPdf, exportReceipt, exportCsv} =
    await loadExporters(cleanup);
  expect(exportText()).toContain('Status: Closed');
  expect(await exportPdf()).toContain('Status: Closed');
  expect(await exportReceipt()).toContain('B-001');
  expect(parseCsv(await exportCsv('bag'))).toHaveLength(1);
});

it('exports all of 2,000 bags', async () => {
  const cleanup = await createLargeCleanup(2000);
  await cleanup.addHandover(cleanup.event.id, {
    bagIds: cleanup.bags.map(bag => bag.id),
  });
  const {exportText, exportPdf, exportReceipt, exportCsv} =
    await loadExporters(cleanup);
  const lastRow = 'B-2000 North cove Plastic Intact 3.5 40';
  expect(exportText()).toContain('Bags: B-1–B-2000\n');
  expect(extractText(await exportPdf())).toContain(
    `${lastRow} Handed over Collected 7,000.0 80,000`,
  );
  expect(extractText(await exportReceipt())).toContain(
    `${lastRow} Total 7,000.0 80,000`,
  );
  expect(parseCsv(await exportCsv('bag'))).toHaveLength(2000);
});
