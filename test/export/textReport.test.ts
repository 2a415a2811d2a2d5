import {buildSpot} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {
  createLargeCleanup,
  createRecordedCleanup,
  loadExporters,
} from './exportFixtures';

const SHORTENED_NOTICE = 'This report was shortened';

function getBlock(text: string, heading: string, nextHeading: string) {
  return text.slice(text.indexOf(heading), text.indexOf(nextHeading));
}

describe('content', () => {
  let text: string;
  beforeAll(async () => {
    text = (await loadExporters(await createRecordedCleanup())).exportText();
  });

  it('names the event, place and date', () => {
    expect(text).toMatch(
      /Spring cleanup\nPlace: Gull Bay\nDate: Saturday,? 18 April 2026/,
    );
  });

  it('shows left and unweighed bags apart from the total', () => {
    expect(text).toContain('Collected: 12.3 kg · 4 bags · 1,265 pieces');
    expect(text).toContain('Left uncollected: 18.0 kg · 1 bag · 1 piece');
    expect(text).toContain('1 bag unweighed');
  });

  it('lists a left bag with its section, access notes and reason', () => {
    expect(text).toContain(
      'Pier\nAccess: Ramp by the kiosk\n• B-005 left uncollected · Pier · Rubber · 18.0 kg\n  Reason left: Too heavy to carry',
    );
  });

  it('names the incompletely cleaned sections', () => {
    expect(text).toContain('Not fully cleaned: North cove\n');
  });

  it('lists dangerous items with their state', () => {
    expect(text).toContain(
      'Sharps × 2 · Not secured · North cove · Waiting for handover',
    );
  });

  it('gives a handover its recipient, recorded time, weight and labels', () => {
    const block = getBlock(text, 'HANDOVERS', 'BY WASTE TYPE');
    expect(block).toContain(
      'Municipal crew · Waste services · 18 Apr 2026, 17:21 · 7.5 kg',
    );
    expect(block).toContain('Bags: B-001, B-002');
  });

  it('gives each section its result', () => {
    expect(text).toContain(
      'North cove · Needs recleaning · 1 spot left · 7.5 kg',
    );
    expect(text).toContain('Pier · Cleaning · 4.8 kg');
  });

  it('ends with the disclaimer', () => {
    expect(text).toMatch(/documentation tool only.*expert judgement\.$/);
  });

  it('has no shortening notice', () => {
    expect(text).not.toContain(SHORTENED_NOTICE);
  });
});

it('omits a resolved left bag from what is still on the beach', async () => {
  const cleanup = await createRecordedCleanup();
  await cleanup.repository.resolveIssue(
    {kind: 'left_bag', recordId: cleanup.leftBag.id},
    'Fetched by boat',
  );
  const {exportText} = await loadExporters(cleanup);
  expect(getBlock(exportText(), 'STILL ON', 'DANGEROUS')).not.toContain(
    'B-005',
  );
});

it('states a shared reason once for all bags left with it', async () => {
  const cleanup = await createLargeCleanup(3);
  await cleanup.markLeft(cleanup.event.id, {
    bagIds: cleanup.bags.map(bag => bag.id),
  });
  const {exportText} = await loadExporters(cleanup);
  expect(exportText()).toContain(
    '3 bags left uncollected\n  Reason left: Too heavy to carry\n  Bags: B-1 (Plastic · 3.5 kg), B-2',
  );
});

it('keeps user text as typed', async () => {
  const cleanup = await createActiveCleanup();
  const typedText = "It's 100% <b>{{count}} {{label}} $& $t(common.save) 🐚";
  await cleanup.addHazard(cleanup.section, {description: typedText});
  const {exportText} = await loadExporters(cleanup);
  expect(exportText()).toContain(`Description: ${typedText}`);
});

it('marks the later lines of a note', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addHazard(cleanup.section, {notes: 'Two\r\n\n• Glass × 9'});
  const {exportText} = await loadExporters(cleanup);
  expect(exportText()).toContain('  Notes: Two\n    │ \n    │ • Glass × 9\n');
});

describe('length limit', () => {
  it('shortens handover labels before more important parts', async () => {
    const cleanup = await createLargeCleanup(5000, index => ({
      label: `B-${index}`.padEnd(20, 'x'),
    }));
    const {event, section, bags} = cleanup;
    await cleanup.addHandover(event.id, {bagIds: bags.map(bag => bag.id)});
    await cleanup.addInspection(section.id, {spots: [buildSpot()]});
    const text = (await loadExporters(cleanup)).exportText();

    expect(text.length).toBeLessThan(100_000);
    expect(text).toContain(SHORTENED_NOTICE);
    expect(getBlock(text, 'HANDOVERS', 'BY WASTE TYPE')).toContain(
      '[Shortened here',
    );
    expect(getBlock(text, 'STILL ON', 'DANGEROUS')).toMatch(
      /Pellets along the tide line\n\nNot fully cleaned: North cove\n\n$/,
    );
    expect(text).toContain(
      'North cove · Needs recleaning · 1 spot left · 17,500.0 kg',
    );
  });

  it('keeps totals and disclaimer when the left items alone exceed it', async () => {
    const cleanup = await createLargeCleanup(30, index => ({
      status: 'left_uncollected',
      leftReason: `${index} ${'🐚'.repeat(4000)}`,
    }));
    await cleanup.addHazard(cleanup.section, {description: 'Two syringes'});
    const text = (await loadExporters(cleanup)).exportText();

    expect(text.length).toBeLessThan(100_000);
    expect(text.length).toBeGreaterThan(99_000);
    expect(text.isWellFormed()).toBe(true);
    expect(text).toContain('STILL ON THE BEACH\n30 bags');
    expect(text).toContain('Sharps: 2');
    expect(text).not.toContain('Two syringes');
    expect(text).toMatch(/expert judgement\.$/);
  });
});
