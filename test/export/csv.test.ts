import {createActiveCleanup} from '../support/testRepository';
import {createRecordedCleanup, loadExporters, parseCsv} from './exportFixtures';

it('writes one row per bag with event, date, section, status and recipient', async () => {
  const {exportCsv} = await loadExporters(await createRecordedCleanup());
  const rows = parseCsv(await exportCsv('bag'));
  expect(rows).toHaveLength(5);
  expect(rows[0]).toMatchObject({
    Cleanup: 'Spring cleanup',
    Date: '2026-04-18',
    Section: 'North cove',
    Label: 'B-001',
    'Weight (kg)': '3.5',
    Pieces: '1200',
    Status: 'Handed over',
    Recipient: 'Municipal crew',
    'Handover time': '2026-04-18 17:21',
  });
});

it('leaves missing measurements empty', async () => {
  const {exportCsv} = await loadExporters(await createRecordedCleanup());
  expect(parseCsv(await exportCsv('bag'))[3]).toMatchObject({
    'Weight (kg)': '',
    Pieces: '',
  });
});

it('writes dangerous items to a separate file', async () => {
  const {exportCsv} = await loadExporters(await createRecordedCleanup());
  expect(await exportCsv('bag')).not.toContain('Sharps');
  expect(parseCsv(await exportCsv('hazard'))).toMatchObject([
    {
      Cleanup: 'Spring cleanup',
      Section: 'Pier',
      Category: 'Glass',
      Count: '14',
      Recipient: 'Municipal crew',
    },
    {Date: '2026-04-18', Category: 'Sharps', Secured: 'No', Status: 'Recorded'},
  ]);
});

it.each(['bag', 'hazard'] as const)(
  'starts the %s file with a byte order mark',
  async itemType => {
    const {exportCsv} = await loadExporters(await createActiveCleanup());
    expect(await exportCsv(itemType)).toMatch(/^\ufeffCleanup,/);
  },
);

it.each([
  ['en-GB', ',3.5,1200,'],
  ['de-DE', ';"3,5";1200;'],
  ['es-ES', ';"3,5";1200;'],
  ['fr-FR', ';"3,5";1200;'],
  ['it-IT', ';"3,5";1200;'],
  ['nl-NL', ';"3,5";1200;'],
  ['pt-BR', ';"3,5";1200;'],
  ['es-MX', ',3.5,1200,'],
  ['de-CH', ';3.5;1200;'],
])(
  'uses the delimiter and decimal mark of %s',
  async (languageTag, expected) => {
    const {exportCsv} = await loadExporters(
      await createRecordedCleanup(),
      languageTag,
    );
    expect(await exportCsv('bag')).toContain(expected);
  },
);

it('keeps a name with a comma, quotes and accents in one cell', async () => {
  const cleanup = await createActiveCleanup();
  const name = 'Tràigh, "north"';
  await cleanup.addBag(await cleanup.addSection(cleanup.event.id, {name}));
  const {exportCsv} = await loadExporters(cleanup);
  expect(parseCsv(await exportCsv('bag'))[0].Section).toBe(name);
});

it.each(['=1+1', '@home', '-wet', '+44', '=1+1\nsecond line'])(
  'escapes the formula %j',
  async text => {
    const cleanup = await createActiveCleanup();
    await cleanup.addBag(cleanup.section, {label: text, notes: text});
    const {exportCsv} = await loadExporters(cleanup);
    expect(parseCsv(await exportCsv('bag'))[0]).toMatchObject({
      Label: `'${text}`,
      Notes: `'${text}`,
    });
  },
);

it('quotes a cell that the other delimiter would split into a formula', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addBag(cleanup.section, {notes: 'wet;=1+1'});
  const {exportCsv} = await loadExporters(cleanup);
  expect(await exportCsv('bag')).toContain('"wet;=1+1"');
});
