import {createTestRepository} from '../support/testRepository';
import {ALL_CLEAR, loadExporters, REPORT_READERS} from './exportFixtures';

/** `event` follows a visit that left `earlierHazard` unsecured. */
async function createSecondVisit() {
  const context = await createTestRepository();
  const earlierEvent = await context.addActiveEvent({date: '2026-01-17'});
  const section = await context.addSection(earlierEvent.id, {
    accessNotes: 'Ramp by the kiosk',
  });
  const earlierHazard = await context.addHazard(section, {
    secured: false,
    description: 'Needles',
  });
  return {...context, earlierHazard, event: await context.addActiveEvent()};
}

describe.each(REPORT_READERS)('%s', (_name, readReport) => {
  it('lists what an earlier visit left in place of an all-clear', async () => {
    const report = await readReport(await createSecondVisit());

    expect(report).toMatch(
      /Left from earlier visits · North cove\sAccess: Ramp by the kiosk\W+Sharps × 2\W+Not secured · 17 Jan 2026 · Needles/,
    );
    expect(report).not.toContain(ALL_CLEAR);
  });

  it('counts what an earlier visit left apart from its own', async () => {
    const cleanup = await createSecondVisit();
    const section = await cleanup.addSection(cleanup.event.id);
    await cleanup.addHazard(section, {count: 5, secured: false});

    expect(await readReport(cleanup)).toMatch(
      /Still on the beach\s5 dangerous items\sLeft from earlier visits: 2 dangerous items\s/i,
    );
  });

  it('lists an earlier item that is both unsecured and left once', async () => {
    const cleanup = await createSecondVisit();
    const {eventId, id} = cleanup.earlierHazard;
    await cleanup.markLeft(eventId, {hazardIds: [id]});

    expect(
      (await readReport(cleanup)).match(/Sharps × 2[^×]*?Needles/g),
    ).toEqual([expect.stringMatching(/left uncollected\W+Not secured/)]);
  });

  it('gives an all-clear when an earlier unsecured item was handed over', async () => {
    const cleanup = await createSecondVisit();
    const {eventId, id} = cleanup.earlierHazard;
    await cleanup.addHandover(eventId, {hazardIds: [id]});
    const report = await readReport(cleanup);

    expect(report).toContain(ALL_CLEAR);
    expect(report).not.toContain('Needles');
  });
});

it('gives the issues of earlier visits their own sheet', async () => {
  const {exportWorkbook} = await loadExporters(await createSecondVisit());
  expect(await exportWorkbook()).toMatchObject({
    Issues: [expect.arrayContaining(['Issue'])],
    'Left from earlier visits': [
      expect.arrayContaining(['Date']),
      expect.arrayContaining([new Date('2026-01-17'), 'Needles']),
    ],
  });
});
