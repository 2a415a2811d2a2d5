import {useNavigation} from '@react-navigation/native';

import type {BagRow} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {markEstimate} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {IconTile} from '../generic/IconTile';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {WASTE_TYPE_ICONS} from '../records/recordIcons';
import {ItemStatusPill} from '../records/StatusPills';
import {useIsNarrow} from '../generic/useIsNarrow';
import {ItemRowDetails} from '../items/ItemRowDetails';

/** A longer label does not fit beside the figures. */
const MAX_SHORT_LABEL_LENGTH = 12;

/** A dash in the figures column, or words when the figures are below the text. */
function MissingValue({label, isStacked}: {label: string; isStacked: boolean}) {
  return (
    <AppText variant="detail" color="secondaryText" aria-label={label}>
      {isStacked ? label : '–'}
    </AppText>
  );
}

interface BagListRowProps {
  bag: BagRow;
  position?: RowPosition;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Shows a lock where the other rows of a selection have their checkbox. */
  isLocked?: boolean;
  /** Opens the bag by default. */
  onPress?(): void;
  onLongPress?(): void;
}

export function BagListRow({
  bag,
  isLocked,
  onPress,
  ...rowProps
}: BagListRowProps) {
  const {t, formatWeight} = useLocalization();
  const navigation = useNavigation();
  const {weight, pieceCount} = bag;
  const isStacked = useIsNarrow() || bag.label.length > MAX_SHORT_LABEL_LENGTH;

  function openBag() {
    navigation.navigate('Bag', {eventId: bag.eventId, bagId: bag.id});
  }

  return (
    <ListRow
      {...rowProps}
      title={bag.label}
      badge={<ItemStatusPill status={bag.status} />}
      leading={
        isLocked ? (
          <Icon name="lock-outline" size={28} color="secondaryText" />
        ) : (
          <IconTile icon={WASTE_TYPE_ICONS[bag.wasteType]} />
        )
      }
      subtitle={
        <ItemRowDetails
          details={joinDetails(
            t(`wasteType.${bag.wasteType}`),
            bag.sectionName,
            bag.status === 'left_uncollected' && bag.notes,
          )}
          recipientName={bag.recipientName}
        />
      }
      isStacked={isStacked}
      trailing={
        <>
          {weight === null ? (
            <MissingValue label={t('bags.notWeighed')} isStacked={isStacked} />
          ) : (
            <AppText variant="rowTitle">
              {markEstimate(formatWeight(weight), bag.isWeightEstimated)}
            </AppText>
          )}
          {pieceCount === null ? (
            <MissingValue label={t('bags.notCounted')} isStacked={isStacked} />
          ) : (
            <AppText variant="detail" color="secondaryText">
              {markEstimate(
                t('count.pieces', {count: pieceCount}),
                bag.isPieceCountEstimated,
              )}
            </AppText>
          )}
        </>
      }
      onPress={onPress ?? openBag}
    />
  );
}
