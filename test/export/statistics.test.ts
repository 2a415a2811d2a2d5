import readXlsxFile from 'read-excel-file/node';

import {exportStatisticsPdf} from '../../services/export/statistics/pdf';
import {exportStatisticsWorkbook} from '../../services/export/statistics/workbook';
import {createVisitRepository} from '../support/visits';
import {createTestLocalization, extractText} from './exportFixtures';

const localization = createTestLocalization();
const place = 'Gull Bay';
const YEAR_2026 = {period: {type: 'year', year: 2026}};

async function printHtml({services, repository}, scope) {
  const report = await repository.getStatisticsReport(scope);
  await exportStatisticsPdf(services, localization, report);
  return services.printer.printedHtml[0];
}

async function printText(context, scope) {
  return extractText(await printHtml(context, scope));
}

/** Returns each sheet's rows as objects, by the headers of its first row. */
async function readSheets({services, repository}, scope) {
  const records = await repository.getStatisticsRecords(scope);
  const {path} = await exportStatisticsWorkbook(
    services,
    localization,
    records,
  );
  const sheets = await readXlsxFile(
    Buffer.from(services.files.readBytes(path)),
  );
  return Object.fromEntries(
    sheets.map(({sheet, data: [headers, ...rows]}) => [
      sheet,
      rows.map(row =>
        Object.fromEntries(
          headers.map((header, index) => [header, row[index]]),
        ),
      ),
    ]),
  );
}

describe('PDF', () => {
  test('names the previous period beside its figures', async () => {
    const context = await createVisitRepository();
    await context.addVisit({date: '2025-06-01', weights: [20, null]});
    await context.addVisit({date: '2026-06-01', weights: [5]});
    expect(await printText(context, YEAR_2026)).toContain(
      'Previous period 2025: 20.0 kg (1 bag unweighed) · 1 cleanup · 2 bags',
    );
  });

  test.each([
    ['a period', YEAR_2026],
    ['a place', {placeKey: 'gull bay'}],
  ])('states the left dangerous items of %s', async (_name, scope) => {
    const context = await createVisitRepository();
    const {event, section} = await context.addVisit({place, weights: [2]});
    await context.addHazard(section, {count: 1});
    const hazard = await context.addHazard(section, {count: 5});
    await context.markLeft(event.id, {hazardIds: [hazard.id]});
    expect(await printText(context, scope)).toMatch(
      /6 dangerous items.*5 dangerous items left uncollected/,
    );
  });

  test('states the left and the unweighed bags', async () => {
    const context = await createVisitRepository();
    const {event, bags} = await context.addVisit({weights: [2, 18, null]});
    await context.markLeft(event.id, {bagIds: [bags[1].id]});
    expect(await printText(context, YEAR_2026)).toMatch(
      /2\.0 kg 1 bag unweighed.*18\.0 kg left uncollected/,
    );
  });

  test('marks each sum that lacks an unweighed bag, and explains the mark', async () => {
    const context = await createVisitRepository();
    await context.addVisit({place, date: '2026-01-17', weights: [8]});
    await context.addVisit({place, date: '2026-04-18', weights: [12, null]});

    const text = await printText(context, YEAR_2026);

    expect(text).toContain('A sum with + lacks bags without a weight');
    expect(text).toMatch(/8\.0 Jan .* 12\+ Apr/);
    expect(text).toContain('Gull Bay 2 3 20.0+');
    expect(text).toMatch(
      /17 Jan 2026 [^0-9]* 1 8\.0 .*18 Apr 2026 [^0-9]* 2 12\.0\+/,
    );
    expect(text).toContain('Total 3 20.0+');
  });

  test("marks a section's weight that lacks an unweighed bag", async () => {
    const context = await createVisitRepository();
    await context.addVisit({place, weights: [3, null]});
    expect(await printText(context, {placeKey: 'gull bay'})).toContain(
      'North cove 18 Apr 2026 · 3.0+ kg',
    );
  });

  test('says which places and cleanups a long table leaves out', async () => {
    const context = await createVisitRepository();
    for (let index = 0; index < 31; index += 1) {
      await context.addActiveEvent({place: `Bay ${index}`});
    }
    expect(await printText(context, YEAR_2026)).toMatch(
      /The \d+ heaviest of 31 places.*The latest \d+ of 31 cleanups/,
    );
  });

  test('compares the last two visits to each section of a place', async () => {
    const context = await createVisitRepository();
    await context.addVisit({
      place,
      date: '2026-01-17',
      weights: [8],
      section: {pollutionLevel: 4},
    });
    await context.addVisit({place, date: '2026-04-18', weights: [3]});
    expect(await printText(context, {placeKey: 'gull bay'})).toContain(
      'North cove 17 Jan 2026 · 8.0 kg · Heavy 18 Apr 2026 · 3.0 kg',
    );
  });

  test('says that all bags of a section were left', async () => {
    const context = await createVisitRepository();
    const {event, bags} = await context.addVisit({place, weights: [8]});
    await context.markLeft(event.id, {bagIds: [bags[0].id]});
    expect(await printText(context, {placeKey: 'gull bay'})).toContain(
      'North cove 18 Apr 2026 · Left uncollected',
    );
  });

  test('charts no weight for a month without a cleanup', async () => {
    const context = await createVisitRepository();
    await context.addVisit({weights: [8]});
    expect(await printText(context, YEAR_2026)).toContain('Mar 8.0 Apr May');
  });

  test('says that it converts the weights of another unit', async () => {
    const context = await createVisitRepository();
    await context.addVisit({
      date: '2026-01-01',
      weightUnit: 'lb',
      weights: [10],
    });
    await context.addVisit({weights: [2]});
    expect(await printText(context, YEAR_2026)).toMatch(
      /Total 2 6\.5 .*converted to kg/,
    );
  });

  test('escapes a place', async () => {
    const context = await createVisitRepository();
    await context.addVisit({place: '<b>Bay</b>'});
    expect(await printHtml(context, {placeKey: '<b>bay</b>'})).not.toContain(
      '<b>Bay',
    );
  });
});

