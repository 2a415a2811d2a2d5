import {isIncompletelyCleaned} from '../../models/section';
import {buildInspection, buildSpot} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';
import {expectViolation} from './expectViolation';

const EARLIER_TIME = '2020-01-01T09:00:00.000+01:00';

async function createSection() {
  const {repository, section, ...cleanup} = await createActiveCleanup();
  return {
    ...cleanup,
    repository,
    section,
    inspect: overrides => cleanup.addInspection(section.id, overrides),
    getSection: () => repository.getSectionRow(section.id),
    listInspections: () => repository.listInspections(section.id),
  };
}

describe('saveInspection', () => {
  test('rejects a section that is not cleaned', async () => {
    const {repository, section} = await createSection();
    await expectViolation(
      repository.saveInspection(buildInspection(section.id)),
      'sectionNotCleaned',
    );
  });

  test('rejects a section that is inspected clean', async () => {
    const {inspect} = await createSection();
    await inspect();
    await expectViolation(inspect(), 'sectionNotCleaned');
  });

  test('rejects a clean result with spots', async () => {
    const {inspect} = await createSection();
    await expectViolation(
      inspect({result: 'clean', spots: [buildSpot()]}),
      'invalidInput',
      {fieldPath: 'result'},
    );
  });

  test.each([
    ['clean', 'inspected_clean', false],
    ['needs_recleaning', 'needs_recleaning', true],
  ])('%s without spots gives %s', async (result, status, isIncomplete) => {
    const {inspect, getSection} = await createSection();
    await inspect({result});
    const section = await getSection();
    expect(section.status).toBe(status);
    expect(isIncompletelyCleaned(section)).toBe(isIncomplete);
  });

  test('resolves no earlier spot automatically', async () => {
    const {inspect, getSection} = await createSection();
    await inspect({spots: [buildSpot()]});
    await inspect({result: 'clean'});
    const section = await getSection();
    expect(section).toMatchObject({
      status: 'inspected_clean',
      unresolvedSpotCount: 1,
    });
    expect(isIncompletelyCleaned(section)).toBe(true);
  });

  test('resolves the selected earlier spots', async () => {
    const {inspect, listInspections} = await createSection();
    const spots = [buildSpot(), buildSpot()];
    await inspect({spots});
    await inspect({resolvedSpotIds: [spots[0].id]});
    expect((await listInspections())[1].spots).toMatchObject([
      {resolved: true, resolvedAt: expect.any(String)},
      {resolved: false, resolvedAt: null},
    ]);
  });

  test('rejects resolving a spot of another section', async () => {
    const {event, inspect, addSection, addInspection} = await createSection();
    const spot = buildSpot();
    await addInspection((await addSection(event.id)).id, {spots: [spot]});
    await expectViolation(inspect({resolvedSpotIds: [spot.id]}), 'notFound');
  });

  test('defaults to the time of saving', async () => {
    const {repository, services, section, inspect, getSection} =
      await createSection();
    await repository.markSectionCleaned(section.id);
    services.clock.setTimestamp(EARLIER_TIME);
    await inspect();
    expect((await getSection()).lastInspectedAt).toBe(EARLIER_TIME);
  });

  test('rejects a time before the previous inspection', async () => {
    const {inspect} = await createSection();
    await inspect({result: 'needs_recleaning'});
    await expectViolation(
      inspect({inspectedAt: EARLIER_TIME}),
      'inspectionBeforePrevious',
    );
  });

  test("makes a time in the previous inspection's minute the latest", async () => {
    const {inspect, listInspections} = await createSection();
    const first = await inspect({
      result: 'needs_recleaning',
      inspectedAt: '2020-01-01T08:00:45.000+00:00',
    });
    const second = await inspect({inspectedAt: EARLIER_TIME});
    expect(await listInspections()).toMatchObject([
      {id: second.id},
      {id: first.id},
    ]);
  });

  test('rejects a time more than five minutes ahead', async () => {
    const {inspect} = await createSection();
    await expectViolation(
      inspect({inspectedAt: '2026-04-18T09:06:00.000+02:00'}),
      'timeAhead',
    );
  });

  test('creates one inspection when called twice', async () => {
    const {repository, inspect, listInspections} = await createSection();
    await repository.saveInspection(await inspect());
    expect(await listInspections()).toHaveLength(1);
  });
});

describe('deleteInspection', () => {
  test('rejects an earlier inspection', async () => {
    const {repository, inspect} = await createSection();
    const {id} = await inspect({result: 'needs_recleaning'});
    await inspect();
    await expectViolation(
      repository.deleteInspection(id),
      'inspectionNotLatest',
    );
  });

  test('restores the status of the inspection before it', async () => {
    const {repository, inspect, getSection} = await createSection();
    await inspect({result: 'needs_recleaning'});
    await repository.deleteInspection((await inspect()).id);
    expect((await getSection()).status).toBe('needs_recleaning');
  });

  test('reopens only the spots that it resolved', async () => {
    const {repository, inspect, listInspections} = await createSection();
    const spots = [buildSpot(), buildSpot(), buildSpot()];
    const [firstId, secondId, thirdId] = spots.map(spot => spot.id);
    await inspect({spots});
    await repository.resolveIssue({kind: 'spot', recordId: firstId}, null);
    await inspect({result: 'needs_recleaning', resolvedSpotIds: [secondId]});
    const {id} = await inspect({resolvedSpotIds: [firstId, thirdId]});

    await repository.deleteInspection(id);

    expect((await listInspections())[1].spots).toMatchObject([
      {resolved: true},
      {resolved: true},
      {resolved: false, resolvedAt: null},
    ]);
  });

  test('keeps a spot that was reopened and resolved as an issue', async () => {
    const {repository, inspect, getSection} = await createSection();
    const spot = buildSpot();
    const issueKey = {kind: 'spot', recordId: spot.id};
    await inspect({spots: [spot]});
    const {id} = await inspect({resolvedSpotIds: [spot.id]});
    await repository.reopenIssue(issueKey);
    await repository.resolveIssue(issueKey, null);

    await repository.deleteInspection(id);

    expect((await getSection()).unresolvedSpotCount).toBe(0);
  });

  test('returns the section to cleaned, without the spots', async () => {
    const {repository, inspect, getSection} = await createSection();
    await repository.deleteInspection(
      (await inspect({spots: [buildSpot()]})).id,
    );
    expect(await getSection()).toMatchObject({
      status: 'cleaned',
      unresolvedSpotCount: 0,
      lastInspectedAt: null,
    });
  });
});
