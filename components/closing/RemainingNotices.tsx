import {getRemainingWaste} from '../../models/remainingWaste';
import type {EventSummary} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {Notice} from '../generic/Notice';

/** What stays open after closing, or the all-clear when nothing does. */
export function RemainingNotices({summary}: {summary: EventSummary}) {
  const {t} = useLocalization();
  const {openIssueCount} = summary;
  const earlierIssueCount = summary.earlierIssues.length;
  const {incompleteSections: sections, isAllClear} = getRemainingWaste(summary);
  if (isAllClear && openIssueCount + earlierIssueCount === 0) {
    return (
      <Notice
        tone="success"
        icon="check-circle-outline"
        title={t('issues.allClearTitle')}
      />
    );
  }
  return (
    <>
      {openIssueCount > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={t('closing.openIssues', {count: openIssueCount})}
          message={t('closing.openIssuesMessage', {count: openIssueCount})}
        />
      )}
      {sections.length > 0 && (
        <Notice
          tone="warning"
          icon="broom"
          title={t('issues.notFullyCleaned')}
          message={joinDetails(...sections.map(section => section.name))}
        />
      )}
      {earlierIssueCount > 0 && (
        <Notice
          tone="warning"
          icon="history"
          title={t('issues.earlier.count', {count: earlierIssueCount})}
        />
      )}
    </>
  );
}
