import {createWeight} from '../../models/weight';
import {HARBOUR_OFFICE, MUNICIPAL_CREW} from './recipients';
import type {SampleEvent} from './sampleWriter';

export const plannedCleanup: SampleEvent = {
  event: {
    id: '5a3b1e00-0000-4000-8000-000000000002',
    name: 'Dune path sweep',
    date: '2026-05-09',
    place: 'South dunes',
    weightUnit: 'kg',
    notes: 'Nesting season: stay on the marked paths.',
  },
  async writeRecords(writer) {
    await writer.addSection('Boardwalk', 'dunes', {
      accessNotes: 'Starts at the south car park.',
    });
    await writer.addSection('Picnic hollow', 'dunes', {
      hazardNotes: 'Old barbecue sites may hide glass.',
    });
    await writer.addSection('Fence line', 'dunes');
  },
};

export const collectedCleanup: SampleEvent = {
  event: {
    id: '5a3b1e00-0000-4000-8000-000000000003',
    name: 'Estuary litter pick',
    date: '2026-03-21',
    place: 'East bank, below the bridge',
    weightUnit: 'kg',
    notes: null,
  },
  async writeRecords(writer) {
    const saltMarsh = await writer.addSection('Salt marsh', 'river', {
      pollutionLevel: 3,
      startCondition: 'Bottles and wrappers left by the spring tide.',
    });
    const sandBar = await writer.addSection('Sand bar', 'dunes', {
      pollutionLevel: 2,
    });
    writer.setTime('10:00');
    await writer.addPhotos(saltMarsh, 'before', [42]);
    await writer.addPhotos(sandBar, 'before', [20]);
    await writer.changeStatus('start');
    writer.setTime('10:40');
    const bagIds = await writer.addTypicalBags(saltMarsh, 8);
    writer.setTime('11:50');
    await writer.addTypicalBags(sandBar, 3);
    await writer.repository.markSectionCleaned(sandBar.id);
    writer.setTime('12:30');
    await writer.confirmHandover(MUNICIPAL_CREW, {bagIds});
    await writer.changeStatus('finish');
    writer.setTime('13:15');
    await writer.inspectSection(saltMarsh, null);
  },
};

export const closedCleanup: SampleEvent = {
  event: {
    id: '5a3b1e00-0000-4000-8000-000000000004',
    name: 'After the storm',
    date: '2026-02-21',
    place: 'Harbour wall to the point',
    weightUnit: 'kg',
    notes: 'Two days after the westerly gale.',
  },
  async writeRecords(writer) {
    const harbourWall = await writer.addSection('Harbour wall', 'harbour', {
      pollutionLevel: 5,
      startCondition: 'Nets and crates piled against the wall.',
      accessNotes: 'Through the harbour gate.',
    });
    const point = await writer.addSection('The point', 'rocks', {
      pollutionLevel: 4,
      startCondition: 'Plastic thrown high above the tide line.',
    });
    writer.setTime('08:45');
    await writer.addPhotos(harbourWall, 'before', [120]);
    await writer.addPhotos(point, 'before', [64]);
    await writer.changeStatus('start');
    writer.setTime('09:20');
    const harbourBagIds = await writer.addTypicalBags(harbourWall, 18);
    const canisterId = await writer.addHazard(
      harbourWall,
      {
        category: 'chemical_container',
        count: 1,
        description: 'Sealed 20 litre canister, label unreadable',
        secured: true,
      },
      'canister',
    );
    writer.setTime('11:15');
    const pointBagIds = await writer.addTypicalBags(point, 10);
    const netBagId = await writer.addBag(point, {
      wasteType: 'fishing_gear',
      weight: createWeight(420, 'kg'),
      pieceCount: 1,
      condition: 'overfilled',
    });
    await writer.markBagLeft(netBagId, 'Trawl net, needs a boat');
    writer.setTime('13:00');
    await writer.confirmHandover(MUNICIPAL_CREW, {
      bagIds: [...harbourBagIds, ...pointBagIds],
    });
    writer.setTime('13:25');
    await writer.confirmHandover(HARBOUR_OFFICE, {hazardIds: [canisterId]});
    await writer.changeStatus('finish');
    writer.setTime('14:10');
    await writer.inspectSection(harbourWall, null);
    writer.setTime('14:45');
    await writer.inspectSection(point, 'Checked down to the low-water mark.');
    writer.setTime('16:00');
    await writer.repository.resolveIssue(
      {kind: 'left_bag', recordId: netBagId},
      'Picked up by the harbour launch.',
    );
    await writer.changeStatus('close');
  },
};
