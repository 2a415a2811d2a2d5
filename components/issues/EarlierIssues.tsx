import {View} from 'react-native';

import {getIssueId, type Issue} from '../../models/issue';
import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition} from '../generic/ListRow';
import {useOpenEventTab} from '../records/useOpenEventTab';
import {IssueListRow} from './IssueListRow';

const MAX_ROW_COUNT = 5;

export function EarlierIssuesHeading({issueCount}: {issueCount: number}) {
  const {t, formatInteger} = useLocalization();
  return (
    <GroupHeading
      title={t('issues.earlier.title')}
      color="warning"
      canWrapTitle
      trailing={formatInteger(issueCount)}
    />
  );
}

interface EarlierIssuesProps {
  /** The event whose Issues tab lists all of `issues`. */
  eventId: string;
  issues: Issue[];
}

/** The first open issues of earlier visits. Renders nothing without any. */
export function EarlierIssues({eventId, issues}: EarlierIssuesProps) {
  const {t} = useLocalization();
  const openEventTab = useOpenEventTab(eventId);
  if (issues.length === 0) {
    return null;
  }
  return (
    <View>
      <EarlierIssuesHeading issueCount={issues.length} />
      {issues.slice(0, MAX_ROW_COUNT).map((issue, index, rows) => (
        <IssueListRow
          key={getIssueId(issue)}
          issue={issue}
          isEarlier
          position={getRowPosition(index, rows.length)}
        />
      ))}
      {issues.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={t('summary.showAllIssues')}
          onPress={() => openEventTab({screen: 'Issues'})}
        />
      )}
    </View>
  );
}
