import {sumHazardCounts} from './hazard';
import {isStillOnBeach, type Issue} from './issue';
import {isIncompletelyCleaned, isInspected, type SectionRow} from './section';
import type {EventSummary} from './summary';

/** What is still on the beach. The Summary tab and every document render it. */
export interface RemainingWaste {
  /** One issue per record, with unsecured items first, then left dangerous ones. */
  issues: Issue[];
  /** The sum of `count` over the dangerous items of `issues`. */
  hazardCount: number;
  bagCount: number;
  spotCount: number;
  incompleteSections: SectionRow[];
  /** Open issues of earlier visits to the same place. */
  earlierIssueCount: number;
  uninspectedSectionCount: number;
  isAllClear: boolean;
}

export function getRemainingWaste({
  openIssues,
  sections,
  earlierIssueCount,
}: EventSummary): RemainingWaste {
  // A dangerous item that is both unsecured and left has two issues.
  const issuesByRecordId = new Map(
    openIssues.filter(isStillOnBeach).map(issue => [issue.recordId, issue]),
  );
  const issues = [...issuesByRecordId.values()];
  const incompleteSections = sections.filter(isIncompletelyCleaned);
  return {
    issues,
    hazardCount: sumHazardCounts(issues.filter(issue => 'count' in issue)),
    bagCount: issues.filter(issue => issue.kind === 'left_bag').length,
    spotCount: issues.filter(issue => issue.kind === 'spot').length,
    incompleteSections,
    earlierIssueCount,
    uninspectedSectionCount: sections.filter(
      section => !isInspected(section.status),
    ).length,
    isAllClear:
      issues.length + incompleteSections.length + earlierIssueCount === 0,
  };
}
