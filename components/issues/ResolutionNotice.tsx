import {canReopenIssue, type Issue} from '../../models/issue';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {Notice} from '../generic/Notice';

interface ResolutionNoticeProps {
  issue: Issue;
  isEditable: boolean;
}

/** When and how `issue` was resolved. Renders nothing while it is open. */
export function ResolutionNotice({issue, isEditable}: ResolutionNoticeProps) {
  const {t, formatDateTime} = useLocalization();
  const {showToast} = useStores().feedback;
  const {confirmAction} = useDialogs();
  const runAction = useAction();
  const note = 'resolutionNote' in issue ? issue.resolutionNote : null;

  async function reopenIssue() {
    const isConfirmed =
      note === null ||
      (await confirmAction({
        title: t('issues.reopenTitle'),
        message: t('issues.reopenMessage'),
        confirmLabel: t('issues.reopen'),
      }));
    if (
      isConfirmed &&
      (await runAction(repository => repository.reopenIssue(issue)))
    ) {
      showToast({message: t('issues.reopened')});
    }
  }

  if (issue.resolvedAt === null) {
    return null;
  }
  return (
    <Notice
      tone="success"
      icon="check-circle"
      title={t('issues.resolvedAt', {
        dateTime: formatDateTime(issue.resolvedAt),
      })}
      message={note}
      action={
        isEditable && canReopenIssue(issue)
          ? {label: t('issues.reopen'), onPress: reopenIssue}
          : undefined
      }
    />
  );
}
