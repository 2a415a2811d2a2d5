import {useState} from 'react';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {MoveItemsSheet} from '../items/MoveItemsSheet';
import type {BagSelection} from './useBagSelection';

interface BagSelectionFooterProps {
  selection: BagSelection;
  sections: Section[];
}

export function BagSelectionFooter({
  selection,
  sections,
}: BagSelectionFooterProps) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const [isMoving, setIsMoving] = useState(false);
  const {selectedIds, endSelection} = selection;

  function startMove() {
    if (selectedIds.size === 0) {
      showToast({message: t('bags.selection.emptyHint'), tone: 'warning'});
    } else {
      setIsMoving(true);
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={endSelection}
        />
        <Button
          label={t('bags.selection.move')}
          detail={t('count.bags', {count: selectedIds.size})}
          onPress={startMove}
        />
      </ButtonRow>
      {isMoving && (
        <MoveItemsSheet
          selection={{bagIds: [...selectedIds], hazardIds: []}}
          sections={sections}
          onMoved={endSelection}
          onDismiss={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
