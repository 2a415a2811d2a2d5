import type {TFunction} from 'i18next';

import type {HazardItem} from '../models/hazard';
import type {Issue} from '../models/issue';
import {isolateText} from './bidirectionalText';

/** Joins the non-empty parts of a detail line: `Plastic · North cove`. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.flatMap(part => (part ? isolateText(part) : [])).join(' · ');
}

/** The name that follows a count: `1 Battery`, `3 Batteries`. */
export function getCountedCategoryName(
  t: TFunction,
  {category, count}: Pick<HazardItem, 'category' | 'count'>,
): string {
  return t(
    count === 1 ? `singleHazard.${category}` : `hazardCategory.${category}`,
  );
}

/** `Sharps × 2` */
export function getHazardTitle(
  t: TFunction,
  hazard: Pick<HazardItem, 'category' | 'count'>,
): string {
  return `${t(`hazardCategory.${hazard.category}`)} × ${hazard.count}`;
}

export function getIssueTitle(t: TFunction, issue: Issue): string {
  switch (issue.kind) {
    case 'unsecured_hazard':
      return getHazardTitle(t, issue);
    case 'left_hazard':
      return t('common.itemLeft', {item: getHazardTitle(t, issue)});
    case 'left_bag':
      return t('common.itemLeft', {item: issue.label});
    case 'spot':
      return t(`spotType.${issue.spotType}`);
  }
}

/** The reason why `issue` exists. */
export function getIssueReason(t: TFunction, issue: Issue): string {
  switch (issue.kind) {
    case 'unsecured_hazard':
      return t('common.notSecured');
    case 'left_hazard':
    case 'left_bag':
      return issue.leftReason;
    case 'spot':
      return issue.description;
  }
}
