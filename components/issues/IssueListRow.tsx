import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';

import type {Issue} from '../../models/issue';
import {useLocalization} from '../../state/contexts';
import {getIssueTitle, joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {IssueTile} from './IssueTile';

/** What lies there. */
function describeContents(t: TFunction, issue: Issue): string | null {
  return issue.kind === 'left_bag'
    ? (issue.notes ?? t(`wasteType.${issue.wasteType}`))
    : issue.description;
}

/** Why it is an issue. A spot's title and description say that already. */
function describeCause(t: TFunction, issue: Issue): string {
  switch (issue.kind) {
    case 'unsecured_hazard':
      return joinDetails(
        t(issue.resolvedAt ? 'issues.wasNotSecured' : 'common.notSecured'),
        issue.recipientName &&
          t('handover.handedOverTo', {name: issue.recipientName}),
      );
    case 'left_hazard':
    case 'left_bag':
      return issue.leftReason;
    case 'spot':
      return '';
  }
}

interface IssueListRowProps {
  issue: Issue;
  /** Set outside the issue's own cleanup. The row then gives that one's date. */
  isEarlier?: boolean;
  position?: RowPosition;
}

export function IssueListRow({issue, isEarlier, position}: IssueListRowProps) {
  const {t, formatDate} = useLocalization();
  const navigation = useNavigation();
  const {eventId, kind, recordId} = issue;
  const cause = describeCause(t, issue);
  return (
    <ListRow
      title={getIssueTitle(t, issue)}
      subtitle={
        <>
          <AppText variant="detail" color="secondaryText" numberOfLines={3}>
            {joinDetails(
              issue.sectionName,
              isEarlier && formatDate(issue.eventDate),
              describeContents(t, issue),
            )}
          </AppText>
          {cause !== '' && (
            <AppText variant="detail" numberOfLines={2}>
              {cause}
            </AppText>
          )}
        </>
      }
      leading={<IssueTile issue={issue} />}
      hasChevron
      position={position}
      onPress={() =>
        navigation.navigate('Issue', {eventId, kind, recordId, isEarlier})
      }
    />
  );
}
