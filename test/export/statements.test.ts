import {buildPounds, buildSpot} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {
  ALL_CLEAR,
  createLargeCleanup,
  extractText,
  loadExporters,
  parseCsv,
  REPORT_READERS,
} from './exportFixtures';

describe.each(REPORT_READERS)('%s', (_name, readReport) => {
  it('lists waiting unsecured items first, with section, description and access', async () => {
    const cleanup = await createActiveCleanup();
    const {event, section} = cleanup;
    await cleanup.addInspection(section.id, {spots: [buildSpot()]});
    const pier = await cleanup.addSection(event.id, {
      name: 'Pier',
      accessNotes: 'Ramp by the kiosk',
    });
    await cleanup.addHazard(pier, {
      count: 40,
      secured: false,
      description: 'Needles at the tide line',
    });

    expect(await readReport(cleanup)).toMatch(
      /Still on the beach\s40 dangerous items · 1 spot.*?Pier\sAccess: Ramp by the kiosk\W+Sharps × 40\W+Not secured.*?Needles at the tide line.*?Pellets/is,
    );
  });

  it('counts an item that is both unsecured and left once', async () => {
    const cleanup = await createActiveCleanup();
    const {id} = await cleanup.addHazard(cleanup.section, {secured: false});
    await cleanup.markLeft(cleanup.event.id, {hazardIds: [id]});

    expect(await readReport(cleanup)).toMatch(
      /Still on the beach\s2 dangerous items\s/i,
    );
  });

  it('counts unsecured items by their count, and those handed over', async () => {
    const cleanup = await createActiveCleanup();
    await cleanup.addHazard(cleanup.section, {count: 5, secured: false});
    const {id} = await cleanup.addHazard(cleanup.section, {
      category: 'battery',
      count: 3,
      secured: false,
    });
    await cleanup.addHandover(cleanup.event.id, {hazardIds: [id]});

    expect(await readReport(cleanup)).toContain(
      '8 dangerous items not secured (3 handed over)',
    );
  });

  it('gives no all-clear for a section that needs recleaning without spots', async () => {
    const cleanup = await createActiveCleanup();
    await cleanup.addInspection(cleanup.section.id, {
      result: 'needs_recleaning',
    });
    const report = await readReport(cleanup);

    expect(report).toContain('Not fully cleaned: North cove');
    expect(report).not.toContain(ALL_CLEAR);
  });

  it('drops the warning of an item that was resolved after its handover', async () => {
    const report = await readReport(await createResolvedAfterHandover());

    expect(report).toContain('Was not secured: Resolved 18 Apr 2026');
    expect(report).not.toContain('Not secured');
  });

  it('says beside an all-clear how many sections are not inspected', async () => {
    const report = await readReport(await createActiveCleanup());

    expect(report.replaceAll('\n', ' ')).toContain(
      `${ALL_CLEAR} 1 section not inspected`,
    );
  });

  it('says beside the pieces total that a bag has no piece count', async () => {
    const cleanup = await createActiveCleanup();
    await cleanup.addBag(cleanup.section);
    await cleanup.addBag(cleanup.section, {pieceCount: null});

    expect(await readReport(cleanup)).toMatch(
      /40 pieces \(?1 bag without a piece count/,
    );
  });

  it('states no pieces total when no bag is counted', async () => {
    const cleanup = await createActiveCleanup();
    await cleanup.addBag(cleanup.section, {pieceCount: null});

    expect(await readReport(cleanup)).not.toContain('0 pieces');
  });

  it('keeps an unweighed left bag apart from the collected bags', async () => {
    const cleanup = await createActiveCleanup();
    await cleanup.addBag(cleanup.section);
    const {id} = await cleanup.addBag(cleanup.section, {weight: null});
    await cleanup.markLeft(cleanup.event.id, {bagIds: [id]});
    const report = await readReport(cleanup);

    expect(report).toContain('Left uncollected: 1 bag, unweighed');
    expect(report).not.toContain('1 bag unweighed');
  });

  it('says that all bags were left', async () => {
    const cleanup = await createActiveCleanup();
    const {id} = await cleanup.addBag(cleanup.section);
    await cleanup.markLeft(cleanup.event.id, {bagIds: [id]});
    const report = await readReport(cleanup);

    expect(report).toContain('All bags were left uncollected.');
    expect(report).not.toContain('No bags recorded');
  });

  it('gives a resolved left bag its label, section, reason and resolution', async () => {
    const cleanup = await createActiveCleanup();
    const {id} = await cleanup.addBag(cleanup.section);
    await cleanup.markLeft(cleanup.event.id, {bagIds: [id]});
    await cleanup.repository.resolveIssue(
      {kind: 'left_bag', recordId: id},
      'Fetched by boat',
    );

    expect(await readReport(cleanup)).toMatch(
      /B-001 left uncollected · North cove.*Too heavy to carry\s+Resolved 18 Apr 2026, [\d:]+ Fetched by boat/s,
    );
  });

  it('says when an unsecured item was resolved', async () => {
    const cleanup = await createActiveCleanup();
    const {id} = await cleanup.addHazard(cleanup.section, {secured: false});
    await cleanup.repository.resolveIssue(
      {kind: 'unsecured_hazard', recordId: id},
      null,
    );

    expect(await readReport(cleanup)).toMatch(
      /Sharps × 2 · Secured · North cove.*Was not secured: Resolved 18 Apr 2026/s,
    );
  });

  it('counts the open spots of a section that was inspected clean', async () => {
    const cleanup = await createActiveCleanup();
    await cleanup.addInspection(cleanup.section.id, {spots: [buildSpot()]});
    await cleanup.addInspection(cleanup.section.id, {result: 'clean'});

    expect(await readReport(cleanup)).toContain(
      'Inspected clean · 1 spot left',
    );
  });

  it('prints the notes of bags that were left for one reason', async () => {
    const cleanup = await createLargeCleanup(2, index => ({
      notes: ['Ghost net', 'Tyre'][index],
    }));
    await cleanup.markLeft(cleanup.event.id, {
      bagIds: cleanup.bags.map(bag => bag.id),
    });

    expect(await readReport(cleanup)).toMatch(/B-1: Ghost net\s+B-2: Tyre/);
  });

  it('omits an undone handover', async () => {
    const cleanup = await createActiveCleanup();
    const bag = await cleanup.addBag(cleanup.section);
    const {id} = await cleanup.addHandover(cleanup.event.id, {
      bagIds: [bag.id],
    });
    await cleanup.repository.undoHandover(id);

    expect(await readReport(cleanup)).not.toContain('Municipal crew');
  });

  it('gives a total in lb in kg too', async () => {
    const report = await readReport(await createPoundsCleanup());

    expect(report).toMatch(/1,000\.0 lb.{0,60}453\.6 kg/s);
  });

  it('marks and explains estimates', async () => {
    const report = await readReport(await createEstimatedCleanup());

    expect(report).toContain('≈ 7.0 kg');
    expect(report).toContain('≈ 80 pieces');
    expect(report).toContain('1 bag with an estimated weight');
    expect(report).toContain('≈ marks a figure');
  });

  it('isolates an Arabic recipient from the date beside it', async () => {
    const cleanup = await createActiveCleanup();
    const {id} = await cleanup.addBag(cleanup.section);
    await cleanup.addHandover(cleanup.event.id, {
      bagIds: [id],
      recipientName: 'بلدية',
    });

    expect(await readReport(cleanup)).toMatch(
      /\u2068بلدية\u2069+ · 18 Apr 2026/,
    );
  });
});

async function createResolvedAfterHandover() {
  const cleanup = await createActiveCleanup();
  const {id} = await cleanup.addHazard(cleanup.section, {secured: false});
  await cleanup.addHandover(cleanup.event.id, {hazardIds: [id]});
  await cleanup.repository.resolveIssue(
    {kind: 'unsecured_hazard', recordId: id},
    null,
  );
  return cleanup;
}

function createPoundsCleanup() {
  return createLargeCleanup(100, () => ({weight: buildPounds(10)}), {
    weightUnit: 'lb',
  });
}

/** Two bags, of which the first has an estimated weight and piece count. */
function createEstimatedCleanup() {
  return createLargeCleanup(2, index => ({
    isWeightEstimated: index === 0,
    isPieceCountEstimated: index === 0,
  }));
}

async function loadHandedOver(cleanup) {
  await cleanup.addHandover(cleanup.event.id, {
    bagIds: cleanup.bags.map(bag => bag.id),
  });
  return loadExporters(cleanup);
}

it('keeps the warning on the receipt of an item that was resolved later', async () => {
  const {exportReceipt} = await loadExporters(
    await createResolvedAfterHandover(),
  );
  expect(extractText(await exportReceipt())).toContain(
    'Sharps × 2 Not secured',
  );
});

it('uses lb in the receipt, and gives its total in kg too', async () => {
  const {exportReceipt} = await loadHandedOver(await createPoundsCleanup());
  expect(extractText(await exportReceipt())).toMatch(
    /1,000\.0 lb 453\.6 kg.*Weight \(lb\)/,
  );
});

it('uses lb in the CSV file', async () => {
  const {exportCsv} = await loadExporters(await createPoundsCleanup());
  expect(parseCsv(await exportCsv('bag'))[0]['Weight (lb)']).toBe('10.0');
});

it('marks only the estimated rows of the receipt', async () => {
  const {exportReceipt} = await loadHandedOver(await createEstimatedCleanup());
  expect(extractText(await exportReceipt())).toMatch(
    /B-1 [\w ]+ ≈ 3\.5 ≈ 40 B-2 [\w ]+ 3\.5 40/,
  );
});

it('marks only the estimated rows of the CSV file', async () => {
  const {exportCsv} = await loadExporters(await createEstimatedCleanup());
  expect(parseCsv(await exportCsv('bag'))).toMatchObject([
    {
      'Weight (kg)': '3.5',
      'Weight estimated': 'Yes',
      'Pieces estimated': 'Yes',
    },
    {'Weight estimated': 'No', 'Pieces estimated': 'No'},
  ]);
});

it.each([
  ['text report', exporters => exporters.exportText()],
  ['PDF report', exporters => exporters.exportPdf()],
  ['receipt', exporters => exporters.exportReceipt()],
  ['CSV file', exporters => exporters.exportCsv('bag')],
  [
    'workbook',
    async exporters => JSON.stringify(await exporters.exportWorkbook()),
  ],
])('the %s says who reports', async (_name, readDocument) => {
  const cleanup = await createLargeCleanup(1);
  await cleanup.repository.updateSettings({
    reporterName: 'Friends of Gull Bay',
    reporterContact: 'bay@example.org',
  });
  expect(await readDocument(await loadHandedOver(cleanup))).toMatch(
    /Friends of Gull Bay.*bay@example\.org/s,
  );
});
