import {useCallback, useEffect, useEffectEvent, useState} from 'react';

import {useServices} from '../../state/contexts';
import type {TabProps} from '../routes';

export type BagSelection = ReturnType<typeof useBagSelection>;

/** The mode is a route parameter, so that other screens can start it. */
export function useBagSelection({route, navigation}: TabProps<'Bags'>) {
  const {backButton} = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const isSelecting = route.params?.isSelecting === true;

  /** Also starts the selection mode. */
  const selectBags = useCallback(
    (bagIds: string[]) => {
      setSelectedIds(new Set(bagIds));
      navigation.setParams({isSelecting: true});
    },
    [navigation],
  );

  const toggleBag = useCallback(
    (bagId: string) => {
      selectBags(
        selectedIds.has(bagId)
          ? [...selectedIds].filter(id => id !== bagId)
          : [...selectedIds, bagId],
      );
    },
    [selectBags, selectedIds],
  );

  function endSelection() {
    setSelectedIds(new Set());
    navigation.setParams({isSelecting: false});
  }

  const handleLeave = useEffectEvent(endSelection);

  // Other screens can hand over or delete bags, so a selection ends on blur.
  useEffect(() => {
    if (!isSelecting) {
      return undefined;
    }
    const removeBackListener = backButton.addListener(() => handleLeave());
    const removeBlurListener = navigation.addListener('blur', () =>
      handleLeave(),
    );
    return () => {
      removeBackListener();
      removeBlurListener();
    };
  }, [isSelecting, backButton, navigation]);

  return {isSelecting, selectedIds, selectBags, toggleBag, endSelection};
}
