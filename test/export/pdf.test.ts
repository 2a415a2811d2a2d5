import {buildSpot} from '../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';
import {
  createLargeCleanup,
  createRecordedCleanup,
  extractText,
  loadExporters,
} from './exportFixtures';

describe('report', () => {
  let text: string;
  beforeAll(async () => {
    const {exportPdf} = await loadExporters(await createRecordedCleanup());
    text = extractText(await exportPdf());
  });

  it.each([
    'Spring cleanup Gull Bay',
    '12.3 kg 1 bag unweighed 4 bags 1,265 pieces 1 bag without a piece count 16 dangerous items 3 open issues',
    'Pier Access: Ramp by the kiosk B-005 left uncollected',
    'North cove Needs recleaning · 1 spot left 2 7.5 1,260 2 Pier Cleaning 2 4.8+ 5+ 14',
    'Plastic 7.5 kg 3 bags (1 unweighed) Metal 4.8 kg 1 bag',
    'Dangerous items Glass 14 Sharps 2',
  ])('shows "%s" before the details', expected => {
    expect(text.split('Handovers')[0]).toContain(expected);
  });

  it.each([
    'Pollution level: Heavy (4 of 5) Starting condition: Storm debris',
    'Inspection: Needs recleaning',
    'Pellets along the tide line · Not resolved',
    'Municipal crew · Waste services · 18 Apr 2026, 17:21',
    'B-003 Pier Metal Intact 4.8 5 Filled',
    'Strandline is a documentation tool only.',
  ])('shows the detail "%s"', expected => {
    expect(text.split('Handovers')[1]).toContain(expected);
  });
});

it('repeats the bag table header after every 13 rows', async () => {
  const {exportPdf} = await loadExporters(await createLargeCleanup(27));
  expect(extractText(await exportPdf()).match(/Label Section/g)).toHaveLength(
    3,
  );
});

it.each([
  ['GB', 'A4'],
  ['BR', 'A4'],
  ['US', 'Letter'],
  ['MX', 'Letter'],
])('prints in the region %s on %s', async (region, expected) => {
  const cleanup = await createRecordedCleanup();
  const {locale, printer} = cleanup.services;
  locale.region = region;
  const {exportPdf, exportReceipt} = await loadExporters(cleanup);
  await exportPdf();
  await exportReceipt();
  expect(printer.paperSizes).toEqual([expected, expected]);
});

it('escapes the name of the event in the page margin', async () => {
  const context = await createTestRepository();
  const event = await context.addEvent({name: "\\'; } </style>\nX"});
  const html = await (await loadExporters({...context, event})).exportPdf();
  expect(html).toContain(
    String.raw`content: '\5c \27 \3b  \7d  \3c \2f style\3e  X · 18 Apr 2026`,
  );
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

it.each([
  ['many lines', 'Go left\n'.repeat(100)],
  ['many words', 'Go left '.repeat(500)],
])(
  'shortens notes of %s above the tables, and prints them whole later',
  async (_name, text) => {
    const cleanup = await createActiveCleanup();
    const section = await cleanup.addSection(cleanup.event.id, {
      accessNotes: `${text}to the gate`,
    });
    await cleanup.addHazard(section, {
      secured: false,
      description: `${text}to the needles`,
    });
    const {exportPdf} = await loadExporters(cleanup);
    const [overview, chapters] = extractText(await exportPdf()).split(
      'By section',
    );

    expect(overview).toMatch(
      /Access: .{1,400}… \[Shortened here.*Description: .{1,400}… \[Shortened here/,
    );
    expect(chapters).toMatch(/to the needles.*to the gate/);
  },
);

it('counts by section ahead of a long list of what is still on the beach', async () => {
  const cleanup = await createLargeCleanup(9);
  const {event, bags} = cleanup;
  await cleanup.markLeft(event.id, {bagIds: bags.map(bag => bag.id)});
  const pier = await cleanup.addSection(event.id, {name: 'Pier'});
  await cleanup.addHazard(pier, {secured: false});
  const {exportPdf} = await loadExporters(cleanup);

  expect(extractText(await exportPdf())).toContain(
    '9 bags By section: Pier (2 dangerous items), North cove (9 bags)',
  );
});
