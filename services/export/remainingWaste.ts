import type {Bag} from '../../models/bag';
import type {Issue} from '../../models/issue';
import {getRemainingItems} from '../../models/remainingWaste';
import type {Localization} from '../../translation';
import {isolateText} from '../../translation/bidirectionalText';
import {
  getIssueReason,
  getIssueTitle,
  joinDetails,
} from '../../translation/recordText';
import {listItemCounts} from '../../translation/remainingWasteText';
import {
  describeBagContents,
  describeHazard,
  describeLeftBag,
  listAccessFields,
  type Entry,
  type Field,
} from './entries';
import {groupBy} from '../groupBy';
import type {ReportContext} from './reportContext';

/** Entries of one section, with the notes on how to reach them. */
export interface SectionEntries {
  name: string;
  fields: Field[];
  entries: Entry[];
}

type FieldMapper = (fields: Field[]) => Field[];

function describeLeftBags(context: ReportContext, bags: Bag[]): Entry {
  const {t} = context;
  return {
    title: t('report.bagsLeft', {count: bags.length}),
    details: '',
    fields: [
      {
        label: t('report.column.leftReason'),
        value: bags[0]?.leftReason ?? null,
      },
      {
        label: t('report.bags'),
        value: bags.map(
          bag =>
            `${isolateText(bag.label)} (${describeBagContents(context, bag)})`,
        ),
      },
      ...bags.map(bag => ({label: bag.label, value: bag.notes})),
    ],
  };
}

/** Bags that were left for one reason share one entry. */
function describeIssues(
  context: ReportContext,
  issues: Issue[],
  mapFields: FieldMapper,
): Entry[] {
  const {t, hazardsById, bagsById} = context;
  const hazards = issues.flatMap(
    issue => hazardsById.get(issue.recordId) ?? [],
  );
  const bags = issues.flatMap(issue => bagsById.get(issue.recordId) ?? []);
  const spots = issues.filter(issue => issue.kind === 'spot');
  return [
    ...hazards
      .map(hazard => describeHazard(context, hazard))
      .map(entry => ({...entry, fields: mapFields(entry.fields)})),
    ...[...groupBy(bags, bag => bag.leftReason).values()].flatMap(group =>
      group.length > 1
        ? describeLeftBags(context, group)
        : group.map(bag => describeLeftBag(context, bag)),
    ),
    ...spots.map(spot => ({
      title: getIssueTitle(t, spot),
      details: getIssueReason(t, spot),
      fields: [],
    })),
  ];
}

/**
 * All dangerous items come first, so a section can appear a second time, for
 * its bags and spots. `mapFields` receives the fields of each section and of
 * each dangerous item.
 */
export function listRemainingEntries(
  context: ReportContext,
  mapFields: FieldMapper = fields => fields,
): SectionEntries[] {
  const {remaining, hazardsById, summary, sectionsById} = context;
  const isHazard = (issue: Issue) => hazardsById.has(issue.recordId);
  const hazardGroups = groupBy(
    remaining.issues.filter(isHazard),
    issue => issue.sectionId,
  );
  const otherGroups = groupBy(
    remaining.issues.filter(issue => !isHazard(issue)),
    issue => issue.sectionId,
  );
  const groups = [...hazardGroups];
  // The last group continues with its other issues, which saves a heading.
  const [lastSectionId, lastIssues] = groups.at(-1) ?? [];
  for (const {id} of summary.sections) {
    const issues = otherGroups.get(id);
    if (issues && id === lastSectionId) {
      lastIssues?.push(...issues);
    } else if (issues) {
      groups.push([id, issues]);
    }
  }
  return groups.flatMap(([sectionId, issues]) => {
    const section = sectionsById.get(sectionId);
    return section
      ? {
          name: section.name,
          fields: mapFields(listAccessFields(context, section)),
          entries: describeIssues(context, issues, mapFields),
        }
      : [];
  });
}

function describeEarlierIssue(
  localization: Localization,
  issue: Issue,
  isUnsecured: boolean,
): Entry {
  const {t, formatDate} = localization;
  const isBag = issue.kind === 'left_bag';
  return {
    title: getIssueTitle(t, issue),
    warning: isUnsecured ? t('common.notSecured') : undefined,
    details: joinDetails(
      formatDate(issue.eventDate),
      isBag ? describeBagContents(localization, issue) : issue.description,
    ),
    fields: [
      {
        label: t('report.column.leftReason'),
        value: 'leftReason' in issue ? issue.leftReason : null,
      },
      {label: t('common.notes'), value: isBag ? issue.notes : null},
    ],
  };
}

/** Visits to one section share a group while their access notes are equal. */
export function listEarlierEntries(context: ReportContext): SectionEntries[] {
  const {t, remaining, summary} = context;
  const unsecuredIds = new Set(
    summary.earlierIssues
      .filter(issue => issue.kind === 'unsecured_hazard')
      .map(issue => issue.recordId),
  );
  const groups = groupBy(remaining.earlier.issues, issue =>
    JSON.stringify([issue.sectionName, issue.accessNotes]),
  );
  return [...groups.values()].map(issues => ({
    name: joinDetails(t('issues.earlier.title'), issues[0]!.sectionName),
    fields: [{label: t('report.access'), value: issues[0]!.accessNotes}],
    entries: issues.map(issue =>
      describeEarlierIssue(context, issue, unsecuredIds.has(issue.recordId)),
    ),
  }));
}

/** A shorter list fits on the first page. */
const MIN_ITEM_COUNT_FOR_SECTION_COUNTS = 9;
const MAX_SECTION_COUNT = 20;

/** `Pier (2 dangerous items · 1 bag)` for each section, ahead of a long list. */
export function getSectionCountsField(context: ReportContext): Field {
  const {t, remaining} = context;
  const groups = [
    ...groupBy(remaining.issues, issue => issue.sectionId).values(),
  ];
  const texts = groups.slice(0, MAX_SECTION_COUNT).map(issues => {
    const counts = listItemCounts(context, getRemainingItems(issues));
    return `${isolateText(issues[0]!.sectionName)} (${joinDetails(...counts)})`;
  });
  return {
    label: t('report.bySection'),
    value:
      remaining.issues.length < MIN_ITEM_COUNT_FOR_SECTION_COUNTS
        ? null
        : [...texts, ...(groups.length > texts.length ? ['…'] : [])],
  };
}

export function getIncompleteSectionsField({
  t,
  remaining,
}: ReportContext): Field {
  return {
    label: t('issues.notFullyCleaned'),
    value: remaining.incompleteSections.map(section => section.name),
  };
}
