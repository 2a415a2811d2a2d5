import type {EventRecords} from '../../models/eventRecords';
import {openRepository} from '../../services/repository';
import {createFakeServices} from './fakeServices';

/**
 * Returns a function that creates services whose database holds `events`. It
 * migrates and inserts once, and then copies the file, which is faster.
 */
export function createDatabaseTemplate(events: EventRecords[]) {
  let contents: Promise<Uint8Array> | undefined;

  async function buildContents() {
    const services = createFakeServices();
    const repository = await openRepository(services);
    await repository.insertEventRecords(events);
    await repository.close();
    const [path] = await services.database.listFilePaths();
    return services.files.readBytes(path);
  }

  return async function createServices() {
    contents ??= buildContents();
    return createFakeServices((await contents).slice());
  };
}
