import {buildSpot} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';

/** An active event that can be closed, with every record and photo owner type. */
export async function createCompleteCleanup() {
  const cleanup = await createActiveCleanup();
  const {event, section, storePhoto} = cleanup;
  const photo = await cleanup.addPhoto(section.id);
  const bag = await cleanup.addBag(section);
  const leftBag = await cleanup.addBag(section, {weight: null});
  const hazard = await cleanup.addHazard(section, {
    secured: false,
    newPhotos: [await storePhoto()],
  });
  const handover = await cleanup.addHandover(event.id, {
    bagIds: [bag.id],
    hazardIds: [hazard.id],
  });
  await cleanup.markLeft(event.id, {bagIds: [leftBag.id]});
  const spot = buildSpot({newPhotos: [await storePhoto({kind: 'spot'})]});
  const inspection = await cleanup.addInspection(section.id, {
    newPhotos: [await storePhoto({kind: 'after'})],
    spots: [spot],
  });
  return {...cleanup, photo, bag, leftBag, hazard, handover, spot, inspection};
}
