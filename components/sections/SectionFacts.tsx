import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {formatBagTotals} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {IconTile} from '../generic/IconTile';
import {LabeledValue} from '../generic/LabeledValue';
import {ListRow} from '../generic/ListRow';
import {OpenSpotsPill} from '../records/OpenSpotsPill';
import {SectionStatusPill} from '../records/StatusPills';
import {PollutionMeter} from '../records/PollutionMeter';

interface SectionFactsProps {
  section: SectionRow;
  /** A text button beside the status. */
  statusAction: ReactNode;
  /** Offered while the section has only a name. Omit when it is read-only. */
  onDescribe?(): void;
}

export function SectionFacts({
  section,
  statusAction,
  onDescribe,
}: SectionFactsProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {
    pollutionLevel,
    unresolvedSpotCount,
    bagCount,
    leftBagCount,
    leftHazardCount,
  } = section;
  const isDescribed = Boolean(
    pollutionLevel ||
    section.startCondition ||
    section.accessNotes ||
    section.hazardNotes,
  );
  return (
    <Card>
      <View style={styles.pills}>
        <SectionStatusPill status={section.status} />
        {unresolvedSpotCount > 0 && (
          <OpenSpotsPill count={unresolvedSpotCount} />
        )}
        {statusAction && <View style={styles.action}>{statusAction}</View>}
      </View>
      {bagCount > 0 && (
        <LabeledValue label={t('sections.collectedHere')}>
          <AppText variant="bodyStrong">
            {formatBagTotals(localization, section)}
          </AppText>
        </LabeledValue>
      )}
      {leftBagCount + leftHazardCount > 0 && (
        <LabeledValue label={t('itemStatus.left_uncollected')}>
          {joinDetails(
            leftBagCount > 0 && t('count.bags', {count: leftBagCount}),
            leftHazardCount > 0 && t('count.hazards', {count: leftHazardCount}),
          )}
        </LabeledValue>
      )}
      <LabeledValue label={t('sections.pollutionLevel')}>
        {pollutionLevel && <PollutionMeter level={pollutionLevel} />}
      </LabeledValue>
      <LabeledValue label={t('sections.startCondition')}>
        {section.startCondition}
      </LabeledValue>
      <LabeledValue label={t('sections.accessNotes')}>
        {section.accessNotes}
      </LabeledValue>
      {!isDescribed && onDescribe && (
        <View style={styles.describe}>
          <ListRow
            title={t('sections.describe')}
            subtitle={t('sections.describeHint')}
            leading={<IconTile icon="pencil-outline" />}
            hasChevron
            position={{isFirst: false, isLast: true}}
            onPress={onDescribe}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  // Cancels the card's padding, so that the row reaches its edges.
  describe: {marginHorizontal: -16, marginBottom: -16},
  action: {
    maxWidth: '100%',
    marginLeft: 'auto',
    marginRight: -8,
    marginVertical: -8,
  },
});
