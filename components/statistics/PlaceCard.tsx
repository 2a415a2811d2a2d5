import {StyleSheet} from 'react-native';

import type {PlaceHistory} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {
  describeWeight,
  listCountFigures,
} from '../../translation/statisticsText';
import {listCaveats} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {CaveatPills} from '../summary/CaveatPills';
import {FigureRow} from './FigureRow';
import {VisitChart} from './VisitChart';

/** The totals of a place that has at least one visit. */
export function PlaceCard({history}: {history: PlaceHistory}) {
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const {visits, totals} = history;
  const {collected} = totals;
  const {cleanups} = listCountFigures(localization, history);
  const firstDate = visits[visits.length - 1]!.date;
  return (
    <Card>
      <AppText variant="detail" color="secondaryText" style={styles.title}>
        {t('statistics.place.allVisits', {date: formatDate(firstDate)})}
      </AppText>
      <FigureRow
        figures={[
          {
            value: describeWeight(localization, collected),
            label: t('statistics.place.collected'),
          },
          {value: cleanups.value, label: cleanups.unit},
          {
            value: formatDate(visits[0]!.date),
            label: t('statistics.place.lastVisit'),
          },
        ]}
      />
      <CaveatPills caveats={listCaveats(localization, totals)} />
      {visits.length > 1 && (
        <VisitChart visits={visits} unit={collected.weight.unit} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({title: {marginBottom: -8}});
