import type {StatisticsReport} from '../../../models/statistics';
import {getCalendarDate} from '../../../models/time';
import type {Localization} from '../../../translation';
import {formatPeriod} from '../../../translation/periodText';
import {getPlaceName} from '../../../translation/statisticsText';
import type {Services} from '../../types';
import type {DocumentName} from '../fileNames';

export type DocumentSubject = ReturnType<typeof describeSubject>;

/** Names the period or place of a document that is created now. */
export function describeSubject(
  {clock}: Pick<Services, 'clock'>,
  localization: Localization,
  {statistics}: StatisticsReport,
) {
  const {t, formatDate} = localization;
  const date = getCalendarDate(clock.getTimestamp());
  const name =
    'period' in statistics
      ? formatPeriod(localization, statistics.period)
      : getPlaceName(localization, statistics);
  const documentName: DocumentName = {
    documentName: t('statistics.title'),
    subject: name,
    dateLabel: t('statistics.export.asOf'),
    date,
  };
  return {
    name,
    documentName,
    createdOn: t('statistics.export.createdOn', {date: formatDate(date)}),
  };
}
