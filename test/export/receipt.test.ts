import {exportReceipt} from '../../services/export/pdf';
import {buildKilograms} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {
  createRecordedCleanup,
  createTestLocalization,
  extractText,
  loadExporters,
} from './exportFixtures';

async function readReceipt(cleanup, selection) {
  await cleanup.addHandover(cleanup.event.id, selection);
  return (await loadExporters(cleanup)).exportReceipt();
}

describe('a recorded handover', () => {
  let html: string;
  let text: string;
  beforeAll(async () => {
    html = await (
      await loadExporters(await createRecordedCleanup())
    ).exportReceipt();
    text = extractText(html);
  });

  it('has a number', () => {
    expect(text).toMatch(/Handover receipt · No\. 1-[0-9A-F]{4} /);
  });

  it('names the recipient and the recorded time', () => {
    expect(text).toContain('Handed over to Municipal crew');
    expect(text).toContain('Handover time: 18 Apr 2026, 17:21');
  });

  it('lists only the bags of its handover, with their total', () => {
    expect(text).toContain(
      'Pieces B-001 North cove Plastic Intact 3.5 1,200 B-002 North cove Plastic Intact 4.0 60 Total 7.5 1,260',
    );
  });

  it('lists only the dangerous items of its handover', () => {
    expect(text).toContain('Dangerous items Glass × 14');
    expect(text).not.toContain('Sharps');
  });

  it('has no warning when every item is secured', () => {
    expect(text).not.toMatch(/not secured/i);
  });

  it('has the signature lines of both parties in one block with the totals', () => {
    expect(extractText(html.split('<div class="unbreakable">').at(-1))).toMatch(
      /Total 2 7\.5 1,260.*Handed over by Name Signature Received by Municipal crew Name Signature/,
    );
  });
});

it('has subtotals by waste type', async () => {
  const cleanup = await createActiveCleanup();
  const bags = [
    await cleanup.addBag(cleanup.section),
    await cleanup.addBag(cleanup.section, {
      wasteType: 'rubber',
      weight: buildKilograms(9),
      pieceCount: 1,
    }),
    await cleanup.addBag(cleanup.section),
  ];
  const html = await readReceipt(cleanup, {bagIds: bags.map(bag => bag.id)});
  expect(extractText(html)).toContain(
    'Rubber 1 9.0 1 Plastic 2 7.0 80 Total 3 16.0 81',
  );
});

it('prints the notes of a bag', async () => {
  const cleanup = await createActiveCleanup();
  const {id} = await cleanup.addBag(cleanup.section, {notes: 'Car tyre'});
  expect(extractText(await readReceipt(cleanup, {bagIds: [id]}))).toContain(
    '3.5 40 Car tyre',
  );
});

it('warns of unsecured items above the figures and above the signatures', async () => {
  const cleanup = await createActiveCleanup();
  const {id} = await cleanup.addHazard(cleanup.section, {secured: false});
  const html = await readReceipt(cleanup, {hazardIds: [id]});
  expect(
    html.match(/class="alert">\s*2 dangerous items not secured/g),
  ).toHaveLength(2);
});

it('states no weight for a handover without bags', async () => {
  const cleanup = await createActiveCleanup();
  const {id} = await cleanup.addHazard(cleanup.section);
  const html = await readReceipt(cleanup, {hazardIds: [id]});
  expect(extractText(html)).not.toMatch(/kg|0 pieces/);
});

it('gives two receipts for one recipient on one day different file names', async () => {
  const {services, repository, event, section, addBag, addHandover} =
    await createActiveCleanup();
  for (const bag of [await addBag(section), await addBag(section)]) {
    await addHandover(event.id, {bagIds: [bag.id]});
  }
  const report = await repository.getEventReport(event.id);
  const fileNames = new Set();
  for (const handover of report.handovers) {
    const {path} = await exportReceipt(
      services,
      createTestLocalization(),
      report,
      handover,
    );
    fileNames.add(path.split('/').at(-1));
  }
  expect(fileNames.size).toBe(2);
});
