import {useNavigation} from '@react-navigation/native';

import type {Visit} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {describeWeight} from '../../translation/statisticsText';
import {formatBagCount} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {EventStatusPill} from '../records/StatusPills';

interface VisitRowProps {
  visit: Visit;
  position?: RowPosition;
}

export function VisitRow({visit, position}: VisitRowProps) {
  const localization = useLocalization();
  const navigation = useNavigation();
  const isPlanned = visit.status === 'planned';
  return (
    <ListRow
      title={visit.name}
      badge={
        visit.status !== 'closed' && <EventStatusPill status={visit.status} />
      }
      subtitle={joinDetails(
        localization.formatDate(visit.date),
        !isPlanned && formatBagCount(localization, visit),
      )}
      trailing={
        !isPlanned && (
          <AppText variant="bodyStrong">
            {describeWeight(localization, visit)}
          </AppText>
        )
      }
      hasChevron
      position={position}
      onPress={() => navigation.navigate('Event', {eventId: visit.id})}
    />
  );
}
