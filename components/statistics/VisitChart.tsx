import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {BagAmount} from '../../models/bagAmount';
import type {CalendarDate} from '../../models/time';
import type {WeightUnit} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../stylesheets/metrics';
import {listVisitColumns} from '../../translation/chartColumns';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {ColumnChart, MAX_CHART_FONT_SCALE} from './ColumnChart';

interface VisitChartProps {
  /** Newest first. */
  visits: (BagAmount & {date: CalendarDate})[];
  unit: WeightUnit;
}

const MIN_COLUMN_WIDTH = 54;
const LABEL_WIDTH = 48;
/** The margins of the screen and the padding of the card. */
const SIDE_SPACE = 4 * SCREEN_MARGIN;

/** Charts as many of the latest visits as fit into a card. */
export function VisitChart({visits, unit}: VisitChartProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {width, fontScale} = useWindowDimensions();
  const maxColumnCount = Math.floor(
    (Math.min(width, MAX_CONTENT_WIDTH) - SIDE_SPACE) /
      (MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_CHART_FONT_SCALE)),
  );
  const title =
    visits.length > maxColumnCount
      ? t('statistics.place.lastVisits', {total: maxColumnCount})
      : t('statistics.by.visit');
  return (
    <View style={styles.chart}>
      <AppText variant="caption" color="secondaryText">
        {joinDetails(title, unit)}
      </AppText>
      <ColumnChart
        title={title}
        columns={listVisitColumns(
          localization,
          visits.slice(0, maxColumnCount),
          unit,
        )}
        labelWidth={LABEL_WIDTH}
        hasAllValues
      />
    </View>
  );
}

const styles = StyleSheet.create({chart: {gap: 6}});
