import {de} from '../../translation/resources/de';
import {en} from '../../translation/resources/en';
import {
  createRecordedCleanup,
  extractText,
  loadExporters,
} from '../export/exportFixtures';

function listWords(value): string[] {
  return typeof value === 'string'
    ? (value
        .replace(/{{.*?}}/g, '')
        .toLowerCase()
        .match(/\p{L}{2,}/gu) ?? [])
    : Object.values(value ?? {}).flatMap(listWords);
}

/** The text that the user typed, which no document translates. */
function listRecordWords(records) {
  const userTextField = /name|place|notes|description|reason|role|^start/i;
  return Object.values(records)
    .flat()
    .flatMap(record => Object.entries(record))
    .filter(([field]) => userTextField.test(field))
    .flatMap(([, value]) => listWords(value));
}

test.each([
  ['text report', 'NOCH AM STRAND', async exporters => exporters.exportText()],
  [
    'PDF report',
    'Nach Müllart',
    async exporters => extractText(await exporters.exportPdf()),
  ],
  [
    'receipt',
    'Übergabebeleg',
    async exporters => extractText(await exporters.exportReceipt()),
  ],
  [
    'workbook',
    'Belegnummer',
    async exporters =>
      Object.entries(await exporters.exportWorkbook())
        .flat(3)
        .filter(cell => typeof cell === 'string')
        .join(' '),
  ],
  ['bag CSV', 'Gewicht (kg)', exporters => exporters.exportCsv('bag')],
  ['hazard CSV', 'Kategorie', exporters => exporters.exportCsv('hazard')],
])('the German %s has no English word', async (_, heading, exportDocument) => {
  const cleanup = await createRecordedCleanup();
  const records = await cleanup.repository.getEventRecords(cleanup.event.id);
  const allowedWords = new Set([...listWords(de), ...listRecordWords(records)]);
  const englishWords = listWords(en).filter(word => !allowedWords.has(word));

  const text = await exportDocument(await loadExporters(cleanup, 'de-DE'));

  expect(text).toContain(heading);
  expect(listWords(text).filter(word => englishWords.includes(word))).toEqual(
    [],
  );
});
