import {strFromU8, unzipSync} from 'fflate';

import {LANGUAGES} from '../../models/settings';
import {buildPounds} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {
  createLargeCleanup,
  createRecordedCleanup,
  loadExporters,
} from './exportFixtures';

/** Maps each row after the first to an object, with the first row as its keys. */
function toRecords([header, ...rows]) {
  return rows.map(row =>
    Object.fromEntries(header.map((name, index) => [name, row[index]])),
  );
}

function findRow(rows, label) {
  return rows.find(([firstCell]) => firstCell === label).slice(1);
}

async function readSheets(cleanup, languageTag?) {
  return (await loadExporters(cleanup, languageTag)).exportWorkbook();
}

it('says how many dangerous items of a category are left uncollected', async () => {
  const cleanup = await createActiveCleanup();
  const {event, section} = cleanup;
  await cleanup.addHazard(section, {category: 'sharps', count: 3});
  const leftHazard = await cleanup.addHazard(section, {
    category: 'sharps',
    count: 2,
  });
  await cleanup.markLeft(event.id, {hazardIds: [leftHazard.id]});

  const {Summary} = await readSheets(cleanup);

  expect(findRow(Summary, 'Sharps').slice(0, 2)).toEqual([5, 2]);
});

describe('a recorded cleanup', () => {
  let sheets;
  let sheetXmls;
  beforeAll(async () => {
    const cleanup = await createRecordedCleanup();
    await cleanup.repository.resolveIssue(
      {kind: 'left_bag', recordId: cleanup.leftBag.id},
      'Fetched by boat',
    );
    sheets = await readSheets(cleanup);
    const {files} = cleanup.services;
    const [path] = files.listFiles(files.temporaryDirectory);
    sheetXmls = Object.entries(unzipSync(files.readBytes(path)))
      .filter(([name]) => /worksheets\/sheet\d\.xml$/.test(name))
      .map(([, bytes]) => strFromU8(bytes));
  });

  it('has six sheets', () => {
    expect(Object.keys(sheets)).toEqual([
      'Summary',
      'Sections',
      'Bags',
      'Dangerous items',
      'Handovers',
      'Issues',
    ]);
  });

  it('freezes the header and sets the column widths of every sheet', () => {
    expect(sheetXmls).toEqual(
      Array(6).fill(
        expect.stringMatching(/ySplit="1".*frozen.*<col [^>]*width=/s),
      ),
    );
  });

  it('gives the totals as numbers, with their caveats', () => {
    expect(findRow(sheets.Summary, 'Collected')).toEqual([
      4, 12.3, 1265, 1, 1, 0, 0,
    ]);
  });

  it('says what is still on the beach', () => {
    expect(findRow(sheets.Summary, 'Still on the beach')[0]).toMatch(
      /^2 dangerous items · 1 spot/,
    );
  });

  it('gives each section its amounts', () => {
    expect(toRecords(sheets.Sections)).toMatchObject([
      {Section: 'North cove', 'Weight (kg)': 7.5, 'Open spots': 1},
      {Section: 'Pier', 'Dangerous items': 14, 'Bags left uncollected': 1},
    ]);
  });

  it('writes a time as a date cell, as it was recorded', () => {
    expect(toRecords(sheets.Handovers)).toMatchObject([
      {'Handover time': new Date('2026-04-18T17:21:00Z'), Bags: 2},
    ]);
  });

  it('leaves missing measurements empty', () => {
    expect(toRecords(sheets.Bags)[3]).toMatchObject({
      'Weight (kg)': null,
      Pieces: null,
    });
  });

  it('lists open issues before resolved ones', () => {
    expect(toRecords(sheets.Issues)).toMatchObject([
      {
        Issue: 'Not secured',
        Contents: 'Sharps × 2',
        'Still on the beach': 'Yes',
      },
      {Issue: 'Spot', Description: 'Pellets along the tide line'},
      {
        Contents: 'B-005',
        Section: 'Pier',
        Status: 'Resolved',
        'Reason left': 'Too heavy to carry',
        Resolution: 'Fetched by boat',
      },
    ]);
  });
});

it.each([
  '007',
  '1-2',
  '=1+1',
  '@home',
  '<b>&"\'',
  '_x0041_',
  'بلدية',
  'a\nb 🐚',
])('keeps %j as text', async text => {
  const cleanup = await createActiveCleanup();
  await cleanup.addBag(cleanup.section, {label: text, notes: text});
  expect(toRecords((await readSheets(cleanup)).Bags)).toMatchObject([
    {Label: text, Notes: text},
  ]);
});

it('lists a handover without bags', async () => {
  const cleanup = await createActiveCleanup();
  const {id} = await cleanup.addHazard(cleanup.section);
  await cleanup.addHandover(cleanup.event.id, {hazardIds: [id]});
  expect(toRecords((await readSheets(cleanup)).Handovers)).toMatchObject([
    {'Dangerous items': 2, Bags: 0, Label: null},
  ]);
});

it('uses lb, and gives the total in kg too', async () => {
  const sheets = await readSheets(
    await createLargeCleanup(100, () => ({weight: buildPounds(10)}), {
      weightUnit: 'lb',
    }),
  );
  expect(toRecords(sheets.Bags)[0]['Weight (lb)']).toBe(10);
  expect(findRow(sheets.Summary, 'Collected in kg')[0]).toBe(453.6);
});

it.each(LANGUAGES)('has valid sheet names in %s', async language => {
  const sheets = await readSheets(await createActiveCleanup(), language);
  expect(Object.keys(sheets)).toEqual(
    Array(6).fill(expect.stringMatching(/^[^[\]:*?/\\]{1,31}$/)),
  );
});
