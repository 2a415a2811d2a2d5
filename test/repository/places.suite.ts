import {buildKilograms} from '../support/builders';
import {createVisitRepository} from '../support/visits';
import {expectViolation} from './expectViolation';

const place = 'Seal Cove';
const PLACE_KEY = 'seal cove';

describe('getPlaceHistory', () => {
  test('lists planned events apart from the visits', async () => {
    const {repository, addVisit, addEvent} = await createVisitRepository();
    await addVisit({place, date: '2026-01-10'});
    await addVisit({place: 'Seal Bay', date: '2026-02-10'});
    await addEvent({place, date: '2026-03-10'});
    expect(await repository.getPlaceHistory(PLACE_KEY)).toMatchObject({
      visits: [{date: '2026-01-10'}],
      plannedEvents: [{date: '2026-03-10'}],
    });
  });

  test('matches sections by folded name, newest first', async () => {
    const {repository, addVisit} = await createVisitRepository();
    await addVisit({
      place,
      date: '2026-02-10',
      weights: [2],
      section: {name: 'Tràigh', pollutionLevel: 2},
    });
    await addVisit({
      place,
      date: '2026-01-10',
      weights: [5],
      section: {name: 'traigh', pollutionLevel: 4},
    });
    const {sections} = await repository.getPlaceHistory(PLACE_KEY);
    expect(sections).toMatchObject([
      [
        {name: 'Tràigh', pollutionLevel: 2, weight: buildKilograms(2)},
        {date: '2026-01-10', pollutionLevel: 4, weight: buildKilograms(5)},
      ],
    ]);
  });

  test('sums two sections of one event that share a name', async () => {
    const {repository, addVisit, addSection, addBag} =
      await createVisitRepository();
    const {event} = await addVisit({place, weights: [2]});
    await addBag(await addSection(event.id), {weight: buildKilograms(3)});
    const {sections} = await repository.getPlaceHistory(PLACE_KEY);
    expect(sections).toMatchObject([[{weight: buildKilograms(5)}]]);
  });

  test('takes the status of the started one among two sections of one name', async () => {
    const {repository, addVisit, addSection, addBag} =
      await createVisitRepository();
    const {event} = await addVisit({place});
    await addBag(await addSection(event.id));
    const {sections} = await repository.getPlaceHistory(PLACE_KEY);
    expect(sections).toMatchObject([[{status: 'cleaning', bagCount: 1}]]);
  });

  test('takes the higher pollution level of two sections of one name', async () => {
    const {repository, addVisit, addSection} = await createVisitRepository();
    const {event} = await addVisit({place, section: {pollutionLevel: 2}});
    await addSection(event.id, {pollutionLevel: 5});
    const {sections} = await repository.getPlaceHistory(PLACE_KEY);
    expect(sections).toMatchObject([[{pollutionLevel: 5}]]);
  });

  test('counts the left bags of two sections of one name', async () => {
    const {repository, addVisit, addSection, addBag, markLeft} =
      await createVisitRepository();
    const {event, bags} = await addVisit({place, weights: [2]});
    const bag = await addBag(await addSection(event.id));
    await markLeft(event.id, {bagIds: [bags[0].id, bag.id]});
    const {sections} = await repository.getPlaceHistory(PLACE_KEY);
    expect(sections).toMatchObject([[{bagCount: 0, leftBagCount: 2}]]);
  });

  test('keeps two visits of one day apart, the later one first', async () => {
    const {repository, addVisit} = await createVisitRepository();
    await addVisit({place, weights: [2]});
    await addVisit({place, weights: [3]});
    const expectedVisits = [3, 2].map(value => ({
      weight: buildKilograms(value),
    }));
    expect(await repository.getPlaceHistory(PLACE_KEY)).toMatchObject({
      visits: expectedVisits,
      sections: [expectedVisits],
    });
  });

  test('lists the open issues of this place only', async () => {
    const {repository, addVisit, addHazard} = await createVisitRepository();
    const {section} = await addVisit({place});
    const hazard = await addHazard(section, {secured: false});
    await addHazard((await addVisit({})).section, {secured: false});
    const {openIssues} = await repository.getPlaceHistory(PLACE_KEY);
    expect(openIssues).toMatchObject([{recordId: hazard.id}]);
  });

  test('links no sections of the events without a place', async () => {
    const {repository, addVisit} = await createVisitRepository();
    await addVisit({name: 'Spring'});
    await addVisit({name: 'Autumn'});
    expect(await repository.getPlaceHistory(null)).toMatchObject({
      visits: [{name: 'Autumn'}, {name: 'Spring'}],
      sections: [],
    });
  });

  test('rejects a place without events', async () => {
    const {repository} = await createVisitRepository();
    await expectViolation(repository.getPlaceHistory(PLACE_KEY), 'notFound');
  });
});

test('listSectionVisits lists the earlier visits that were started', async () => {
  const {repository, addVisit, addEvent, addSection} =
    await createVisitRepository();
  await addVisit({place, date: '2026-01-10'});
  await addVisit({place, date: '2026-02-10'});
  await addSection((await addEvent({place, date: '2026-03-10'})).id);
  const {section} = await addVisit({place, date: '2026-04-10'});
  await addVisit({place, date: '2026-05-10'});
  const visits = await repository.listSectionVisits(section.id);
  expect(visits.map(visit => visit.date)).toEqual(['2026-02-10', '2026-01-10']);
});

test.each([
  ['', ['Gull Bay', 'Seal Cove']],
  ['cove SEAL', ['Seal Cove']],
  ['pier', []],
])('listPlaceSuggestions completes "%s"', async (text, expectedPlaces) => {
  const {repository, addEvent} = await createVisitRepository();
  await addEvent({place: 'séal cove', date: '2026-01-10'});
  await addEvent({place, date: '2026-02-10'});
  await addEvent({place: 'Gull Bay', date: '2026-03-10'});
  await addEvent({date: '2026-04-10'});
  expect(await repository.listPlaceSuggestions(text, 4)).toEqual(
    expectedPlaces,
  );
});
