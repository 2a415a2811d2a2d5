import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {formatBagTotals} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {LabeledValue} from '../generic/LabeledValue';
import {OpenSpotsPill} from '../records/OpenSpotsPill';
import {SectionStatusPill} from '../records/StatusPills';
import {PollutionMeter} from '../records/PollutionMeter';

interface SectionFactsProps {
  section: SectionRow;
  /** A text button beside the status. */
  statusAction: ReactNode;
}

export function SectionFacts({section, statusAction}: SectionFactsProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {pollutionLevel, unresolvedSpotCount, bagCount, leftBagCount} = section;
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
      {leftBagCount > 0 && (
        <LabeledValue label={t('itemStatus.left_uncollected')}>
          {t('count.bags', {count: leftBagCount})}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  action: {
    maxWidth: '100%',
    marginLeft: 'auto',
    marginRight: -8,
    marginVertical: -8,
  },
});
