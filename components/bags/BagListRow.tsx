import {useNavigation} from '@react-navigation/native';

import type {BagRow} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {IconTile} from '../generic/IconTile';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {WASTE_TYPE_ICONS} from '../generic/recordIcons';
import {ItemStatusPill} from '../generic/StatusPills';
import {ItemRowDetails} from '../items/ItemRowDetails';

const MISSING_VALUE = '–';

interface BagListRowProps {
  bag: BagRow;
  position?: RowPosition;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Opens the bag by default. */
  onPress?(): void;
  onLongPress?(): void;
}

export function BagListRow({bag, onPress, ...rowProps}: BagListRowProps) {
  const {t, format} = useLocalization();
  const navigation = useNavigation();
  const {weightTenths, pieceCount} = bag;

  function openBag() {
    navigation.navigate('Bag', {eventId: bag.eventId, bagId: bag.id});
  }

  return (
    <ListRow
      {...rowProps}
      title={bag.label}
      badge={<ItemStatusPill status={bag.status} />}
      leading={<IconTile icon={WASTE_TYPE_ICONS[bag.wasteType]} />}
      subtitle={
        <ItemRowDetails
          details={joinDetails(
            t(`wasteType.${bag.wasteType}`),
            bag.sectionName,
          )}
          recipientName={bag.recipientName}
        />
      }
      trailing={
        <>
          <AppText
            variant="rowTitle"
            aria-label={
              weightTenths === null ? t('bags.notWeighed') : undefined
            }>
            {weightTenths === null
              ? MISSING_VALUE
              : format.weight(weightTenths)}
          </AppText>
          <AppText
            variant="detail"
            color="secondaryText"
            aria-label={pieceCount === null ? t('bags.notCounted') : undefined}>
            {pieceCount === null
              ? MISSING_VALUE
              : t('count.pieces', {count: pieceCount})}
          </AppText>
        </>
      }
      onPress={onPress ?? openBag}
    />
  );
}
