import {useCallback, useEffect, useMemo} from 'react';
import {useWatch} from 'react-hook-form';

import type {HandoverChecklist} from '../../models/handover';
import type {ItemSelection} from '../../models/item';
import {useEventOverview} from '../../state/currentEvent';
import type {SetItemSelected} from './ChecklistRows';
import {sumItems} from './itemAmounts';
import type {HandoverForm} from './useHandoverForm';

export type ChecklistSelection = ReturnType<typeof useChecklistSelection>;

/**
 * The selected items, which are values of `form`. An item that leaves
 * `checklist`, such as a deleted bag, is deselected.
 */
export function useChecklistSelection(
  form: HandoverForm,
  checklist: HandoverChecklist,
  isLoaded: boolean,
) {
  const {control, getValues, setValue, setValues} = form.methods;
  const {weightUnit} = useEventOverview().event;
  const bagIds = useWatch({control, name: 'bagIds'});
  const hazardIds = useWatch({control, name: 'hazardIds'});

  const selection = useMemo(() => {
    const idSet = new Set([...bagIds, ...hazardIds]);
    const bags = checklist.bags.filter(bag => idSet.has(bag.id));
    const hazards = checklist.hazards.filter(hazard => idSet.has(hazard.id));
    return {
      hasItem: (item: {id: string}) => idSet.has(item.id),
      isEmpty: bags.length + hazards.length === 0,
      hasStaleId: bags.length + hazards.length < idSet.size,
      sectionIds: new Set([...bags, ...hazards].map(item => item.sectionId)),
      amount: sumItems({bags, hazards}, weightUnit),
      getItemIds: () => ({
        bagIds: bags.map(bag => bag.id),
        hazardIds: hazards.map(hazard => hazard.id),
      }),
    };
  }, [checklist, bagIds, hazardIds, weightUnit]);

  useEffect(() => {
    if (isLoaded && selection.hasStaleId) {
      setValues(selection.getItemIds());
    }
  }, [isLoaded, selection, setValues]);

  const setSelected = useCallback(
    (name: keyof ItemSelection, items: {id: string}[], isSelected: boolean) => {
      const ids = new Set(getValues(name));
      items.forEach(({id}) => (isSelected ? ids.add(id) : ids.delete(id)));
      setValue(name, [...ids]);
    },
    [getValues, setValue],
  );

  const setItemSelected = useCallback<SetItemSelected>(
    (name, id, isSelected) => setSelected(name, [{id}], isSelected),
    [setSelected],
  );

  function clearSelection() {
    setValue('bagIds', []);
    setValue('hazardIds', []);
  }

  return {...selection, setSelected, setItemSelected, clearSelection};
}
