import {StyleSheet, View} from 'react-native';

import {convertAmount, isWeightKnown} from '../../models/bagAmount';
import type {SectionVisit} from '../../models/statistics';
import type {WeightUnit} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {
  describeMissingWeight,
  describeSectionWeight,
} from '../../translation/statisticsText';
import {formatWeightValue} from '../../translation/totalsText';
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
  /** Qualifies a weight that covers only some of the bags. */
  const describeUnweighed = (visit: SectionVisit) =>
    visit.unweighedCount > 0 &&
    isWeightKnown(visit) &&
    t('count.unweighedBags', {count: visit.unweighedCount});
  const [latest, previous] = visits
    .slice(0, 2)
    .map(visit => convertAmount(visit, unit)) as [SectionVisit, SectionVisit?];
  const hasPreviousWeight =
    previous && describeMissingWeight(localization, previous) === null;
  const coverFileUri = visits.find(visit => visit.coverFileUri)?.coverFileUri;
  const latestDetails = joinDetails(
    latest.eventId !== latestEventId && formatDate(latest.date),
    describeUnweighed(latest),
  );
  const notes = [
    {label: t('statistics.export.latestVisit'), value: latestDetails},
    {
      label: t('statistics.export.previousVisit'),
      value: previous && describeUnweighed(previous),
    },
  ].flatMap(({label, value}) =>
    value ? t('report.labelled', {label, value}) : [],
  );

  return (
    <ListRow
      {...rowProps}
      title={latest.name}
      leading={<SectionThumbnail fileUri={coverFileUri ?? null} />}
      badge={
        <AppText variant="bodyStrong" style={styles.figure}>
          {describeSectionWeight(localization, latest)}
        </AppText>
      }
      subtitle={
        <>
          <View style={styles.comparison}>
            {previous?.pollutionLevel && latest.pollutionLevel && (
              <>
                <PollutionMeter level={previous.pollutionLevel} />
                <AppText variant="detail" color="secondaryText">
                  →
                </AppText>
              </>
            )}
            {latest.pollutionLevel && (
              <PollutionMeter level={latest.pollutionLevel} />
            )}
            {hasPreviousWeight && (
              <AppText
                variant="detail"
                color="secondaryText"
                style={styles.figure}>
                {t('statistics.was', {
                  value: formatWeightValue(localization, previous),
                })}
              </AppText>
            )}
          </View>
          {notes.map(note => (
            <AppText key={note} variant="detail" color="secondaryText">
              {note}
            </AppText>
          ))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  comparison: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 3},
  figure: {marginLeft: 'auto'},
});
