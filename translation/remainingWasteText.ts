import {sumHazardCounts} from '../models/hazard';
import type {Issue} from '../models/issue';
import type {RemainingItems, RemainingWaste} from '../models/remainingWaste';
import type {Localization} from '.';
import {joinDetails} from './recordText';

/** `['2 dangerous items', '1 bag', '2 spots', '1 section not fully cleaned']` */
export function listItemCounts(
  {t}: Localization,
  items: RemainingItems,
  incompleteSectionCount = 0,
): string[] {
  const counts = [
    ['count.hazards', items.hazardCount],
    ['count.bags', items.bagCount],
    ['inspections.spotCount', items.spotCount],
    ['report.incompleteSections', incompleteSectionCount],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, {count}));
}

/** The cleanup's own counts, then those of earlier visits; or the all-clear. */
export function listRemainingCounts(
  localization: Localization,
  remaining: RemainingWaste,
  countSeparator = ' · ',
): string[] {
  const {t} = localization;
  const {earlier, incompleteSections} = remaining;
  if (remaining.isAllClear) {
    return [t('report.nothingOnBeach')];
  }
  return [
    listItemCounts(localization, remaining, incompleteSections.length).join(
      countSeparator,
    ),
    earlier.issues.length > 0
      ? t('report.labelled', {
          label: t('issues.earlier.title'),
          value: joinDetails(...listItemCounts(localization, earlier)),
        })
      : '',
  ].filter(Boolean);
}

/** Returns null when every section is inspected. */
export function describeUninspectedSections(
  {t}: Localization,
  count: number,
): string | null {
  return count > 0 ? t('events.closeBlocked.sectionCount', {count}) : null;
}

/** `listRemainingCounts`, followed by the sections that nobody inspected. */
export function listRemainingStatements(
  localization: Localization,
  remaining: RemainingWaste,
  countSeparator?: string,
): string[] {
  return [
    ...listRemainingCounts(localization, remaining, countSeparator),
    describeUninspectedSections(
      localization,
      remaining.uninspectedSectionCount,
    ),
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
