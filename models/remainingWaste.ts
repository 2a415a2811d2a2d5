import {sumHazardCounts} from './hazard';
import {isStillOnBeach, type Issue} from './issue';
import {isIncompletelyCleaned, isInspected, type SectionRow} from './section';
import type {EventSummary} from './summary';

export interface RemainingItems {
  /** One issue per record, with unsecured items first, then left dangerous ones. */
  issues: Issue[];
  /** The sum of `count` over the dangerous items of `issues`. */
  hazardCount: number;
  bagCount: number;
  spotCount: number;
}

/** What is still on the beach. The Summary tab and every document render it. */
export interface RemainingWaste extends RemainingItems {
  incompleteSections: SectionRow[];
  /** What earlier visits have left, which the other fields do not count. */
  earlier: RemainingItems;
  uninspectedSectionCount: number;
  isAllClear: boolean;
}

export function countUninspectedSections(sections: SectionRow[]): number {
  return sections.filter(section => !isInspected(section.status)).length;
}

export function getRemainingItems(openIssues: Issue[]): RemainingItems {
  // A dangerous item that is both unsecured and left has two issues.
  const issuesByRecordId = new Map(
    openIssues.filter(isStillOnBeach).map(issue => [issue.recordId, issue]),
  );
  const issues = [...issuesByRecordId.values()];
  return {
    issues,
    hazardCount: sumHazardCounts(issues.filter(issue => 'count' in issue)),
    bagCount: issues.filter(issue => issue.kind === 'left_bag').length,
    spotCount: issues.filter(issue => issue.kind === 'spot').length,
  };
}

export function getRemainingWaste({
  openIssues,
  sections,
  earlierIssues,
}: EventSummary): RemainingWaste {
  const items = getRemainingItems(openIssues);
  const earlier = getRemainingItems(earlierIssues);
  const incompleteSections = sections.filter(isIncompletelyCleaned);
  return {
    ...items,
    incompleteSections,
    earlier,
    uninspectedSectionCount: countUninspectedSections(sections),
    isAllClear:
      items.issues.length +
        earlier.issues.length +
        incompleteSections.length ===
      0,
  };
}
