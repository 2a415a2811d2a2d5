import type {HazardInput} from '../../models/hazard';
import type {PollutionLevel} from '../../models/section';
import type {CalendarDate} from '../../models/time';
import {createWeight} from '../../models/weight';
import {MUNICIPAL_CREW} from './recipients';
import type {SampleEvent, SampleSection, SampleWriter} from './sampleWriter';
import type {Landmark} from './shapes';

interface SamplePlace {
  eventName: string;
  place: string;
  sections: {name: string; landmark: Landmark; accessNotes?: string}[];
}

const GULL_BAY: SamplePlace = {
  eventName: 'Gull Bay beach clean',
  place: 'Gull Bay, north shore',
  sections: [
    {name: 'North cove', landmark: 'cove'},
    {name: 'Pier', landmark: 'pier'},
    {
      name: 'River mouth',
      landmark: 'river',
      accessNotes: 'Footpath from the bridge, then 200 m over rocks.',
    },
  ],
};

const HARBOUR: SamplePlace = {
  eventName: 'Quayside tidy',
  place: 'Harbour wall to the point',
  sections: [
    {name: 'Harbour wall', landmark: 'harbour'},
    {name: 'The point', landmark: 'rocks'},
  ],
};

const EAST_BANK: SamplePlace = {
  eventName: 'Riverbank walk',
  place: 'East bank, below the bridge',
  sections: [
    {name: 'Salt marsh', landmark: 'river'},
    {name: 'Sand bar', landmark: 'dunes'},
  ],
};

/** Oldest first, with the number of bags of each section. */
const VISITS: [CalendarDate, SamplePlace, number[]][] = [
  ['2024-05-11', GULL_BAY, [19, 9, 14]],
  ['2024-06-15', HARBOUR, [12, 7]],
  ['2024-08-17', EAST_BANK, [9, 5]],
  ['2024-09-21', GULL_BAY, [16, 10, 11]],
  ['2024-11-16', HARBOUR, [15, 9]],
  ['2025-01-18', GULL_BAY, [17, 6, 12]],
  ['2025-02-15', HARBOUR, [13, 10]],
  ['2025-03-22', EAST_BANK, [8, 4]],
  ['2025-04-12', GULL_BAY, [14, 8, 10]],
  ['2025-05-17', HARBOUR, [10, 6]],
  ['2025-06-21', GULL_BAY, [9, 10, 7]],
  ['2025-08-16', EAST_BANK, [7, 6]],
  ['2025-09-20', GULL_BAY, [10, 5, 8]],
  ['2025-10-18', HARBOUR, [11, 8]],
  ['2025-11-15', GULL_BAY, [8, 4, 9]],
  ['2025-12-06', EAST_BANK, [6, 3]],
  ['2026-01-17', GULL_BAY, [7, 3, 9]],
];

const HAZARDS: Pick<HazardInput, 'category' | 'count' | 'description'>[] = [
  {category: 'glass', count: 9, description: 'Broken bottles'},
  {category: 'sharps', count: 3, description: 'Fish hooks on a line'},
  {category: 'glass', count: 5, description: 'Shards in a fire pit'},
  {category: 'battery', count: 2, description: 'Torch batteries'},
  {category: 'chemical_container', count: 1, description: 'Can of engine oil'},
];

const LITTER_PER_BAG = 6;

function estimatePollutionLevel(bagCount: number): PollutionLevel {
  return bagCount > 15 ? 5 : bagCount > 9 ? 4 : bagCount > 5 ? 3 : 2;
}

/** Leaves two open issues for the next visit to Gull Bay. */
async function recordOpenIssues(
  writer: SampleWriter,
  [northCove, pier, riverMouth]: SampleSection[],
) {
  const netBagId = await writer.addBag(riverMouth!, {
    wasteType: 'fishing_gear',
    weight: createWeight(350, 'kg'),
    pieceCount: 1,
    notes: 'Net under the rocks',
  });
  await writer.markBagLeft(netBagId, 'Buried, needs a winch');
  await writer.inspectSection(northCove!, null, [
    {
      type: 'remaining_point',
      description: 'Fish box wedged in the cave',
    },
  ]);
  await writer.inspectSection(pier!, null);
  await writer.inspectSection(riverMouth!, null);
}

/** Only the last visit has photos, which take most of the time to load. */
function createVisit(
  [date, {eventName, place, sections}, bagCounts]: (typeof VISITS)[number],
  visitIndex: number,
): SampleEvent {
  const isLast = visitIndex === VISITS.length - 1;
  return {
    event: {
      id: `5a3b1e00-0000-4000-8000-${date.replaceAll('-', '')}0000`,
      name: eventName,
      date,
      place,
      weightUnit: 'kg',
      notes: null,
    },
    async writeRecords(writer) {
      await writer.changeStatus('start');
      writer.setTime('09:30');
      const savedSections: SampleSection[] = [];
      const bagIds: string[] = [];
      for (const [index, {name, landmark, ...fields}] of sections.entries()) {
        const bagCount = bagCounts[index]!;
        const section = await writer.addSection(name, landmark, {
          ...fields,
          pollutionLevel: estimatePollutionLevel(bagCount),
        });
        if (isLast) {
          await writer.addPhotos(section, 'before', [
            bagCount * LITTER_PER_BAG,
          ]);
        }
        savedSections.push(section);
        bagIds.push(...(await writer.addTypicalBags(section, bagCount)));
      }
      const hazardId = await writer.addHazard(savedSections[0]!, {
        ...HAZARDS[visitIndex % HAZARDS.length]!,
        secured: true,
      });
      writer.setTime('13:00');
      await writer.confirmHandover(MUNICIPAL_CREW, {
        bagIds,
        hazardIds: [hazardId],
      });
      if (isLast) {
        await recordOpenIssues(writer, savedSections);
      } else {
        for (const section of savedSections) {
          await writer.inspectSection(section, null, [], {hasPhoto: false});
        }
      }
      await writer.changeStatus('finish');
      await writer.changeStatus('close');
    },
  };
}

/** The closed cleanups of the two years before the other sample events. */
export const EARLIER_CLEANUPS = VISITS.map(createVisit);
