import {useNavigation} from '@react-navigation/native';

import type {Issue} from '../../models/issue';
import {useLocalization} from '../../state/contexts';
import {
  getIssueReason,
  getIssueTitle,
  joinDetails,
} from '../../translation/recordText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {IssueTile} from './IssueTile';

interface IssueListRowProps {
  issue: Issue;
  position?: RowPosition;
}

export function IssueListRow({issue, position}: IssueListRowProps) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {eventId, kind, recordId} = issue;
  const reason =
    kind === 'unsecured_hazard' && issue.resolvedAt !== null
      ? t('issues.wasNotSecured')
      : getIssueReason(t, issue);
  return (
    <ListRow
      title={getIssueTitle(t, issue)}
      subtitle={
        issue.kind === 'unsecured_hazard'
          ? joinDetails(
              reason,
              issue.sectionName,
              issue.recipientName &&
                t('handover.handedOverTo', {name: issue.recipientName}),
            )
          : reason
      }
      leading={<IssueTile issue={issue} />}
      hasChevron
      position={position}
      onPress={() => navigation.navigate('Issue', {eventId, kind, recordId})}
    />
  );
}
