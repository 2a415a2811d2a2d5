import {buildBag} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';

test('a retry after a failed write creates one record', async () => {
  const {repository, services, event, section} = await createActiveCleanup();
  const bag = buildBag(section);
  services.database.failStatement(/^COMMIT/);
  await expect(repository.saveBag(bag)).rejects.toThrow('disk is full');
  expect((await repository.countEventRecords(event.id)).bagCount).toBe(0);
  await repository.saveBag(bag);
  expect((await repository.countEventRecords(event.id)).bagCount).toBe(1);
});

test('reports the original error when ROLLBACK fails too', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  services.database.failStatement(/^UPDATE sections/);
  services.database.failStatement(/^ROLLBACK/, {
    error: new Error('no transaction is active'),
  });
  await expect(addBag(section)).rejects.toThrow('disk is full');
});

test('a concurrent read never sees uncommitted rows', async () => {
  const {repository, services, event, section} = await createActiveCleanup();
  services.database.failStatement(/^COMMIT/);
  let isSettled = false;
  const write = repository.saveBag(buildBag(section)).catch(() => {
    isSettled = true;
  });
  while (!isSettled) {
    expect((await repository.countEventRecords(event.id)).bagCount).toBe(0);
  }
  await write;
});

test('accepts one of two concurrent bags with the same label', async () => {
  const {repository, section} = await createActiveCleanup();
  const outcomes = await Promise.allSettled([
    repository.saveBag(buildBag(section)),
    repository.saveBag(buildBag(section)),
  ]);
  expect(outcomes).toMatchObject([
    {status: 'fulfilled'},
    {reason: {violation: {code: 'duplicateLabel'}}},
  ]);
});
