import type {ReportContext} from './reportContext';

/**
 * Counts the open issues of unsecured dangerous items with `formatCount`, and
 * adds how many of them are handed over. Returns null when there are none.
 */
export function describeUnsecuredHazards(
  {t, summary}: ReportContext,
  formatCount: (count: number) => string,
): string | null {
  const issues = summary.openIssues.filter(
    issue => issue.kind === 'unsecured_hazard',
  );
  if (issues.length === 0) {
    return null;
  }
  const text = formatCount(issues.length);
  const count = issues.filter(issue => issue.recipientName !== null).length;
  return count > 0 ? t('report.withHandedOver', {text, count}) : text;
}
