import {BAG_CONDITIONS, WASTE_TYPES} from '../../models/bag';
import {HAZARD_CATEGORIES} from '../../models/hazard';
import {
  buildKilograms,
  buildPounds,
  buildSpot,
  createId,
  type SectionKey,
} from '../support/builders';
import type {TestRepository} from '../support/testRepository';

const SPECIAL_TEXT = 'Tràigh, "north" <b>50%</b> {{count}} 🐚\nIt\'s line two';

/** One bag of each waste type. The last one is not measured. */
async function addBags(device: TestRepository, section: SectionKey) {
  const bagIds = [];
  for (const [index, wasteType] of WASTE_TYPES.entries()) {
    const isMeasured = index < WASTE_TYPES.length - 1;
    const bag = await device.addBag(section, {
      wasteType,
      condition: BAG_CONDITIONS[index % BAG_CONDITIONS.length],
      weight: isMeasured ? buildKilograms(index + 1.1) : null,
      pieceCount: isMeasured ? 10 * index : null,
      notes: index === 0 ? SPECIAL_TEXT : null,
    });
    bagIds.push(bag.id);
  }
  return bagIds;
}

/** One dangerous item of each category. The last two are not secured. */
async function addHazards(device: TestRepository, section: SectionKey) {
  const hazardIds = [];
  for (const [index, category] of HAZARD_CATEGORIES.entries()) {
    const hazard = await device.addHazard(section, {
      category,
      count: index + 1,
      secured: index < HAZARD_CATEGORIES.length - 2,
      description: index === 0 ? 'Broken bottle' : null,
      notes: index === 0 ? 'In the yellow box' : null,
      newPhotos: index === 0 ? [await device.storePhoto({kind: 'spot'})] : [],
    });
    hazardIds.push(hazard.id);
  }
  return hazardIds;
}

async function addItems(device: TestRepository, section: SectionKey) {
  const {eventId} = section;
  const bagIds = await addBags(device, section);
  const hazardIds = await addHazards(device, section);
  await device.addHandover(eventId, {
    recipientRole: 'Waste service',
    handedAt: '2026-04-18T16:21:00.000+10:00',
    notes: 'First truck',
    bagIds: bagIds.slice(0, 2),
    hazardIds: hazardIds.slice(0, 1),
  });
  await device.addHandover(eventId, {
    recipientName: 'Harbour office',
    bagIds: bagIds.slice(2, 3),
  });
  await device.markLeft(eventId, {
    bagIds: bagIds.slice(3, 5),
    hazardIds: hazardIds.slice(1, 2),
  });
  await device.repository.resolveIssue(
    {kind: 'left_bag', recordId: bagIds[3]!},
    'Collected by tractor',
  );
  await device.repository.resolveIssue(
    {kind: 'left_hazard', recordId: hazardIds[1]!},
    'Taken by the ranger',
  );
  await device.repository.resolveIssue(
    {kind: 'unsecured_hazard', recordId: hazardIds[3]!},
    null,
  );
}

async function addInspections(device: TestRepository, sectionId: string) {
  const resolvedSpot = buildSpot({
    type: 'remaining_point',
    newPhotos: [await device.storePhoto({kind: 'spot'})],
  });
  await device.addInspection(sectionId, {
    notes: 'After high tide',
    newPhotos: [await device.storePhoto({kind: 'after'})],
    spots: [resolvedSpot, buildSpot({type: 'scattered_small'})],
  });
  await device.addInspection(sectionId, {
    spots: [buildSpot({type: 'reclean_area'})],
    resolvedSpotIds: [resolvedSpot.id],
  });
}

async function addActiveEvent(device: TestRepository) {
  const {id} = await device.addActiveEvent({
    place: 'Gull Bay',
    notes: SPECIAL_TEXT,
  });
  const cove = await device.addSection(id, {
    startCondition: 'Storm debris',
    pollutionLevel: 4,
    accessNotes: 'Steps at low tide',
    hazardNotes: 'Slippery rocks',
  });
  await device.addPhoto(cove.id, {kind: 'before'});
  await device.addPhoto(cove.id, {kind: 'after'});
  await addItems(device, cove);
  const pier = await device.addSection(id, {name: 'Pier'});
  await addInspections(device, pier.id);
  const pools = await device.addSection(id, {name: 'Rock pools'});
  await device.repository.markSectionCleaned(pools.id);
  await device.addSection(id, {name: 'Slipway', sortOrder: 1});
  return id;
}

async function addClosedEvent(device: TestRepository) {
  const {id} = await device.addActiveEvent({
    name: 'After the storm',
    date: '2026-02-21',
  });
  const section = await device.addSection(id, {name: 'Harbour wall'});
  await device.addPhoto(section.id);
  const bag = await device.addBag(section);
  await device.addHandover(id, {bagIds: [bag.id]});
  await device.closeEvent(id);
  return id;
}

/** In pounds, with estimated bags and an undone handover. */
async function addFinishedEvent(device: TestRepository) {
  const {repository} = device;
  const {id} = await device.addActiveEvent({
    name: 'River mouth',
    date: '2026-03-14',
    weightUnit: 'lb',
  });
  const section = await device.addSection(id, {name: 'Sandbank'});
  const bagId = createId();
  await repository.addBagBatch({
    id: bagId,
    eventId: id,
    sectionId: section.id,
    wasteType: 'mixed',
    notes: null,
    bagCount: 2,
    weight: buildPounds(220.3),
    pieceCount: 81,
  });
  const hazard = await device.addHazard(section, {secured: false});
  const handover = await device.addHandover(id, {
    recipientRole: 'Waste service',
    notes: 'Wrong truck',
    bagIds: [bagId],
    hazardIds: [hazard.id],
  });
  await repository.resolveIssue(
    {kind: 'unsecured_hazard', recordId: hazard.id},
    null,
  );
  await repository.undoHandover(handover.id);
  await repository.changeEventStatus(id, 'finish');
  return id;
}

/** Adds four events that together use every record type, field and status. */
export async function addSampleEvents(device: TestRepository) {
  const active = await addActiveEvent(device);
  const closed = await addClosedEvent(device);
  await device.addEvent({name: 'Dune path sweep', date: '2026-05-08'});
  const finished = await addFinishedEvent(device);
  return {active, closed, finished};
}
