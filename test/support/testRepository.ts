import {strToU8} from 'fflate';

import type {BagInput} from '../../models/bag';
import type {EventInput} from '../../models/event';
import type {HandoverInput, LeftItemsInput} from '../../models/handover';
import type {HazardInput} from '../../models/hazard';
import type {InspectionInput} from '../../models/inspection';
import type {NewPhoto} from '../../models/photo';
import {canMarkCleaned, type SectionInput} from '../../models/section';
import {openRepository} from '../../services/repository';
import {
  buildBag,
  buildEvent,
  buildHandover,
  buildHazard,
  buildInspection,
  buildPhoto,
  buildSection,
  type SectionKey,
} from './builders';
import {createDatabaseTemplate} from './databaseTemplate';
import type {FakeServices} from './fakeServices';

export type TestRepository = Awaited<ReturnType<typeof createTestRepository>>;

const createMigratedServices = createDatabaseTemplate([]);

/**
 * Opens the real repository on fake services; passing the same `services` again
 * is a restart. Each `add…` function saves a record and returns its input.
 */
export async function createTestRepository(existingServices?: FakeServices) {
  const services = existingServices ?? (await createMigratedServices());
  const repository = await openRepository(services);
  const {files} = services;

  async function addEvent(overrides?: Partial<EventInput>) {
    const event = buildEvent(overrides);
    await repository.saveEvent(event);
    return event;
  }

  async function addActiveEvent(overrides?: Partial<EventInput>) {
    const event = await addEvent(overrides);
    await repository.changeEventStatus(event.id, 'start');
    return event;
  }

  /** Appends the section unless `overrides` has a `sortOrder`. */
  async function addSection(
    eventId: string,
    overrides?: Partial<SectionInput>,
  ) {
    const sortOrder = (await repository.listSections(eventId)).length + 1;
    const section = buildSection(eventId, {sortOrder, ...overrides});
    await repository.saveSection(section);
    return section;
  }

  /** Takes the next free label unless `overrides` has one. */
  async function addBag(section: SectionKey, overrides?: Partial<BagInput>) {
    const {label} = await repository.getNewBagDefaults(section.eventId);
    const bag = buildBag(section, {label, ...overrides});
    await repository.saveBag(bag);
    return bag;
  }

  async function addHazard(
    section: SectionKey,
    overrides?: Partial<HazardInput>,
  ) {
    const hazard = buildHazard(section, overrides);
    await repository.saveHazard(hazard);
    return hazard;
  }

  async function addHandover(
    eventId: string,
    overrides: Partial<HandoverInput>,
  ) {
    const handover = buildHandover(eventId, overrides);
    await repository.confirmHandover(handover);
    return handover;
  }

  function markLeft(eventId: string, overrides: Partial<LeftItemsInput>) {
    return repository.markLeftUncollected({
      eventId,
      bagIds: [],
      hazardIds: [],
      leftReason: 'Too heavy to carry',
      ...overrides,
    });
  }

  /** Marks the section cleaned first if it is not yet. */
  async function addInspection(
    sectionId: string,
    overrides?: Partial<InspectionInput>,
  ) {
    if (canMarkCleaned((await repository.getSectionRow(sectionId)).status)) {
      await repository.markSectionCleaned(sectionId);
    }
    const inspection = buildInspection(sectionId, overrides);
    await repository.saveInspection(inspection);
    return inspection;
  }

  /** Stores a file, whose contents are its name, for use in `newPhotos`. */
  async function storePhoto(overrides?: Partial<NewPhoto>) {
    const photo = buildPhoto(overrides);
    const {fileUri} = photo;
    const sourcePath = files.writeTemporaryFile(fileUri, strToU8(fileUri));
    await repository.storePhotoFiles([{sourcePath, fileUri}]);
    await files.deletePath(sourcePath);
    return photo;
  }

  async function addPhoto(sectionId: string, overrides?: Partial<NewPhoto>) {
    const photo = await storePhoto(overrides);
    await repository.addSectionPhoto(sectionId, photo);
    return photo;
  }

  /** Inspects the remaining sections. No item of the event may be waiting. */
  async function closeEvent(eventId: string) {
    for (const section of await repository.listSectionRows(eventId)) {
      if (section.lastInspectedAt === null) {
        await addInspection(section.id);
      }
    }
    await repository.changeEventStatus(eventId, 'finish');
    await repository.changeEventStatus(eventId, 'close');
  }

  /** The sorted names of the files in the photo directory. */
  function listPhotoFiles() {
    return files
      .listFiles(files.photoDirectory)
      .map(path => path.slice(files.photoDirectory.length + 1));
  }

  return {
    services,
    repository,
    addEvent,
    addActiveEvent,
    addSection,
    addBag,
    addHazard,
    addHandover,
    markLeft,
    addInspection,
    storePhoto,
    addPhoto,
    closeEvent,
    listPhotoFiles,
  };
}

/** `createTestRepository` with one active event that has one section. */
export async function createActiveCleanup(existingServices?: FakeServices) {
  const services = existingServices ?? (await createMigratedServices());
  const context = await createTestRepository(services);
  const event = await context.addActiveEvent();
  const section = await context.addSection(event.id);
  return {...context, event, section};
}

/** `createActiveCleanup` for an event that is weighed in pounds. */
export async function createPoundsCleanup() {
  const context = await createActiveCleanup();
  const event = {...context.event, weightUnit: 'lb' as const};
  await context.repository.saveEvent(event);
  return {...context, event};
}
