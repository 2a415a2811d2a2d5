import type {ItemSelection} from '../../models/item';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {joinDetails} from '../../translation/recordText';
import {MenuSheet} from '../generic/MenuSheet';

interface MoveItemsSheetProps {
  selection: ItemSelection;
  /** The sum of `count` over `selection.hazardIds`. */
  hazardCount?: number;
  /** The possible destinations. */
  sections: Section[];
  onMoved?(): void;
  /** Also called when a section is chosen, before the move. */
  onDismiss(): void;
}

export function MoveItemsSheet({
  selection,
  hazardCount = 0,
  sections,
  onMoved,
  onDismiss,
}: MoveItemsSheetProps) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const runAction = useAction();
  const bagCount = selection.bagIds.length;

  async function moveItems({id, name}: Section) {
    if (await runAction(repository => repository.moveItems(selection, id))) {
      showToast({message: t('bags.item.moved', {section: name})});
      onMoved?.();
    }
  }

  return (
    <MenuSheet
      title={t('bags.item.moveTitle')}
      message={joinDetails(
        bagCount > 0 && t('count.bags', {count: bagCount}),
        hazardCount > 0 && t('count.hazards', {count: hazardCount}),
      )}
      items={sections.map(section => ({
        label: section.name,
        icon: 'beach',
        onPress: () => moveItems(section),
      }))}
      onDismiss={onDismiss}
    />
  );
}
