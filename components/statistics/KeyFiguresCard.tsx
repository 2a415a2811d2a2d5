import {sumHazardCounts} from '../../models/hazard';
import type {PeriodStatistics} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {
  describeCollectedPeriod,
  formatPeriod,
} from '../../translation/periodText';
import {
  describePreviousWeight,
  listCountFigures,
} from '../../translation/statisticsText';
import {listKeyFigureCaveats} from '../../translation/totalsText';
import {Card} from '../generic/Card';
import {CaveatPills} from '../summary/CaveatPills';
import {WeightFigure} from '../summary/WeightFigure';
import {FigureRow, type Figure} from './FigureRow';

const FIGURE_NAMES = ['cleanups', 'bags', 'pieces', 'hazards'] as const;

/** The period's figures, each with that of the previous period. */
export function KeyFiguresCard({statistics}: {statistics: PeriodStatistics}) {
  const localization = useLocalization();
  const {t} = localization;
  const {period, previous, totals} = statistics;
  const hazardCount = sumHazardCounts(statistics.hazardCategories);
  const figures = listCountFigures(localization, statistics);

  function createFigure(name: (typeof FIGURE_NAMES)[number]): Figure {
    const {value, unit} = figures[name];
    const label =
      name === 'hazards'
        ? t('statistics.dangerous', {count: hazardCount})
        : unit;
    if (!previous?.visits.length) {
      return {value, label, accessibilityLabel: `${value} ${unit}`};
    }
    const previousValue = listCountFigures(localization, previous)[name].value;
    const comparison = t('report.labelled', {
      label: formatPeriod(localization, previous.period),
      value: previousValue,
    });
    return {
      value,
      label,
      comparison: t('statistics.was', {value: previousValue}),
      accessibilityLabel: `${value} ${unit}, ${comparison}`,
    };
  }

  return (
    <Card>
      <WeightFigure
        title={describeCollectedPeriod(localization, period)}
        amount={totals.collected}
        detail={previous && describePreviousWeight(localization, previous)}
      />
      <FigureRow figures={FIGURE_NAMES.map(createFigure)} />
      <CaveatPills caveats={listKeyFigureCaveats(localization, statistics)} />
    </Card>
  );
}
