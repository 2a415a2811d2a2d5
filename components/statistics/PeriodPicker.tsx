import {useRef} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';

import {getDateRange, type DateRange, type Period} from '../../models/period';
import {useLocalization} from '../../state/contexts';
import {MAX_CONTENT_WIDTH} from '../../stylesheets/metrics';
import {formatPeriod} from '../../translation/periodText';
import {FieldRow} from '../forms/FieldRow';
import {SystemPickerBox} from '../forms/SystemPickerBox';
import {Chip} from '../generic/Chip';
import {ChipScroller} from '../generic/ChipScroller';
import {useIsNarrow} from '../generic/useIsNarrow';

/** Leaves part of the chip after the selected one in view. */
const REVEAL_MARGIN = 48;

interface PeriodChipsProps {
  /** The years that have a cleanup, newest first. Not empty. */
  years: number[];
  period: Period;
  onChange(period: Period): void;
}

/** One chip for all time, one for each year, and one for any range. */
export function PeriodChips({years, period, onChange}: PeriodChipsProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {width} = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const year = period.type === 'year' ? period.year : years[0]!;
  const options: Period[] = [
    {type: 'all'},
    ...years.map(option => ({type: 'year', year: option}) as const),
    period.type === 'range'
      ? period
      : {type: 'range', ...getDateRange({type: 'year', year})},
  ];

  return (
    <ChipScroller
      ref={scrollView}
      role="radiogroup"
      label={t('statistics.period')}>
      {options.map((option, index) => {
        const isSelected =
          option.type === period.type &&
          (option.type !== 'year' || option.year === year);
        return (
          <View
            key={index}
            // The check mark changes the layout of a chip that is selected.
            onLayout={({nativeEvent: {layout}}) => {
              if (isSelected) {
                scrollView.current?.scrollTo({
                  x: Math.max(
                    0,
                    layout.x +
                      layout.width +
                      REVEAL_MARGIN -
                      Math.min(width, MAX_CONTENT_WIDTH),
                  ),
                });
              }
            }}>
            <Chip
              role="radio"
              icon={isSelected ? 'check' : undefined}
              label={
                option.type === 'range'
                  ? t('statistics.otherDates')
                  : formatPeriod(localization, option)
              }
              isSelected={isSelected}
              onPress={() => onChange(option)}
              style={styles.chip}
            />
          </View>
        );
      })}
    </ChipScroller>
  );
}

interface DateRangeFieldsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** A date that passes the other one takes it along, so no range is invalid. */
export function DateRangeFields({
  range: {from, to},
  onChange,
}: DateRangeFieldsProps) {
  const {t, formatDate} = useLocalization();
  return (
    <FieldRow isStacked={useIsNarrow()}>
      <SystemPickerBox
        mode="date"
        label={t('statistics.from')}
        displayValue={formatDate(from)}
        getValue={() => from}
        onChange={date => onChange({from: date, to: date > to ? date : to})}
      />
      <SystemPickerBox
        mode="date"
        label={t('statistics.to')}
        displayValue={formatDate(to)}
        getValue={() => to}
        onChange={date => onChange({from: date < from ? date : from, to: date})}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  chip: {paddingHorizontal: 16},
});
