import type {Services} from '../../services/types';
import {createQueryClient} from '../queries';
import {createStores} from '../stores';
import {createStartupStore} from './startupStore';

function createRuntime(services: Services) {
  const stores = createStores();
  const startup = createStartupStore(services, stores);
  startup.startSession();
  return {stores, startup, queryClient: createQueryClient()};
}

export type Runtime = ReturnType<typeof createRuntime>;

const runtimes = new WeakMap<Services, Runtime>();

/**
 * The state that lasts as long as the process. When Android recreates the
 * activity, `App` mounts again with the same `services`, and must not open a
 * second repository, with a second mutex, on their one connection.
 */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
