import {openRepository} from '../../services/repository';
import type {BrowserServices} from '../standIns/browserServices';
import {closedCleanup, collectedCleanup, plannedCleanup} from './otherCleanups';
import {createSampleClock} from './sampleClock';
import {createSampleWriter} from './sampleWriter';
import {springCleanup} from './springCleanup';

const SAMPLE_EVENTS = [
  closedCleanup,
  collectedCleanup,
  springCleanup,
  plannedCleanup,
];

/** Adds the sample events that do not exist yet, and skips the disclaimer. */
export async function loadSampleData(services: BrowserServices): Promise<void> {
  const clock = createSampleClock();
  const repository = await openRepository({...services, clock});
  const existingIds = await repository.listEventIds();
  for (const {event, writeRecords} of SAMPLE_EVENTS) {
    if (!existingIds.includes(event.id)) {
      clock.setTime(event.date, '08:00');
      await repository.saveEvent(event);
      await writeRecords(
        createSampleWriter(repository, services, clock, event),
      );
    }
  }
  await repository.close();
  await services.disclaimerFlag.set();
}
