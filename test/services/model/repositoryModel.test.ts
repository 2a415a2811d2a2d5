import fc from 'fast-check';

import {sumAmounts} from '../../../models/bagAmount';
import {getViolation} from '../../../models/ruleError';
import {isIncompletelyCleaned} from '../../../models/section';
import {DEFAULT_SETTINGS} from '../../../models/settings';
import {serializeManifest} from '../../../services/backup/manifest';
import {createActiveCleanup} from '../../support/testRepository';
import {EVENT_OPERATIONS} from './eventOperations';
import {HANDOVER_OPERATIONS} from './handoverOperations';
import {ITEM_OPERATIONS} from './itemOperations';
import {calculateExpectedState, createModel} from './referenceModel';
import {SECTION_OPERATIONS} from './sectionOperations';

const OPERATIONS = {
  ...EVENT_OPERATIONS,
  ...SECTION_OPERATIONS,
  ...ITEM_OPERATIONS,
  ...HANDOVER_OPERATIONS,
};

/** Single operations, and runs of them that reach the deeper states. */
const OPERATION_RUNS = [
  ...Object.keys(OPERATIONS).map(name => [name]),
  ['start', 'addBag', 'addHazard'],
  ['resume', 'addBag', 'confirmHandover'],
  ['addHazard', 'confirmHandover', 'resolveIssue'],
  ['addHazard', 'confirmHandover', 'addBag', 'confirmHandover', 'undoHandover'],
  ['addHazard', 'confirmHandover', 'resolveIssue', 'undoHandover'],
  ['undoHandover', 'undoHandover', 'confirmHandoverAgain'],
  ['markCleaned', 'inspect', 'inspect'],
  ['markAllLeft', 'markCleaned', 'inspect', 'finish', 'close'],
];

const stepArbitrary = fc.record({
  names: fc.constantFrom(...OPERATION_RUNS),
  index: fc.nat(255),
  otherIndex: fc.nat(255),
  flag: fc.constantFrom(true, true, false),
  bag: fc.record({
    label: fc.constantFrom(...'a A ä Ä b c d e f g h i'.split(' '), ' b '),
    wasteType: fc.constantFrom('plastic', 'metal', 'mixed'),
    weight: fc.option(
      fc.integer({min: 1, max: 520}).map(tenths => ({tenths, unit: 'kg'})),
    ),
    pieceCount: fc.option(fc.nat(10_000)),
  }),
  hazard: fc.record({
    category: fc.constantFrom('glass', 'sharps'),
    count: fc.nat(20),
    secured: fc.boolean(),
  }),
});

const AMOUNT_FIELDS = Object.keys(sumAmounts([], 'kg'));

function pickAmount(row) {
  return Object.fromEntries(AMOUNT_FIELDS.map(field => [field, row[field]]));
}

async function readActualState(repository, eventId) {
  const {summary, handovers, records} =
    await repository.getEventReport(eventId);
  // Throws if the operations have reached a state that a backup would refuse.
  serializeManifest({
    createdAt: records.event.createdAt,
    reporter: DEFAULT_SETTINGS,
    events: [records],
    photoFiles: [],
  });
  const {rows} = await repository.listEvents(summary.event.name, 1);
  return {
    status: summary.event.status,
    totals: summary.totals,
    listedWeight: rows[0].weight,
    wasteTypes: Object.fromEntries(
      summary.wasteTypes.map(row => [row.wasteType, pickAmount(row)]),
    ),
    hazardCategories: Object.fromEntries(
      summary.hazardCategories.map(row => [row.category, row.count]),
    ),
    sections: summary.sections.map(section => ({
      id: section.id,
      sortOrder: section.sortOrder,
      status: section.status,
      amount: pickAmount(section),
      isIncompletelyCleaned: isIncompletelyCleaned(section),
    })),
    itemStatuses: Object.fromEntries(
      [...records.bags, ...records.hazards].map(item => [item.id, item.status]),
    ),
    handovers: handovers.map(row => ({
      id: row.id,
      sequenceNumber: row.sequenceNumber,
      amount: pickAmount(row),
    })),
    undoneHandovers: records.undoneHandovers.map(({id, sequenceNumber}) => ({
      id,
      sequenceNumber,
      itemIds: [...records.bags, ...records.hazards]
        .filter(item => item.undoneHandoverId === id)
        .map(item => item.id)
        .sort(),
    })),
    openIssues: summary.openIssues
      .map(issue => `${issue.kind} ${issue.recordId}`)
      .sort(),
    openIssueCount: summary.openIssueCount,
    listedIssueCount: rows[0].openIssueCount,
    closeBlockers: await repository.getCloseBlockers(eventId),
  };
}

/** Returns the violation code, or `accepted`. */
async function verifyOperation(repository, {violations, run, apply}) {
  const expectedCodes = Object.keys(violations).filter(
    code => violations[code],
  );
  const outcome = await run(repository).then(
    () => 'accepted',
    error => getViolation(error)?.code ?? String(error),
  );
  expect(expectedCodes.length ? expectedCodes : ['accepted']).toContain(
    outcome,
  );
  if (outcome === 'accepted') {
    apply();
  }
  return outcome;
}

test('matches the reference model over 200 random operation sequences', async () => {
  const {repository, addEvent, ...other} = await createActiveCleanup();
  await other.addBag(other.section, {label: 'a'});
  await other.addHazard(other.section, {secured: false});
  const otherRecords = await repository.getEventRecords(other.event.id);
  const acceptedNames = new Set();
  const declaredCodes = new Set();
  const outcomes = new Set();

  async function runOperation(model, name, choices) {
    const operation = OPERATIONS[name](model, choices);
    if (!operation) {
      return false;
    }
    const outcome = await verifyOperation(repository, operation);
    outcomes.add(outcome);
    Object.keys(operation.violations).forEach(code => declaredCodes.add(code));
    if (outcome === 'accepted') {
      acceptedNames.add(name);
    }
    return outcome === 'accepted';
  }

  async function runSequence(steps) {
    const event = await addEvent({name: 'Modelled', date: '2027-01-01'});
    const model = createModel(event.id);
    await runOperation(model, 'addSection', steps[0]);
    if (steps[0].flag) {
      await runOperation(model, 'start', steps[0]);
    }
    for (const step of steps) {
      const results = [];
      for (const name of step.names) {
        results.push(await runOperation(model, name, step));
      }
      // A change made by a rejected operation shows in the next comparison.
      if (results.includes(true) || step === steps.at(-1)) {
        expect(await readActualState(repository, event.id)).toEqual(
          calculateExpectedState(model),
        );
      }
    }
    await repository.deleteEvent(event.id);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 15, maxLength: 25}),
      runSequence,
    ),
    {seed: 20260418, numRuns: 200, unbiased: true},
  );

  expect(await repository.getEventRecords(other.event.id)).toEqual(
    otherRecords,
  );
  // The sequences must reach every operation and every rule.
  expect(acceptedNames).toEqual(new Set(Object.keys(OPERATIONS)));
  expect(outcomes).toEqual(new Set(['accepted', ...declaredCodes]));
});
