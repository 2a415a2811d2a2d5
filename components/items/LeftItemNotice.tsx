import type {Bag} from '../../models/bag';
import type {HazardItem} from '../../models/hazard';
import type {ItemType} from '../../models/item';
import {useLocalization} from '../../state/contexts';
import {showToast} from '../../state/feedbackStore';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {Notice} from '../generic/Notice';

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
  const runAction = useAction();
  const {confirmAction} = useDialogs();

  async function unmarkItem() {
    const isConfirmed = await confirmAction({
      title: t('bags.item.unmarkLeftTitle'),
      message: t('bags.item.unmarkLeftMessage', {name}),
      confirmLabel: t('bags.item.unmarkLeft'),
    });
    const isUnmarked =
      isConfirmed &&
      (await runAction(repository =>
        repository.unmarkLeftUncollected(itemType, item.id),
      ));
    if (isUnmarked) {
      showToast({message: t('bags.item.unmarkedLeft', {name})});
    }
  }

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
            : {label: t('bags.item.unmarkLeft'), onPress: unmarkItem}
        }
      />
      {item.resolutionNote !== null && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('bags.item.resolved')}
          message={item.resolutionNote}
        />
      )}
    </>
  );
}
