import type {Bag} from '../../models/bag';
import type {HazardItem} from '../../models/hazard';
import type {ItemType} from '../../models/item';
import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';
import {useUnmarkLeft} from './useUnmarkLeft';

interface LeftItemNoticeProps {
  itemType: ItemType;
  item: Bag | HazardItem;
  name: string;
  isReadOnly?: boolean;
}

/** Renders nothing unless the item is left uncollected. */
export function LeftItemNotice({
  itemType,
  item,
  name,
  isReadOnly,
}: LeftItemNoticeProps) {
  const {t} = useLocalization();
  const unmarkLeft = useUnmarkLeft();
  if (item.status !== 'left_uncollected') {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="map-marker-alert-outline"
        title={t('itemStatus.left_uncollected')}
        message={item.leftReason}
        action={
          isReadOnly
            ? undefined
            : {
                label: t('bags.item.unmarkLeft'),
                onPress: () => unmarkLeft(itemType, item.id, name),
              }
        }
      />
      {item.resolutionNote !== null && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('issues.resolved')}
          message={item.resolutionNote}
        />
      )}
    </>
  );
}
