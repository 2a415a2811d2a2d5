import fc from 'fast-check';

import {buildKilograms, buildSpot} from '../support/builders';
import {createTestRepository} from '../support/testRepository';
import {ALL_CLEAR, extractText, loadExporters} from './exportFixtures';

const itemState = fc.constantFrom(
  'waiting',
  'handedOver',
  'left',
  'leftResolved',
);
const bagPlan = fc.record({
  state: itemState,
  kilograms: fc.option(fc.integer({min: 1, max: 50}), {freq: 3}),
  pieceCount: fc.option(fc.nat(30), {freq: 3}),
});
const hazardPlan = fc.record({
  state: itemState,
  count: fc.integer({min: 1, max: 40}),
  security: fc.constantFrom('secured', 'unsecured', 'unsecuredResolved'),
});
const inspectionPlan = fc.record({
  isClean: fc.boolean(),
  spots: fc.array(fc.record({isResolved: fc.boolean()}), {maxLength: 2}),
});
const cleanupPlan = fc.array(
  fc.record({
    bags: fc.array(bagPlan, {maxLength: 3}),
    hazards: fc.array(hazardPlan, {maxLength: 2}),
    inspection: fc.option(inspectionPlan, {freq: 2}),
  }),
  {minLength: 1, maxLength: 3},
);

/**
 * Stores `plan` and returns its records, each with a unique `marker` text. The
 * expected values are computed from these alone.
 */
async function recordCleanup(plan) {
  const context = await createTestRepository();
  const {repository} = context;
  const event = await context.addActiveEvent();
  const records = {bags: [], hazards: [], spots: [], inspections: []};
  let markerCount = 0;
  const createMarker = () => `marker${(markerCount += 1)}x`;

  async function applyState(state, issueKind, recordId) {
    const selection = {
      [issueKind === 'left_bag' ? 'bagIds' : 'hazardIds']: [recordId],
    };
    if (state === 'handedOver') {
      await context.addHandover(event.id, selection);
    } else if (state !== 'waiting') {
      await context.markLeft(event.id, selection);
    }
    if (state === 'leftResolved') {
      await repository.resolveIssue({kind: issueKind, recordId}, 'Fetched');
    }
  }

  async function addBag(section, {state, kilograms, pieceCount}) {
    const isMeasured = kilograms !== null && pieceCount !== null;
    const bag = {
      marker: createMarker(),
      state: state === 'handedOver' && !isMeasured ? 'waiting' : state,
      kilograms,
      pieceCount,
    };
    const weight = kilograms && buildKilograms(kilograms);
    const {id} = await context.addBag(section, {
      label: bag.marker,
      weight,
      pieceCount,
    });
    await applyState(bag.state, 'left_bag', id);
    records.bags.push(bag);
  }

  async function addHazard(section, hazard) {
    const marker = createMarker();
    const {id} = await context.addHazard(section, {
      count: hazard.count,
      description: marker,
      secured: hazard.security === 'secured',
    });
    await applyState(hazard.state, 'left_hazard', id);
    if (hazard.security === 'unsecuredResolved') {
      await repository.resolveIssue(
        {kind: 'unsecured_hazard', recordId: id},
        null,
      );
    }
    records.hazards.push({...hazard, marker});
  }

  async function addInspection(section, inspection) {
    const isClean = inspection.isClean && inspection.spots.length === 0;
    const spots = inspection.spots.map(spot => ({
      ...spot,
      marker: createMarker(),
    }));
    const inputs = spots.map(spot => buildSpot({description: spot.marker}));
    await context.addInspection(section.id, {
      result: isClean ? 'clean' : 'needs_recleaning',
      spots: inputs,
    });
    for (const {id} of inputs.filter((_, index) => spots[index].isResolved)) {
      await repository.resolveIssue({kind: 'spot', recordId: id}, null);
    }
    records.spots.push(...spots);
    records.inspections.push({isClean});
  }

  for (const {bags, hazards, inspection} of plan) {
    const section = await context.addSection(event.id, {name: createMarker()});
    for (const bag of bags) {
      await addBag(section, bag);
    }
    for (const hazard of hazards) {
      await addHazard(section, hazard);
    }
    if (inspection) {
      await addInspection(section, inspection);
    }
  }
  const {exportText, exportPdf, exportWorkbook} = await loadExporters({
    ...context,
    event,
  });
  return {
    ...records,
    exportWorkbook,
    documents: [exportText(), extractText(await exportPdf())],
  };
}

function listRemaining({bags, hazards, spots, inspections}) {
  return {
    hazards: hazards.filter(
      ({state, security}) =>
        state === 'left' ||
        (security === 'unsecured' && state !== 'handedOver'),
    ),
    bags: bags.filter(bag => bag.state === 'left'),
    spots: spots.filter(spot => !spot.isResolved),
    sections: inspections.filter(inspection => !inspection.isClean),
  };
}

