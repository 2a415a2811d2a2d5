import {StyleSheet, View} from 'react-native';

import type {Issue} from '../../models/issue';
import type {Photo} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {getIssueTitle, joinDetails} from '../../translation/recordText';
import {formatBagWeight} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {GroupHeading} from '../generic/GroupHeading';
import {LabeledValue} from '../generic/LabeledValue';
import {Pill} from '../generic/Pill';
import {NotSecuredPill} from '../records/StatusPills';
import {useIsNarrow} from '../generic/useIsNarrow';
import {SavedPhotos} from '../photos/SavedPhotos';
import {IssueTile} from './IssueTile';

function IssuePill({issue}: {issue: Issue}) {
  const {t} = useLocalization();
  if (issue.resolvedAt !== null) {
    return <Pill tone="success" icon="check" label={t('issues.resolved')} />;
  }
  return issue.kind === 'unsecured_hazard' ? (
    <NotSecuredPill />
  ) : (
    <Pill tone="warning" icon="flag" label={t('issues.open')} />
  );
}

interface IssueFactsProps {
  issue: Issue;
  photos: Photo[];
  /** The section's own spot photos, which show what was left there. */
  sectionPhotos: Photo[];
  /** Given for an issue of an earlier visit. */
  eventName?: string;
}

/** What the issue is, where it is and how to get there. */
export function IssueFacts({
  issue,
  photos,
  sectionPhotos,
  eventName,
}: IssueFactsProps) {
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <View style={isNarrow ? styles.titleColumn : styles.titleRow}>
        <IssueTile issue={issue} />
        <View style={[styles.title, !isNarrow && styles.fill]}>
          <AppText role="heading" variant="header" style={styles.titleText}>
            {getIssueTitle(t, issue)}
          </AppText>
          <IssuePill issue={issue} />
        </View>
      </View>
      {issue.kind === 'unsecured_hazard' && issue.recipientName !== null && (
        <LabeledValue label={t('common.status')}>
          {t('handover.handedOverTo', {name: issue.recipientName})}
        </LabeledValue>
      )}
      {'leftReason' in issue && (
        <LabeledValue label={t('handover.leftReason')}>
          {issue.leftReason}
        </LabeledValue>
      )}
      {issue.kind === 'left_bag' ? (
        <LabeledValue label={t('issues.contents')}>
          {joinDetails(
            t(`wasteType.${issue.wasteType}`),
            formatBagWeight(localization, issue),
          )}
        </LabeledValue>
      ) : (
        <LabeledValue label={t('common.description')}>
          {issue.description}
        </LabeledValue>
      )}
      {issue.kind === 'left_bag' && (
        <LabeledValue label={t('common.notes')}>{issue.notes}</LabeledValue>
      )}
      {eventName !== undefined && (
        <LabeledValue label={t('issues.earlier.cleanup')}>
          {joinDetails(eventName, formatDate(issue.eventDate))}
        </LabeledValue>
      )}
      <LabeledValue label={t('common.section')}>
        {issue.sectionName}
      </LabeledValue>
      <LabeledValue label={t('sections.accessNotes')}>
        {issue.accessNotes}
      </LabeledValue>
      <SavedPhotos photos={photos} />
      {sectionPhotos.length > 0 && (
        <View>
          <GroupHeading title={t('issues.sectionSpotPhotos')} />
          <SavedPhotos photos={sectionPhotos} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  titleColumn: {gap: 8},
  fill: {flex: 1},
  title: {alignItems: 'flex-start', gap: 4},
  titleText: {maxWidth: '100%'},
});
