import {StyleSheet, View} from 'react-native';

import type {SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {
  describeSectionBags,
  formatBagsAndWeight,
} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {SectionStatusPill} from '../records/StatusPills';
import {useIsNarrow} from '../generic/useIsNarrow';
import {OpenSpotsPill} from '../records/OpenSpotsPill';
import {PollutionMeter} from '../records/PollutionMeter';
import {SectionThumbnail} from '../photos/SectionThumbnail';

interface SectionListRowProps {
  section: SectionRow;
  position: RowPosition;
  onPress(): void;
}

export function SectionListRow({
  section,
  position,
  onPress,
}: SectionListRowProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {pollutionLevel, bagCount, unresolvedSpotCount} = section;
  const leftItemCount = section.leftBagCount + section.leftHazardCount;
  const bagsText =
    bagCount + leftItemCount > 0
      ? describeSectionBags(localization, section, formatBagsAndWeight)
      : t('bags.list.emptyTitle');
  // Two wrapping lines, not a `trailing` column, which would squeeze the name.
  const endStyle = !useIsNarrow() && styles.end;
  const hasCaveat = leftItemCount > 0 || section.unweighedCount > 0;
  const bagsStyle = hasCaveat ? styles.fullLine : pollutionLevel && endStyle;
  return (
    <ListRow
      title={section.name}
      badge={
        <View style={[styles.pill, endStyle]}>
          <SectionStatusPill status={section.status} />
        </View>
      }
      subtitle={
        <View style={styles.details}>
          {pollutionLevel && <PollutionMeter level={pollutionLevel} />}
          <AppText variant="detail" color="secondaryText" style={bagsStyle}>
            {bagsText}
          </AppText>
          {unresolvedSpotCount > 0 && (
            <View style={styles.spots}>
              <OpenSpotsPill count={unresolvedSpotCount} />
            </View>
          )}
        </View>
      }
      leading={<SectionThumbnail fileUri={section.coverFileUri} />}
      position={position}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  pill: {maxWidth: '100%'},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  spots: {width: '100%', flexDirection: 'row', marginTop: 4},
  fullLine: {width: '100%'},
  end: {marginLeft: 'auto'},
});
