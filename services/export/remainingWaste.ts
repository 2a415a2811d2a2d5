import {isStillOnBeach, type Issue} from '../../models/issue';
import {isIncompletelyCleaned, type SectionRow} from '../../models/section';
import {
  getIssueReason,
  getIssueTitle,
  joinDetails,
} from '../../translation/recordText';
import type {Entry, Field} from './entries';
import {groupBy} from './groupBy';
import type {ReportContext} from './reportContext';

type LeftBag = Extract<Issue, {kind: 'left_bag'}>;

interface RemainingWaste {
  /** The title, with the number of issues. */
  heading: string;
  sections: {section: SectionRow; issueCount: number; entries: Entry[]}[];
  /** The names of the incompletely cleaned sections. */
  incompleteSections: Field;
}

function listBagDetails(
  {t, formatWeight}: ReportContext,
  bag: LeftBag,
): string[] {
  const wasteType = t(`wasteType.${bag.wasteType}`);
  return bag.weight === null
    ? [wasteType]
    : [wasteType, formatWeight(bag.weight)];
}

function describeLeftBags(
  context: ReportContext,
  reason: string,
  bags: LeftBag[],
): Entry {
  const {t} = context;
  const descriptions = bags.map(
    bag => `${bag.label} (${listBagDetails(context, bag).join(', ')})`,
  );
  return {
    title: t('report.bagsLeft', {count: bags.length}),
    details: '',
    fields: [
      {label: t('handover.leftReason'), value: reason},
      {label: t('report.bags'), value: descriptions},
      ...bags.map(bag => ({label: bag.label, value: bag.notes})),
    ],
  };
}

function describeIssue(context: ReportContext, issue: Issue): Entry {
  const {t} = context;
  const title = getIssueTitle(t, issue);
  const reason = getIssueReason(t, issue);
  if (issue.kind === 'spot') {
    return {title, details: reason, fields: []};
  }
  const details =
    issue.kind === 'left_bag'
      ? joinDetails(...listBagDetails(context, issue))
      : joinDetails(issue.description);
  return {
    title,
    details,
    fields: [
      {label: t('handover.leftReason'), value: reason},
      {
        label: t('common.notes'),
        value: issue.kind === 'left_bag' ? issue.notes : null,
      },
    ],
  };
}

/** Dangerous items come first. Bags left for one reason share one entry. */
function describeIssues(context: ReportContext, issues: Issue[]): Entry[] {
  const bagsByReason = groupBy(
    issues.filter(issue => issue.kind === 'left_bag'),
    bag => bag.leftReason,
  );
  const describeKind = (kind: Issue['kind']) =>
    issues
      .filter(issue => issue.kind === kind)
      .map(issue => describeIssue(context, issue));
  return [
    ...describeKind('left_hazard'),
    ...[...bagsByReason].flatMap(([reason, bags]) =>
      bags.length > 1
        ? describeLeftBags(context, reason, bags)
        : bags.map(bag => describeIssue(context, bag)),
    ),
    ...describeKind('spot'),
  ];
}

/** The "Still on the beach" part of the reports, in section order. */
export function describeRemainingWaste(context: ReportContext): RemainingWaste {
  const {t, summary} = context;
  const issues = summary.openIssues.filter(isStillOnBeach);
  const issuesBySection = groupBy(issues, issue => issue.sectionId);
  return {
    heading: t('report.headingWithCount', {
      heading: t('report.stillOnBeach'),
      total: issues.length,
    }),
    sections: summary.sections.flatMap(section => {
      const sectionIssues = issuesBySection.get(section.id);
      return sectionIssues
        ? {
            section,
            issueCount: sectionIssues.length,
            entries: describeIssues(context, sectionIssues),
          }
        : [];
    }),
    incompleteSections: {
      label: t('issues.notFullyCleaned'),
      value: summary.sections
        .filter(isIncompletelyCleaned)
        .map(section => section.name),
    },
  };
}
