import {buildSpot} from '../support/builders';
import {createTestRepository} from '../support/testRepository';
import {
  createLargeCleanup,
  createRecordedCleanup,
  extractText,
  loadExporters,
} from './exportFixtures';

describe('report', () => {
  let html: string;
  beforeAll(async () => {
    html = await (
      await loadExporters(await createRecordedCleanup())
    ).exportPdf();
  });

  it.each([
    'Spring cleanup Gull Bay',
    '12.3 kg 4 bags 1,265 pieces 3 open issues',
    'Plastic 7.5 kg 3 bags Metal 4.8 kg 1 bag',
    'Dangerous items Glass 14 Sharps 2',
    'Pier Access: Ramp by the kiosk B-005 left uncollected',
  ])('shows "%s" before the first page break', expected => {
    const [firstPage] = html.split('class="new-page"');
    expect(extractText(firstPage)).toContain(expected);
  });

  it.each([
    'Pollution level: Heavy (4 of 5) Starting condition: Storm debris',
    'Inspection: Needs recleaning',
    'Pellets along the tide line · Not resolved',
    'Municipal crew · Waste services · 18 Apr 2026, 17:21',
    'B-003 Pier Metal Intact 4.8 5 Filled',
    'Strandline is a documentation tool only.',
  ])('shows "%s" after the first page break', expected => {
    const [, laterPages] = html.split('class="new-page"');
    expect(extractText(laterPages)).toContain(expected);
  });
});

describe('receipt', () => {
  let text: string;
  beforeAll(async () => {
    const {exportReceipt} = await loadExporters(await createRecordedCleanup());
    text = extractText(await exportReceipt());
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

  it('has signature lines for both parties', () => {
    expect(text).toContain(
      'Handed over by Name Signature Received by Name Signature',
    );
  });
});

it('repeats the bag table header after every 20 rows', async () => {
  const {exportPdf} = await loadExporters(await createLargeCleanup(41));
  expect((await exportPdf()).match(/<thead>/g)).toHaveLength(3);
});

it('escapes user text in every field', async () => {
  const context = await createTestRepository();
  const text = '<q>"&\'';
  const event = await context.addActiveEvent({
    name: text,
    place: text,
    notes: text,
  });
  const section = await context.addSection(event.id, {
    name: text,
    startCondition: text,
    accessNotes: text,
    hazardNotes: text,
  });
  const bag = await context.addBag(section, {label: text, notes: text});
  const hazard = await context.addHazard(section, {
    description: text,
    notes: text,
  });
  await context.markLeft(event.id, {hazardIds: [hazard.id], leftReason: text});
  await context.addHandover(event.id, {
    recipientName: text,
    recipientRole: text,
    notes: text,
    bagIds: [bag.id],
  });
  const newPhotos = [await context.storePhoto({kind: 'spot'})];
  await context.addInspection(section.id, {
    notes: text,
    spots: [buildSpot({description: text, newPhotos})],
  });
  const {exportPdf, exportReceipt} = await loadExporters({...context, event});

  for (const html of [await exportPdf(), await exportReceipt()]) {
    expect(html).not.toContain('<q>');
    expect(html).toContain('&lt;q&gt;&quot;&amp;&#39;');
  }
});

it('keeps the line breaks of user text', async () => {
  const context = await createTestRepository();
  const event = await context.addEvent({notes: 'Low tide\nHigh wind'});
  const {exportPdf} = await loadExporters({...context, event});
  expect(await exportPdf()).toContain('Low tide<br>High wind');
});
