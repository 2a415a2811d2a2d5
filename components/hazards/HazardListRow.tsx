import {useNavigation} from '@react-navigation/native';

import type {HazardRow} from '../../models/hazard';
import {isWaiting} from '../../models/itemStatus';
import {useLocalization} from '../../state/contexts';
import {getHazardTitle, joinDetails} from '../../translation/recordText';
import {IconTile} from '../generic/IconTile';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {HAZARD_CATEGORY_ICONS} from '../records/recordIcons';
import {ItemStatusPill, NotSecuredPill} from '../records/StatusPills';
import {ItemRowDetails} from '../items/ItemRowDetails';

interface HazardListRowProps {
  hazard: HazardRow;
  position?: RowPosition;
}

/** Opens the dangerous item when pressed. */
export function HazardListRow({hazard, position}: HazardListRowProps) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {id: hazardId, eventId, status} = hazard;
  const isUnsecured = hazard.isUnsecuredIssueOpen;
  return (
    <ListRow
      position={position}
      title={getHazardTitle(t, hazard)}
      badge={
        <>
          {(!isWaiting({status}) || !isUnsecured) && (
            <ItemStatusPill status={status} />
          )}
          {isUnsecured && <NotSecuredPill />}
        </>
      }
      leading={
        <IconTile
          icon={HAZARD_CATEGORY_ICONS[hazard.category]}
          tone={isUnsecured ? 'error' : 'warning'}
        />
      }
      subtitle={
        <ItemRowDetails
          details={joinDetails(hazard.sectionName, hazard.description)}
          recipientName={hazard.recipientName}
        />
      }
      onPress={() => navigation.navigate('Hazard', {eventId, hazardId})}
    />
  );
}
