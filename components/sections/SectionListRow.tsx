import {StyleSheet, View} from 'react-native';

import type {SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {IconButton} from '../generic/IconButton';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {SectionStatusPill} from '../generic/StatusPills';
import {PollutionMeter} from './PollutionMeter';
import {SectionThumbnail} from './SectionThumbnail';

interface RowProps {
  section: SectionRow;
  position: RowPosition;
}

export function SectionListRow({
  section,
  position,
  onPress,
}: RowProps & {onPress(): void}) {
  const {t, format} = useLocalization();
  const {pollutionLevel, bagCount, weightTenths} = section;
  return (
    <ListRow
      title={section.name}
      subtitle={pollutionLevel && <PollutionMeter level={pollutionLevel} />}
      leading={<SectionThumbnail fileUri={section.coverFileUri} />}
      trailing={
        <>
          <SectionStatusPill status={section.status} />
          <AppText variant="detail" color="secondaryText">
            {bagCount === 0
              ? t('sections.noBags')
              : joinDetails(
                  t('count.bags', {count: bagCount}),
                  format.weight(weightTenths),
                )}
          </AppText>
        </>
      }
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

const styles = StyleSheet.create({arrows: {flexDirection: 'row', gap: 4}});
