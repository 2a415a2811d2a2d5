import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';

import type {BagFormValues, NewBagDefaults} from '../../models/bag';
import {getNewRecordDraftKey} from '../../models/draft';
import type {CleanupEvent} from '../../models/event';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useCloseScreen} from '../../state/useCloseScreen';
import {showLabelViolation, useBagForm, type BagEntry} from './useBagForm';

/** The form that logs one bag after another. */
export function useNewBagForm(event: CleanupEvent, defaults: NewBagDefaults) {
  const eventId = event.id;
  const {t} = useLocalization();
  const {showToast, hideActionToast} = useStores().feedback;
  const {generateId, haptics} = useServices();
  const closeScreen = useCloseScreen();
  const runAction = useAction();

  function createBlankValues({
    label,
    sectionId,
    wasteType,
  }: NewBagDefaults): BagFormValues {
    return {
      id: generateId(),
      eventId,
      sectionId: sectionId ?? '',
      label,
      wasteType,
      weight: '',
      pieceCount: '',
      condition: 'intact',
      notes: '',
    };
  }

  const form = useBagForm(event, getNewRecordDraftKey('bag', eventId), () =>
    createBlankValues(defaults),
  );
  const queuedBag = useWatch({control: form.control, name: 'queuedBag'});

  // The toast's action needs this form.
  useFocusEffect(useCallback(() => hideActionToast, [hideActionToast]));

  async function undoSave(savedValues: BagEntry) {
    const {id, label} = savedValues;
    if (await runAction(repository => repository.deleteBag(id))) {
      form.fillValues({
        ...savedValues,
        queuedBag: form.checkHasChanges()
          ? form.methods.getValues()
          : undefined,
      });
      showToast({message: t('bags.undo.removed', {label})});
    }
  }

  function showQueuedBag() {
    const values = form.methods.getValues('queuedBag');
    if (values) {
      form.fillValues(values);
    }
  }

  /** `nextLabel` is empty when it could not be read. */
  function startNextBag(label: string, nextLabel: string) {
    const savedValues = form.methods.getValues();
    form.resetValues(createBlankValues({...savedValues, label: nextLabel}));
    if (savedValues.queuedBag) {
      form.fillValues(savedValues.queuedBag);
    }
    showToast({
      message: form.methods.getValues('label')
        ? t('common.saved', {name: label})
        : t('bags.savedWithoutNextLabel', {label}),
      action: {label: t('common.undo'), onPress: () => undoSave(savedValues)},
    });
  }

  function saveBag(nextStep: 'close' | 'continue') {
    // Closing would lose a queued bag.
    const isContinuing = nextStep === 'continue' || queuedBag !== undefined;
    form.submitForm({
      save: async (repository, input) => {
        await repository.saveBag(input);
        // The bag is stored, so a failed read must not reject the save.
        return isContinuing
          ? repository.getNewBagDefaults(eventId).catch(() => null)
          : null;
      },
      onViolation: violation => showLabelViolation(form, violation),
      onSaved: ({label}, nextDefaults) => {
        haptics.playConfirmation();
        if (isContinuing) {
          startNextBag(label, nextDefaults?.label ?? '');
        } else {
          showToast({message: t('common.saved', {name: label})});
          closeScreen();
        }
      },
    });
  }

  return {form, queuedBag, saveBag, showQueuedBag};
}
