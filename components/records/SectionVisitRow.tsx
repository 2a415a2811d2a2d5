import type {SectionVisit} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {describeSectionWeight} from '../../translation/statisticsText';
import {formatBagCount} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {PollutionMeter} from './PollutionMeter';

interface SectionVisitRowProps {
  visit: SectionVisit;
  position: RowPosition;
  onPress(): void;
}

/** A section's pollution level and weight on one date. */
export function SectionVisitRow({visit, ...rowProps}: SectionVisitRowProps) {
  const localization = useLocalization();
  return (
    <ListRow
      {...rowProps}
      title={localization.formatDate(visit.date)}
      subtitle={
        visit.pollutionLevel && <PollutionMeter level={visit.pollutionLevel} />
      }
      trailing={
        <>
          <AppText variant="bodyStrong">
            {describeSectionWeight(localization, visit)}
          </AppText>
          {visit.bagCount > 0 && (
            <AppText variant="detail" color="secondaryText" align="right">
              {formatBagCount(localization, visit)}
            </AppText>
          )}
        </>
      }
      hasChevron
    />
  );
}
