import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {IconButton} from '../generic/IconButton';
import {MoveItemsSheet} from '../items/MoveItemsSheet';

interface BagSelectionFooterProps {
  /** The selected bags that the filter shows. */
  bagIds: string[];
  sections: Section[];
  onFinish(): void;
}

export function BagSelectionFooter({
  bagIds,
  sections,
  onFinish,
}: BagSelectionFooterProps) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const {event} = useEventOverview();
  const runAction = useAction();
  const {confirmAction} = useDialogs();
  const [isMoving, setIsMoving] = useState(false);
  const count = bagIds.length;
  const countText = t('count.bags', {count});

  function showEmptyHint() {
    showToast({message: t('bags.selection.emptyHint'), tone: 'warning'});
  }

  async function deleteBags() {
    const isDeleted =
      (await confirmAction({
        title: t('bags.item.deleteTitle', {name: countText}),
        message: t(
          count === 1 ? 'bags.deleteMessage' : 'bags.selection.deleteMessage',
        ),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })) &&
      (await runAction(repository => repository.deleteBags(event.id, bagIds)));
    if (isDeleted) {
      showToast({message: t('bags.selection.deleted', {count})});
      onFinish();
    }
  }

  const canMove = sections.length > 1;
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="close"
          label={t('common.cancel')}
          onPress={onFinish}
        />
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              variant={canMove ? 'destructiveText' : 'destructive'}
              label={t('common.delete')}
              detail={canMove ? undefined : countText}
              onPress={count === 0 ? showEmptyHint : deleteBags}
            />
            {canMove && (
              <Button
                label={t('bags.selection.move')}
                detail={countText}
                onPress={count === 0 ? showEmptyHint : () => setIsMoving(true)}
              />
            )}
          </ButtonRow>
        </View>
      </View>
      {isMoving && (
        <MoveItemsSheet
          selection={{bagIds, hazardIds: []}}
          sections={sections}
          onMoved={onFinish}
          onDismiss={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  actions: {flex: 1},
});