function sumField(records, field) {
  return records.reduce((sum, record) => sum + (record[field] ?? 0), 0);
}

/** The text from "Still on the beach" to the next heading. */
function getRemainingPart(document) {
  return /(?:STILL ON THE BEACH|Still on the beach)(.*?)(?:DANGEROUS ITEMS|By section)/s.exec(
    document,
  )[1];
}

/** The first number that precedes `unit` in `text`, or 0 without one. */
function readCount(text, unit) {
  return Number(new RegExp(`(\\d+) ${unit}`).exec(text)?.[1] ?? 0);
}

/** Every property has the same seed, so each plan is stored and exported once. */
const cleanupsByPlan = new Map();

function assertForRandomCleanups(assertCleanup, numRuns = 80) {
  return fc.assert(
    fc.asyncProperty(cleanupPlan, async plan => {
      const key = JSON.stringify(plan);
      const cleanup = cleanupsByPlan.get(key) ?? (await recordCleanup(plan));
      cleanupsByPlan.set(key, cleanup);
      await assertCleanup(cleanup);
    }),
    {seed: 11, numRuns},
  );
}

function assertForRandomDocuments(assertDocument) {
  return assertForRandomCleanups(cleanup =>
    cleanup.documents.forEach(document => assertDocument(document, cleanup)),
  );
}

it('lists exactly the records that remain as still on the beach', () =>
  assertForRandomDocuments((document, cleanup) => {
    const {hazards, bags, spots} = listRemaining(cleanup);
    const part = getRemainingPart(document);
    const listedRecords = [
      ...cleanup.hazards,
      ...cleanup.bags,
      ...cleanup.spots,
    ].filter(({marker}) => part.includes(marker));
    expect(listedRecords).toEqual([...hazards, ...bags, ...spots]);
  }));

it('warns of every unsecured item, handed over or not', () =>
  assertForRandomDocuments((document, {hazards}) => {
    const unsecured = hazards.filter(hazard => hazard.security === 'unsecured');
    for (const {count, marker} of unsecured) {
      expect(document).toMatch(
        new RegExp(`× ${count}\\W+Not secured[^×]*${marker}`),
      );
    }
    expect(readCount(document, 'dangerous items? not secured')).toBe(
      sumField(unsecured, 'count'),
    );
  }));

it('gives an all-clear exactly when nothing remains', () =>
  assertForRandomDocuments((document, cleanup) => {
    const remainingCount = Object.values(listRemaining(cleanup)).flat().length;
    expect(document.includes(ALL_CLEAR)).toBe(remainingCount === 0);
  }));

it('counts what remains in the unit that each figure names', () =>
  assertForRandomDocuments((document, cleanup) => {
    const {hazards, bags, spots, sections} = listRemaining(cleanup);
    const [counts] = getRemainingPart(document).split('marker');
    expect({
      hazardCount: readCount(counts, 'dangerous item'),
      bagCount: readCount(counts, 'bag'),
      spotCount: readCount(counts, 'spot'),
      sectionCount: readCount(counts, 'sections? not fully cleaned'),
    }).toEqual({
      hazardCount: sumField(hazards, 'count'),
      bagCount: bags.length,
      spotCount: spots.length,
      sectionCount: sections.length,
    });
  }));

it('counts what is collected in the unit that each figure names', () =>
  assertForRandomDocuments((document, {bags}) => {
    const collected = bags.filter(bag => !bag.state.startsWith('left'));
    const countMissing = field =>
      collected.filter(bag => bag[field] === null).length;
    const [totals] = document.split(
      /Handed over:|Waiting for handover:|Left uncollected:|open issue/,
    );
    expect({
      kilograms: readCount(totals.replaceAll('.0', ''), 'kg'),
      bagCount: readCount(totals, 'bags?(?! unweighed| without)\\b'),
      pieceCount: readCount(totals, 'piece'),
      unweighedCount: readCount(totals, 'bags? unweighed'),
      uncountedCount: totals.includes('pieces not counted')
        ? collected.length
        : readCount(totals, 'bags? without a piece count'),
    }).toEqual({
      kilograms: sumField(collected, 'kilograms'),
      bagCount: collected.length,
      pieceCount: sumField(collected, 'pieceCount'),
      unweighedCount: countMissing('kilograms'),
      uncountedCount: countMissing('pieceCount'),
    });
  }));

it('writes a workbook with a row for every bag and dangerous item', () =>
  assertForRandomCleanups(async ({exportWorkbook, bags, hazards}) => {
    const sheets = await exportWorkbook();
    expect(sheets.Bags).toHaveLength(1 + bags.length);
    expect(sheets['Dangerous items']).toHaveLength(1 + hazards.length);
  }, 20));
