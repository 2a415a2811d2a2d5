import {createBagSplitFormSchema} from '../../models/bagBatch';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAllowNewItems} from '../items/useAddItemAction';
import type {BagForm} from './useBagForm';

/** Returns the function that saves the form's bag as several bags within the limit. */
export function useSplitBag(form: BagForm, onSplit: () => void) {
  const {t} = useLocalization();
  const {haptics} = useServices();
  const {feedback, bagFilter} = useStores();
  const allowNewItems = useAllowNewItems(form.event);

  return async function splitBag() {
    if (!(await allowNewItems())) {
      return;
    }
    const saved = await form.submitForm({
      schema: createBagSplitFormSchema(form.event.weightUnit),
      save: (repository, input) => repository.splitBag(input),
    });
    if (saved) {
      const {label, ...bag} = saved.input;
      haptics.playConfirmation();
      bagFilter.revealBag(bag);
      feedback.showToast({
        message: t('bags.split.saved', {label, count: saved.result}),
      });
      onSplit();
    }
  };
}
