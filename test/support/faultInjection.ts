import {createTestRepository, type TestRepository} from './testRepository';

/** Creates the state before the write and returns the write. */
type WriteSetup = (context: TestRepository) => Promise<() => Promise<unknown>>;

interface Fault {
  target: 'statement' | 'file';
  operationNumber: number;
  /** Every later operation fails too, as when the process is killed. */
  isPersistent: boolean;
}

/** Numbers the UUIDs by first occurrence, because each run creates new ones. */
function normalizeIds(value: unknown) {
  const numbersById = new Map<string, number>();
  const json = JSON.stringify(value).replace(/\w{8}(-\w{4}){3}-\w{12}/g, id => {
    numbersById.set(id, numbersById.get(id) ?? numbersById.size);
    return `id-${numbersById.get(id)}`;
  });
  return JSON.parse(json);
}

/** Restarts, checks that photo rows and files match, and returns all data. */
async function restartAndReadState({services}: TestRepository) {
  const {repository, listPhotoFiles} = await createTestRepository(services);
  const events = await repository.listAllEventRecords();
  const draft = await repository.getLatestDraft();
  await repository.close();
  const referencedFileUris = new Set([
    ...events.flatMap(({photos}) => photos.map(photo => photo.fileUri)),
    ...(draft?.fileUris ?? []),
  ]);
  expect(listPhotoFiles()).toEqual([...referencedFileUris].sort());
  return normalizeIds({events, draft});
}

async function runWrite(setUp: WriteSetup, fault?: Fault) {
  const context = await createTestRepository();
  const {database, files} = context.services;
  const write = await setUp(context);
  database.statements.length = 0;
  files.operations.length = 0;
  if (fault) {
    const addFault =
      fault.target === 'file' ? files.failOperation : database.failStatement;
    addFault(fault.operationNumber, {isPersistent: fault.isPersistent});
  }
  const [outcome] = await Promise.allSettled([write()]);
  const operationCounts = {
    statement: database.statements.length,
    file: files.operations.length,
  };
  database.clearFaults();
  files.clearFaults();
  return {outcome, operationCounts, state: await restartAndReadState(context)};
}

/**
 * Fails each SQL statement and each file operation of a write in turn, then
 * restarts. A rejected write must leave the state wholly as before, and a
 * resolved one wholly as after. `setUp` runs once for each fault and may save
 * at most one draft.
 */
export async function expectAtomicWrite(setUp: WriteSetup) {
  const before = await runWrite(async context => {
    await setUp(context);
    return async () => {};
  });
  const after = await runWrite(setUp);
  expect(after.outcome).toMatchObject({status: 'fulfilled'});
  expect(after.state).not.toEqual(before.state);

  for (const target of ['statement', 'file'] as const) {
    for (let index = 0; index < after.operationCounts[target]; index += 1) {
      for (const isPersistent of [false, true]) {
        const fault = {target, operationNumber: index + 1, isPersistent};
        const {outcome, state} = await runWrite(setUp, fault);
        const expected = outcome.status === 'fulfilled' ? after : before;
        expect({fault, state}).toEqual({fault, state: expected.state});
      }
    }
  }
}
