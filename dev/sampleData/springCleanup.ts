import {createWeight} from '../../models/weight';
import {HARBOUR_OFFICE, MUNICIPAL_CREW} from './recipients';
import type {SampleEvent, SampleWriter} from './sampleWriter';

async function addSections(writer: SampleWriter) {
  const northCove = await writer.addSection('North cove', 'cove', {
    pollutionLevel: 4,
    startCondition: 'Storm debris along the whole tide line.',
    accessNotes:
      'Steps behind the car park. Cut off two hours before high tide.',
    hazardNotes: 'Loose rock under the cliff.',
  });
  const pier = await writer.addSection('Pier', 'pier', {
    pollutionLevel: 3,
    startCondition: 'Cans, bottles and fishing line around the piles.',
    accessNotes: 'Ramp beside the kiosk, wide enough for a van.',
    hazardNotes: 'Broken glass under the deck.',
  });
  const rockPools = await writer.addSection('Rock pools', 'rocks', {
    pollutionLevel: 2,
    startCondition: 'Small plastic caught between the rocks.',
    accessNotes: 'Low tide only.',
    hazardNotes: 'Slippery weed.',
  });
  const riverMouth = await writer.addSection('River mouth', 'river', {
    pollutionLevel: 5,
    startCondition: 'Litter packed into the reeds on both banks.',
    accessNotes: 'Footpath from the bridge, then 200 m over rocks.',
    hazardNotes: 'Soft mud near the channel.',
  });
  await writer.addSection('Slipway', 'harbour', {
    pollutionLevel: 2,
    accessNotes: 'Keep the ramp clear for the lifeboat.',
  });
  return {northCove, pier, rockPools, riverMouth};
}

type Sections = Awaited<ReturnType<typeof addSections>>;

async function recordMorning(
  writer: SampleWriter,
  {northCove, pier, rockPools, riverMouth}: Sections,
) {
  writer.setTime('09:10');
  await writer.addPhotos(northCove, 'before', [70, 56, 44]);
  await writer.addPhotos(pier, 'before', [38]);
  await writer.addPhotos(rockPools, 'before', [18]);
  await writer.addPhotos(riverMouth, 'before', [110, 90]);
  await writer.changeStatus('start');

  writer.setTime('09:45');
  const northCoveBagIds = await writer.addTypicalBags(northCove, 16);
  await writer.addHazard(
    northCove,
    {
      category: 'sharps',
      count: 2,
      description: 'Syringes by the steps, marked with a flag',
      secured: false,
    },
    'syringe',
  );
  writer.setTime('11:10');
  const pierBagIds = await writer.addTypicalBags(pier, 11);
  const glassId = await writer.addHazard(pier, {
    category: 'glass',
    count: 14,
    description: 'Broken bottles under the deck',
    secured: false,
  });
  writer.setTime('11:55');
  await writer.repository.resolveIssue(
    {kind: 'unsecured_hazard', recordId: glassId},
    null,
  );

  writer.setTime('12:20');
  await writer.confirmHandover(
    MUNICIPAL_CREW,
    {bagIds: [...northCoveBagIds, ...pierBagIds], hazardIds: [glassId]},
    'Collected from the car park.',
  );
}

async function recordInspections(
  writer: SampleWriter,
  {northCove, pier}: Sections,
) {
  writer.setTime('13:40');
  await writer.inspectSection(pier, 'Nothing left around the piles.');
  writer.setTime('14:05');
  const spotIds = await writer.inspectSection(
    northCove,
    'Needs a sieve and a spade.',
    [
      {
        type: 'scattered_small',
        description: 'Foam beads along the tide line',
        imageSubject: 'beads',
      },
      {
        type: 'remaining_point',
        description: 'Rope buried by the steps',
        imageSubject: 'rope',
      },
      {
        type: 'remaining_point',
        description: 'Bottles behind the large boulder',
        imageSubject: 'bottle',
      },
      {
        type: 'reclean_area',
        description: 'Wrappers in the grass at the north end',
      },
    ],
  );
  writer.setTime('14:25');
  for (const recordId of spotIds.slice(2)) {
    await writer.repository.resolveIssue({kind: 'spot', recordId}, null);
  }
  await writer.addPhotos(northCove, 'after', [1]);
}

async function recordAfternoon(
  writer: SampleWriter,
  {rockPools, riverMouth}: Sections,
) {
  writer.setTime('14:30');
  const rockPoolBagIds = await writer.addTypicalBags(rockPools, 6);
  await writer.repository.markSectionCleaned(rockPools.id);
  const riverMouthBagIds = await writer.addTypicalBags(riverMouth, 7);
  await writer.addHazard(riverMouth, {
    category: 'battery',
    count: 3,
    description: 'Corroded, in a sealed bucket',
    secured: true,
  });

  writer.setTime('15:20');
  await writer.confirmHandover(HARBOUR_OFFICE, {
    bagIds: [...rockPoolBagIds, ...riverMouthBagIds.slice(0, -1)],
  });
  const tyreBagId = await writer.addBag(riverMouth, {
    wasteType: 'rubber',
    weight: createWeight(180, 'kg'),
    pieceCount: 1,
    notes: 'Tyre filled with sand.',
  });
  await writer.markBagLeft(tyreBagId, 'Too heavy to carry over the rocks');
  await writer.addBag(riverMouth, {
    wasteType: 'fishing_gear',
    weight: createWeight(126, 'kg'),
    pieceCount: 8,
    condition: 'wet',
  });
  await writer.addBag(riverMouth, {wasteType: 'plastic'});
}

/** Active, with one section in each status. */
export const springCleanup: SampleEvent = {
  event: {
    id: '5a3b1e00-0000-4000-8000-000000000001',
    name: 'Spring cleanup',
    date: '2026-04-18',
    place: 'Gull Bay, north shore',
    weightUnit: 'kg',
    notes: 'Low tide at 13:10. Bags go to the car park.',
  },
  async writeRecords(writer) {
    const sections = await addSections(writer);
    await recordMorning(writer, sections);
    await recordInspections(writer, sections);
    await recordAfternoon(writer, sections);
  },
};
