import {
  buildDraft,
  buildEvent,
  buildHandover,
  buildInspection,
  buildSpot,
} from '../support/builders';
import {expectAtomicWrite} from '../support/faultInjection';
import type {TestRepository} from '../support/testRepository';

/** An event with every record type, in which every owner type has a photo. */
async function addFullEvent(context: TestRepository) {
  const event = await context.addActiveEvent();
  const emptySection = await context.addSection(event.id);
  const section = await context.addSection(event.id, {name: 'Pier'});
  const photo = await context.addPhoto(emptySection.id);
  const bag = await context.addBag(section);
  const hazard = await context.addHazard(section, {
    secured: false,
    newPhotos: [await context.storePhoto()],
  });
  const spot = buildSpot({newPhotos: [await context.storePhoto()]});
  const inspection = await context.addInspection(emptySection.id, {
    newPhotos: [await context.storePhoto({kind: 'after'})],
    spots: [spot],
  });
  const selection = {bagIds: [bag.id], hazardIds: [hazard.id]};
  const records = {event, section, emptySection, photo, bag, hazard, spot};
  return {...context, ...records, inspection, selection};
}

type FullEvent = Awaited<ReturnType<typeof addFullEvent>>;

const WRITES: Record<string, (cleanup: FullEvent) => Promise<unknown>> = {
  deleteEvent: ({repository, event}) => repository.deleteEvent(event.id),
  deleteSection: ({repository, emptySection}) =>
    repository.deleteSection(emptySection.id),
  deleteBag: ({repository, bag}) => repository.deleteBag(bag.id),
  deleteHazard: ({repository, hazard}) => repository.deleteHazard(hazard.id),
  deleteInspection: ({repository, inspection}) =>
    repository.deleteInspection(inspection.id),
  deletePhoto: ({repository, photo}) => repository.deletePhoto(photo.id),
  moveItems: ({repository, selection, emptySection}) =>
    repository.moveItems(selection, emptySection.id),
  moveSection: ({repository, section}) => repository.moveSection(section.id, 1),
  markLeftUncollected: async ({
    markLeft,
    event,
    section,
    selection,
    storePhoto,
  }) =>
    markLeft(event.id, {
      ...selection,
      photosBySection: {[section.id]: [await storePhoto()]},
    }),
  repeatEvent: ({repository, event}) =>
    repository.repeatEvent(event.id, buildEvent()),
};

test.each(Object.entries(WRITES))('%s is atomic', (_name, write) =>
  expectAtomicWrite(async context => {
    const cleanup = await addFullEvent(context);
    return () => write(cleanup);
  }),
);

test('confirmHandover is atomic, including the deletion of its draft', () =>
  expectAtomicWrite(async context => {
    const {repository, event, selection} = await addFullEvent(context);
    const handover = buildHandover(event.id, selection);
    await repository.saveDraft(
      buildDraft({formName: 'handover', recordId: handover.id}),
    );
    return () => repository.confirmHandover(handover);
  }));

test('undoHandover is atomic', () =>
  expectAtomicWrite(async context => {
    const {repository, event, selection} = await addFullEvent(context);
    const handover = await context.addHandover(event.id, selection);
    return () => repository.undoHandover(handover.id);
  }));

const UNDONE_HANDOVER_WRITES = {
  confirmHandoverAgain: ({repository}, {id}) =>
    repository.confirmHandoverAgain(id),
  correctUndoneHandover: ({repository}, handover) =>
    repository.correctUndoneHandover({...handover, recipientName: 'Warden'}),
  setUndoneHandoverItems: ({repository, selection}, {id}) =>
    repository.setUndoneHandoverItems(id, selection, false),
  deleteUndoneHandover: ({repository}, {id}) =>
    repository.deleteUndoneHandover(id),
  deleteEvent: WRITES.deleteEvent,
  confirmHandover: ({addHandover, event, selection}) =>
    addHandover(event.id, selection),
};

test.each(Object.entries(UNDONE_HANDOVER_WRITES))(
  '%s is atomic with an undone handover',
  (_name, write) =>
    expectAtomicWrite(async context => {
      const cleanup = await addFullEvent(context);
      const {id} = await context.addHandover(
        cleanup.event.id,
        cleanup.selection,
      );
      await context.repository.undoHandover(id);
      const handover = await context.repository.getUndoneHandover(id);
      return () => write(cleanup, handover);
    }),
);

test('deleteDraft is atomic, including the deletion of its photo', () =>
  expectAtomicWrite(async ({repository, storePhoto}) => {
    const draft = buildDraft({fileUris: [(await storePhoto()).fileUri]});
    await repository.saveDraft(draft);
    await repository.releasePhotoFiles(draft.fileUris);
    return () => repository.deleteDraft(draft.key);
  }));

test('storing photos and saving their inspection is atomic', () =>
  expectAtomicWrite(async context => {
    const {repository, emptySection, spot} = await addFullEvent(context);
    return async () =>
      repository.saveInspection(
        buildInspection(emptySection.id, {
          newPhotos: [await context.storePhoto({kind: 'after'})],
          spots: [buildSpot({newPhotos: [await context.storePhoto()]})],
          resolvedSpotIds: [spot.id],
        }),
      );
  }));
