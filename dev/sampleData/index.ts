import {openRepository} from '../../services/repository';
import {
  createBrowserDatabase,
  createBufferedConnection,
} from '../standIns/browserDatabase';
import type {BrowserServices} from '../standIns/browserServices';
import {EARLIER_CLEANUPS} from './earlierCleanups';
import {withLongNames} from './longNames';
import {closedCleanup, collectedCleanup, plannedCleanup} from './otherCleanups';
import {createSampleClock} from './sampleClock';
import {createSampleWriter} from './sampleWriter';
import {springCleanup} from './springCleanup';

const SAMPLE_EVENTS = [
  ...EARLIER_CLEANUPS,
  closedCleanup,
  collectedCleanup,
  springCleanup,
  plannedCleanup,
];

/** Adds the sample events that do not exist yet, and skips the disclaimer. */
export async function loadSampleData(
  services: BrowserServices,
  {hasLongNames}: {hasLongNames: boolean},
): Promise<void> {
  const clock = createSampleClock();
  const database = createBrowserDatabase(
    services.files,
    createBufferedConnection,
  );
  const baseRepository = await openRepository({...services, clock, database});
  const repository = hasLongNames
    ? withLongNames(baseRepository)
    : baseRepository;
  const existing = await repository.listAllEventRecords();
  for (const {event, writeRecords} of SAMPLE_EVENTS) {
    if (!existing.some(records => records.event.id === event.id)) {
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
