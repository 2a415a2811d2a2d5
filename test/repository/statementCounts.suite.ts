import {EMPTY_BAG_FILTER} from '../../models/bag';
import {buildBag, buildHandover, createId} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';

async function createEventWithBags(bagCount) {
  const {repository, services, event, section, addBag} =
    await createActiveCleanup();
  await addBag(section);
  const records = await repository.getEventRecords(event.id);
  const bags = Array.from({length: bagCount}, (_, index) => ({
    ...records.bags[0],
    id: createId(),
    label: `B-${index + 1}`,
  }));
  await repository.deleteEvent(event.id);
  await repository.insertEventRecords([{...records, bags}]);

  async function countStatements(call) {
    services.database.statements.length = 0;
    await call();
    return services.database.statements.length;
  }

  const bagIds = bags.map(bag => bag.id);
  return {repository, event, section, bagIds, countStatements};
}

test('reads with as many statements at 2,000 bags as at 2', async () => {
  async function countReadStatements(bagCount) {
    const {repository, event, countStatements} =
      await createEventWithBags(bagCount);
    return countStatements(async () => {
      await repository.listEvents('', 50);
      await repository.listBags(event.id, EMPTY_BAG_FILTER, 50);
      await repository.getNewBagDefaults(event.id);
      await repository.getHandoverChecklist(event.id);
      await repository.getEventReport(event.id);
    });
  }
  expect(await countReadStatements(2000)).toBe(await countReadStatements(2));
});

test('saves a bag with at most 10 statements', async () => {
  const {repository, section, countStatements} = await createEventWithBags(2);
  expect(
    await countStatements(() => repository.saveBag(buildBag(section))),
  ).toBeLessThanOrEqual(10);
});

test('hands over 2,000 bags with at most 25 statements', async () => {
  const {repository, event, bagIds, countStatements} =
    await createEventWithBags(2000);
  const handover = buildHandover(event.id, {bagIds});
  expect(
    await countStatements(() => repository.confirmHandover(handover)),
  ).toBeLessThanOrEqual(25);
  const {totals} = await repository.getEventOverview(event.id);
  expect(totals.handedOver.bagCount).toBe(2000);
});

test('inserts a first section with as many statements before 30 sections as before 2', async () => {
  async function countInsertStatements(sectionCount) {
    const {services, event, addSection} = await createActiveCleanup();
    for (let sortOrder = 2; sortOrder <= sectionCount; sortOrder += 1) {
      await addSection(event.id, {sortOrder});
    }
    services.database.statements.length = 0;
    await addSection(event.id, {sortOrder: 1});
    return services.database.statements.length;
  }
  expect(await countInsertStatements(30)).toBe(await countInsertStatements(2));
});
