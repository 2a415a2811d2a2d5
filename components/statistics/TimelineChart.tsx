import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PeriodStatistics} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {listBucketColumns} from '../../translation/chartColumns';
import {formatGroupCounts} from '../../translation/statisticsText';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {GroupHeading} from '../generic/GroupHeading';
import {ListRow} from '../generic/ListRow';
import {Sheet} from '../generic/Sheet';
import {SheetRows} from '../generic/SheetRows';
import {ColumnChart} from './ColumnChart';

const LABEL_WIDTHS = {month: 9, year: 38};
/** With more columns, their values would overlap. */
const MAX_COLUMN_COUNT_WITH_VALUES = 5;

/** Weight by month or by year. A sheet gives the same figures as text. */
export function TimelineChart({statistics}: {statistics: PeriodStatistics}) {
  const localization = useLocalization();
  const {t} = localization;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {bucketSize, buckets, totals} = statistics;
  const title = t(`statistics.by.${bucketSize}`);
  const columns = listBucketColumns(localization, statistics);
  const hasAllValues = columns.length <= MAX_COLUMN_COUNT_WITH_VALUES;
  const hasInitials = bucketSize === 'month' && !hasAllValues;

  return (
    <View>
      <GroupHeading title={title} trailing={totals.collected.weight.unit} />
      <Card style={styles.card}>
        <ColumnChart
          title={title}
          columns={columns.map(column =>
            hasInitials
              ? {...column, label: column.label.charAt(0).toUpperCase()}
              : column,
          )}
          labelWidth={LABEL_WIDTHS[bucketSize]}
          hasAllValues={hasAllValues}
        />
        <Button
          variant="text"
          label={t('statistics.showFigures')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <Sheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <SheetRows
            rows={columns
              .map((column, index) => ({...column, bucket: buckets[index]!}))
              .filter(({bucket}) => bucket.eventCount > 0)}
            renderRow={({name, weight, bucket}, position) => (
              <ListRow
                title={name}
                subtitle={formatGroupCounts(localization, bucket)}
                trailing={<AppText variant="bodyStrong">{weight}</AppText>}
                position={position}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: 12, paddingBottom: 0},
});
