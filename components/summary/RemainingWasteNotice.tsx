import {getRemainingWaste} from '../../models/remainingWaste';
import type {EventSummary} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {listRemainingStatements} from '../../translation/remainingWasteText';
import {Notice} from '../generic/Notice';

/** What is still on the beach, or the all-clear when no issue is open either. */
export function RemainingWasteNotice({summary}: {summary: EventSummary}) {
  const localization = useLocalization();
  const {t} = localization;
  const remaining = getRemainingWaste(summary);
  const message = listRemainingStatements(localization, remaining, '\n').join(
    '\n',
  );
  if (!remaining.isAllClear) {
    return (
      <Notice
        tone="warning"
        icon="flag-outline"
        title={t('report.stillOnBeach')}
        message={message}
      />
    );
  }
  return (
    summary.openIssueCount === 0 && (
      <Notice
        tone={remaining.uninspectedSectionCount > 0 ? 'neutral' : 'success'}
        icon="check-circle-outline"
        title={t('issues.allClearTitle')}
        message={message}
      />
    )
  );
}
