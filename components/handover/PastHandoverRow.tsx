import {useNavigation} from '@react-navigation/native';

import type {HandoverRow} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {IconTile} from '../generic/IconTile';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {describeAmountParts} from './itemAmounts';

interface PastHandoverRowProps {
  handover: HandoverRow;
  position: RowPosition;
}

export function PastHandoverRow({handover, position}: PastHandoverRowProps) {
  const localization = useLocalization();
  const navigation = useNavigation();
  const {id: handoverId, eventId, recipientRole, handedAt} = handover;
  const [bagText, hazardText] = describeAmountParts(localization, handover);
  return (
    <ListRow
      title={handover.recipientName}
      subtitle={
        <>
          {bagText !== '' && <AppText variant="detail">{bagText}</AppText>}
          {hazardText !== '' && (
            <AppText variant="detail" color="warning">
              {hazardText}
            </AppText>
          )}
          <AppText variant="detail" color="secondaryText" numberOfLines={3}>
            {joinDetails(localization.formatDateTime(handedAt), recipientRole)}
          </AppText>
        </>
      }
      leading={<IconTile icon="truck-check-outline" tone="success" />}
      hasChevron
      position={position}
      onPress={() => navigation.navigate('PastHandover', {eventId, handoverId})}
    />
  );
}
