import {sumHazardCounts} from '../models/hazard';
import type {Issue} from '../models/issue';
import type {RemainingWaste} from '../models/remainingWaste';
import type {Localization} from '.';

/** `['2 dangerous items', '1 bag', '2 spots', '1 section not fully cleaned']` */
function listRemainingCounts(
  {t}: Localization,
  remaining: RemainingWaste,
): string[] {
  const counts = [
    ['count.hazards', remaining.hazardCount],
    ['count.bags', remaining.bagCount],
    ['inspections.spotCount', remaining.spotCount],
    ['report.incompleteSections', remaining.incompleteSections.length],
    ['issues.earlier.count', remaining.earlierIssueCount],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, {count}));
}

/** Returns null when every section is inspected. */
function describeUninspectedSections(
  {t}: Localization,
  {uninspectedSectionCount: count}: RemainingWaste,
): string | null {
  return count > 0 ? t('events.closeBlocked.sectionCount', {count}) : null;
}

/** The counts or the all-clear, followed by the sections that nobody inspected. */
export function listRemainingStatements(
  localization: Localization,
  remaining: RemainingWaste,
  countSeparator = ' · ',
): string[] {
  return [
    remaining.isAllClear
      ? localization.t('report.nothingOnBeach')
      : listRemainingCounts(localization, remaining).join(countSeparator),
    describeUninspectedSections(localization, remaining),
  ].filter(text => text !== null);
}

/** `5 dangerous items not secured (2 handed over)`, or null without any. */
export function describeUnsecuredHazards(
  {t}: Localization,
  openIssues: Issue[],
): string | null {
  const issues = openIssues.filter(issue => issue.kind === 'unsecured_hazard');
  if (issues.length === 0) {
    return null;
  }
  const text = t('report.unsecuredHazardCount', {
    count: sumHazardCounts(issues),
  });
  const count = sumHazardCounts(
    issues.filter(issue => issue.recipientName !== null),
  );
  return count > 0 ? t('report.withHandedOver', {text, count}) : text;
}
