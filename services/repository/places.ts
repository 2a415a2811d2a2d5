import {sumAmounts} from '../../models/bagAmount';
import {listSearchWords} from '../../models/eventSearch';
import type {SectionRow} from '../../models/section';
import type {
  PlaceHistory,
  PlaceKey,
  SectionVisit,
  Visit,
} from '../../models/statistics';
import {toNameKey} from '../../models/textKeys';
import {groupBy} from '../groupBy';
import {EARLIER_SECTION_IDS} from './earlierVisits';
import {
  buildEventIdCondition,
  buildScopeFilter,
  IS_STARTED,
} from './eventFilters';
import {selectOpenIssues} from './issues';
import {selectSectionRows} from './sections';
import {requireRow, selectRows, type Queryable} from './sql';
import {getStatistics, selectVisits} from './statistics';
import {NEWEST_EVENT_FIRST} from './weights';

type DatedEvent = Pick<Visit, 'id' | 'date'>;

/** `sections` belong to one event, and are not empty. */
function mergeSections(sections: SectionRow[]): SectionRow {
  const section =
    sections.find(({status}) => status !== 'not_started') ?? sections[0]!;
  const levels = sections.flatMap(({pollutionLevel}) => pollutionLevel ?? []);
  return {
    ...section,
    ...sumAmounts(sections, section.weight.unit),
    leftBagCount: sections.reduce((sum, row) => sum + row.leftBagCount, 0),
    pollutionLevel: levels.sort((first, second) => second - first)[0] ?? null,
  };
}

/** Follows the order of `events`, and skips the sections of any other event. */
function toSectionHistories(
  events: DatedEvent[],
  sections: SectionRow[],
): SectionVisit[][] {
  const eventSections = groupBy(sections, section => section.eventId);
  const visits = events.flatMap(({id, date}) =>
    [...groupBy(eventSections.get(id) ?? [], ({name}) => toNameKey(name))].map(
      ([nameKey, group]) => ({nameKey, visit: {...mergeSections(group), date}}),
    ),
  );
  return [...groupBy(visits, ({nameKey}) => nameKey).values()].map(group =>
    group.map(({visit}) => visit),
  );
}

export async function listSectionVisits(
  database: Queryable,
  sectionId: string,
): Promise<SectionVisit[]> {
  const isEarlierSection = `sections.id IN ${EARLIER_SECTION_IDS}`;
  const events = await selectRows<DatedEvent>(
    database,
    `SELECT id, date FROM events
     WHERE id IN (SELECT eventId FROM sections WHERE ${isEarlierSection})
       AND ${IS_STARTED}
     ORDER BY ${NEWEST_EVENT_FIRST}`,
    [sectionId],
  );
  const sections = await selectSectionRows(database, isEarlierSection, [
    sectionId,
  ]);
  return toSectionHistories(events, sections).flat();
}

export async function getPlaceHistory(
  database: Queryable,
  placeKey: PlaceKey,
): Promise<PlaceHistory> {
  const filter = buildScopeFilter({placeKey});
  const events = await selectVisits(database, filter);
  const {place} = requireRow(events[0]);
  const statistics = await getStatistics(database, {placeKey});
  const condition = buildEventIdCondition(filter);
  const sections =
    placeKey === null
      ? []
      : await selectSectionRows(
          database,
          `sections.${condition}`,
          filter.parameters,
        );
  return {
    ...statistics,
    placeKey,
    place,
    plannedEvents: events.filter(event => event.status === 'planned'),
    sections: toSectionHistories(statistics.visits, sections),
    openIssues: await selectOpenIssues(database, condition, filter.parameters),
  };
}

export async function listPlaceSuggestions(
  database: Queryable,
  text: string,
  limit: number,
): Promise<string[]> {
  const words = listSearchWords(text);
  const conditions = [
    'placeKey IS NOT NULL',
    ...words.map(() => 'instr(placeKey, ?) > 0'),
  ];
  // With MAX, SQLite takes `place` from the row that has the maximum.
  const rows = await selectRows<{place: string}>(
    database,
    `SELECT place, MAX(date) AS lastDate FROM events
     WHERE ${conditions.join(' AND ')}
     GROUP BY placeKey ORDER BY lastDate DESC LIMIT CAST(? AS INTEGER)`,
    [...words, limit],
  );
  return rows.map(row => row.place);
}
