import {StyleSheet, View} from 'react-native';

import type {SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {IconButton} from '../generic/IconButton';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {SectionStatusPill} from '../records/StatusPills';
import {useIsNarrow} from '../generic/useIsNarrow';
import {PollutionMeter} from '../records/PollutionMeter';
import {SectionThumbnail} from '../photos/SectionThumbnail';

interface RowProps {
  section: SectionRow;
  position: RowPosition;
}

export function SectionListRow({
  section,
  position,
  onPress,
}: RowProps & {onPress(): void}) {
  const {t, formatWeight} = useLocalization();
  const {pollutionLevel, bagCount, weight} = section;
  // Two wrapping lines, not a `trailing` column, which would squeeze the name.
  const endStyle = !useIsNarrow() && styles.end;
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
          <AppText variant="detail" color="secondaryText" style={endStyle}>
            {bagCount === 0
              ? t('bags.list.emptyTitle')
              : joinDetails(
                  t('count.bags', {count: bagCount}),
                  formatWeight(weight),
                )}
          </AppText>
        </View>
      }
      leading={<SectionThumbnail fileUri={section.coverFileUri} />}
      position={position}
      onPress={onPress}
    />
  );
}

export function SectionOrderRow({
  section: {name, sortOrder, coverFileUri},
  position,
  onMove,
}: RowProps & {onMove(sortOrder: number): void}) {
  const {t} = useLocalization();
  return (
    <ListRow
      title={name}
      leading={<SectionThumbnail fileUri={coverFileUri} />}
      trailing={
        <View style={styles.arrows}>
          <IconButton
            icon="arrow-up"
            color="primary"
            label={t('sections.moveUp', {name})}
            disabled={position.isFirst}
            onPress={() => onMove(sortOrder - 1)}
          />
          <IconButton
            icon="arrow-down"
            color="primary"
            label={t('sections.moveDown', {name})}
            disabled={position.isLast}
            onPress={() => onMove(sortOrder + 1)}
          />
        </View>
      }
      position={position}
    />
  );
}

const styles = StyleSheet.create({
  pill: {maxWidth: '100%'},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  end: {marginLeft: 'auto'},
  arrows: {flexDirection: 'row', gap: 4},
});
