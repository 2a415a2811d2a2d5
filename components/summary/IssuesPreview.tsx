import {View} from 'react-native';

import {getIssueId} from '../../models/issue';
import {isIncompletelyCleaned} from '../../models/section';
import type {EventSummary} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition} from '../generic/ListRow';
import {IncompleteSectionRow} from '../issues/IncompleteSectionRow';
import {IssueListRow} from '../issues/IssueListRow';

const MAX_ROW_COUNT = 5;

interface IssuesPreviewProps {
  summary: EventSummary;
  onShowAll(): void;
}

/** The first rows of both lists of the Issues tab. */
export function IssuesPreview({summary, onShowAll}: IssuesPreviewProps) {
  const {t, formatInteger} = useLocalization();
  const {openIssues} = summary;
  const sections = summary.sections.filter(isIncompletelyCleaned);
  return (
    <>
      {sections.length > 0 && (
        <View>
          <GroupHeading
            title={t('issues.notFullyCleaned')}
            trailing={formatInteger(sections.length)}
          />
          {sections.slice(0, MAX_ROW_COUNT).map((section, index, rows) => (
            <IncompleteSectionRow
              key={section.id}
              section={section}
              position={getRowPosition(index, rows.length)}
            />
          ))}
        </View>
      )}
      {openIssues.length > 0 && (
        <View>
          <GroupHeading
            title={t('issues.openIssues')}
            trailing={formatInteger(openIssues.length)}
          />
          {openIssues.slice(0, MAX_ROW_COUNT).map((issue, index, rows) => (
            <IssueListRow
              key={getIssueId(issue)}
              issue={issue}
              position={getRowPosition(index, rows.length)}
            />
          ))}
        </View>
      )}
      {Math.max(sections.length, openIssues.length) > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={t('summary.showAllIssues')}
          onPress={onShowAll}
        />
      )}
    </>
  );
}
