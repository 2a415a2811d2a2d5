import {StyleSheet, View} from 'react-native';

import type {EventTotal} from '../../models/event';
import {isZeroWeight} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {formatMarkedWeight} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';

/** Emphasizes `figure` wherever the translation `text` has put it. */
function FigureText({text, figure}: {text: string; figure: string}) {
  const [prefix, suffix] = text.split(figure);
  return (
    <>
      {prefix}
      {suffix !== undefined && (
        <AppText variant="detailStrong" color="primary">
          {figure}
        </AppText>
      )}
      {suffix}
    </>
  );
}

/** Counts planned events apart, since they have collected nothing. */
export function EventListTotals({total}: {total: EventTotal}) {
  const localization = useLocalization();
  const {t} = localization;
  const {startedCount, plannedCount} = total;
  const weight =
    !isZeroWeight(total.weight) && formatMarkedWeight(localization, total);
  const counts = [
    startedCount > 0 && t('count.cleanups', {count: startedCount}),
    plannedCount > 0 && t('events.plannedCount', {count: plannedCount}),
  ];
  return (
    <View style={styles.totals}>
      {weight && (
        <AppText variant="detail" color="secondaryText">
          <FigureText text={t('events.collected', {weight})} figure={weight} />
        </AppText>
      )}
      <AppText variant="detail" color="secondaryText">
        {counts.filter(Boolean).join(' + ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {flexShrink: 1, paddingHorizontal: 2},
});
