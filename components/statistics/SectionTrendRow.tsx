import {StyleSheet, View} from 'react-native';

import {isWeightKnown} from '../../models/bagAmount';
import type {SectionVisit} from '../../models/statistics';
import {convertWeight, type WeightUnit} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {describeSectionWeight} from '../../translation/statisticsText';
import {AppText} from '../generic/AppText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {SectionThumbnail} from '../photos/SectionThumbnail';
import {PollutionMeter} from '../records/PollutionMeter';

interface SectionTrendRowProps {
  /** Newest first. Not empty. */
  visits: SectionVisit[];
  /** A section that the place's latest visit lacks shows its own last date. */
  latestEventId: string | undefined;
  unit: WeightUnit;
  position: RowPosition;
  onPress(): void;
}

/** Compares the last two visits to a section. */
export function SectionTrendRow({
  visits,
  latestEventId,
  unit,
  ...rowProps
}: SectionTrendRowProps) {
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const latest = visits[0]!;
  const previous = visits[1];
  const describeVisit = (visit: SectionVisit) =>
    describeSectionWeight(localization, {
      ...visit,
      weight: convertWeight(visit.weight, unit),
    });
  const coverFileUri = visits.find(visit => visit.coverFileUri)?.coverFileUri;

  return (
    <ListRow
      {...rowProps}
      title={latest.name}
      leading={<SectionThumbnail fileUri={coverFileUri ?? null} />}
      subtitle={
        <>
          {latest.pollutionLevel && (
            <View style={styles.levels}>
              {previous?.pollutionLevel && (
                <>
                  <PollutionMeter level={previous.pollutionLevel} />
                  <AppText variant="detail" color="secondaryText">
                    →
                  </AppText>
                </>
              )}
              <PollutionMeter level={latest.pollutionLevel} />
            </View>
          )}
          {latest.eventId !== latestEventId && (
            <AppText variant="detail" color="secondaryText">
              {t('report.labelled', {
                label: t('statistics.export.latestVisit'),
                value: formatDate(latest.date),
              })}
            </AppText>
          )}
        </>
      }
      trailing={
        <>
          <AppText variant="bodyStrong">{describeVisit(latest)}</AppText>
          {previous &&
            previous.status !== 'not_started' &&
            isWeightKnown(previous) && (
              <AppText variant="detail" color="secondaryText">
                {t('statistics.was', {value: describeVisit(previous)})}
              </AppText>
            )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  levels: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
});
