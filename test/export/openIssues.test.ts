import {buildSpot} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {extractText, loadExporters} from './exportFixtures';

let text: string;
let firstPage: string;
let laterPages: string;

beforeAll(async () => {
  const cleanup = await createActiveCleanup();
  const {event, section, addBag, addHazard, addInspection, markLeft} = cleanup;
  const net = await addBag(section, {notes: 'Ghost net'});
  const tyre = await addBag(section, {notes: 'Tractor tyre'});
  const crate = await addBag(section);
  await markLeft(event.id, {bagIds: [net.id], leftReason: 'Buried'});
  await markLeft(event.id, {bagIds: [tyre.id, crate.id]});
  await addHazard(section, {secured: false});
  const syringe = await addHazard(section, {secured: false});
  await cleanup.addHandover(event.id, {hazardIds: [syringe.id]});
  await addInspection(section.id, {spots: [buildSpot()]});
  await addInspection(section.id, {result: 'clean'});
  const {exportText, exportPdf} = await loadExporters(cleanup);
  text = exportText();
  [firstPage, laterPages] = (await exportPdf())
    .split('class="new-page"')
    .map(extractText);
});

it('splits the issue count of the text report into its parts', () => {
  expect(text).toContain(
    'Open issues: 6\n  Still on the beach: 4\n  Dangerous items not secured: 2 (1 handed over)\n',
  );
});

it('says on page one how many unsecured items are handed over', () => {
  expect(firstPage).toContain('2 entries are not secured (1 handed over)');
});

it.each(['Notes: Ghost net', 'B-002: Tractor tyre'])(
  'prints "%s" with the left bags',
  expected => {
    expect(text).toContain(expected);
    expect(firstPage).toContain(expected);
  },
);

it('counts the open spots of a section that was inspected clean', () => {
  expect(text).toContain('Inspected clean · 1 spot left');
  expect(laterPages).toContain('Inspected clean · 1 spot left');
});
