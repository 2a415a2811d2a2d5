import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';

import type {BagFormValues, NewBagDefaults} from '../../models/bag';
import {getNewRecordDraftKey} from '../../models/draft';
import type {CleanupEvent} from '../../models/event';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useBagForm, useBagSavedFeedback} from './useBagForm';

/** The form that logs one bag after another. */
export function useNewBagForm(event: CleanupEvent, defaults: NewBagDefaults) {
  const eventId = event.id;
  const {t} = useLocalization();
  const {showDialog, hideActionToast} = useStores().feedback;
  const {generateId, logError} = useServices();
  const closeScreen = useCloseScreen();
  const confirmSavedBag = useBagSavedFeedback();
  const [isAfterMeasuredBag, setIsAfterMeasuredBag] = useState(false);

  function createBlankValues(preset: NewBagDefaults): BagFormValues {
    return {
      id: generateId(),
      eventId,
      sectionId: preset.sectionId ?? '',
      label: preset.label,
      wasteType: preset.wasteType,
      weight: '',
      pieceCount: '',
      condition: 'intact',
      notes: '',
    };
  }

  const form = useBagForm(event, getNewRecordDraftKey('bag', eventId), () =>
    createBlankValues(defaults),
  );

  // Editing or deleting a saved bag can change the next free label.
  const followLabel = useEffectEvent((label: string) =>
    form.updateDefaultValues({label}),
  );
  useEffect(() => followLabel(defaults.label), [defaults.label]);

  // The toast's Edit action navigates from this screen.
  useFocusEffect(useCallback(() => hideActionToast, [hideActionToast]));

  async function saveAndContinue() {
    const saved = await form.submitForm({
      save: async (repository, input) => {
        await repository.saveBag(input);
        // The bag is stored, so a failed read must not reject the save.
        return repository
          .getNewBagDefaults(eventId)
          .catch(error => logError('read the next bag label', error));
      },
      getNextValues: createBlankValues,
    });
    if (saved) {
      const {input: bag, result: nextDefaults} = saved;
      form.updateDefaultValues({label: nextDefaults ? nextDefaults.label : ''});
      setIsAfterMeasuredBag(bag.weight !== null || bag.pieceCount !== null);
      confirmSavedBag(bag, {
        canEdit: true,
        message: nextDefaults
          ? undefined
          : t('bags.savedWithoutNextLabel', {label: bag.label}),
      });
    }
  }

  function askAboutEmptyBag() {
    return showDialog<'finish' | 'save'>({
      title: t('bags.emptyBag.title', {label: form.methods.getValues('label')}),
      message: t('bags.emptyBag.message'),
      buttons: [
        {label: t('bags.emptyBag.finish'), value: 'finish', variant: 'primary'},
        {label: t('bags.emptyBag.save'), value: 'save', variant: 'secondary'},
      ],
    });
  }

  /** Save on the untouched form after a measured bag usually means "done". */
  async function saveAndClose() {
    const isAmbiguous = isAfterMeasuredBag && !form.hasUnsavedInput();
    const choice = isAmbiguous ? await askAboutEmptyBag() : 'save';
    if (choice === 'finish') {
      closeScreen();
    } else if (choice === 'save') {
      const saved = await form.submitForm({
        save: (repository, input) => repository.saveBag(input),
      });
      if (saved) {
        confirmSavedBag(saved.input);
        closeScreen();
      }
    }
  }

  return {form, saveAndClose, saveAndContinue};
}
