import {StyleSheet} from 'react-native';

import type {EventList} from '../../models/event';
import {useLocalization} from '../../state/contexts';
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

export function EventListTotals({list}: {list: EventList}) {
  const {t, formatInteger, formatWeight} = useLocalization();
  const weight = formatWeight(list.weight);
  return (
    <AppText
      variant="detail"
      color="secondaryText"
      align="center"
      style={styles.totals}>
      <FigureText
        text={t('count.cleanups', {count: list.eventCount})}
        figure={formatInteger(list.eventCount)}
      />
      {' · '}
      <FigureText text={t('events.collected', {weight})} figure={weight} />
    </AppText>
  );
}

const styles = StyleSheet.create({totals: {paddingTop: 6}});