describe('workbook', () => {
  test('has a row for each started cleanup of the period, oldest first', async () => {
    const context = await createVisitRepository();
    const {section} = await context.addVisit({place, weights: [2, 3.5]});
    await context.addHazard(section, {count: 4});
    await context.addVisit({date: '2026-01-01', weights: [null]});
    await context.addVisit({date: '2025-12-31', weights: [9]});
    await context.addEvent();
    expect((await readSheets(context, YEAR_2026)).Cleanups).toMatchObject([
      {Date: new Date('2026-01-01'), 'Weight (kg)': null, 'Bags unweighed': 1},
      {Place: place, Bags: 2, 'Weight (kg)': 5.5, 'Dangerous items': 4},
    ]);
  });

  test('keeps each bag in the unit of its cleanup', async () => {
    const context = await createVisitRepository();
    await context.addVisit({
      date: '2026-01-01',
      weightUnit: 'lb',
      weights: [10],
    });
    await context.addVisit({weights: [2]});
    expect((await readSheets(context, YEAR_2026)).Bags).toMatchObject([
      {'Weight (kg)': null, 'Weight (lb)': 10},
      {'Weight (kg)': 2, 'Weight (lb)': null},
    ]);
  });

  test('lists the dangerous items of one place with their handover', async () => {
    const context = await createVisitRepository();
    const {event, section} = await context.addVisit({place});
    const hazard = await context.addHazard(section);
    await context.addHandover(event.id, {hazardIds: [hazard.id]});
    await context.addHazard((await context.addVisit({})).section);
    const sheets = await readSheets(context, {placeKey: 'gull bay'});
    expect(sheets['Dangerous items']).toMatchObject([
      {
        Cleanup: 'Spring cleanup',
        Section: 'North cove',
        Count: 2,
        Recipient: 'Municipal crew',
      },
    ]);
  });
});
