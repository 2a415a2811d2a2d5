import {useEffect, useEffectEvent} from 'react';
import * as z from 'zod';

import {getNewRecordDraftKey} from '../../models/draft';
import {canHandOver, type CleanupEvent} from '../../models/event';
import {handoverInputSchema, type HandoverInput} from '../../models/handover';
import {useLocalization, useServices} from '../../state/contexts';
import {
  setUndoneHandover,
  useUndoneHandoverStore,
} from '../../state/undoneHandoverStore';
import {useRecordForm} from '../../state/forms/useRecordForm';

type HandoverEntries = Omit<
  z.input<typeof handoverInputSchema>,
  'id' | 'eventId'
>;

const handoverFormSchema = handoverInputSchema.extend({
  /**
   * The entries that each undo displaced, the next one first. They are
   * validated only after they have returned to the form.
   */
  queuedHandovers: z.array(z.custom<HandoverEntries>()),
  /** A form value, so that the draft reopens the sheet after a restart. */
  isLeftSheetOpen: z.boolean(),
});

export type HandoverFormValues = z.input<typeof handoverFormSchema>;
export type HandoverFormOutput = z.output<typeof handoverFormSchema>;
export type HandoverForm = ReturnType<typeof useHandoverForm>;

function pickEntries(source?: HandoverEntries): HandoverEntries {
  return {
    recipientName: source?.recipientName ?? '',
    recipientRole: source?.recipientRole ?? '',
    handedAt: source?.handedAt ?? null,
    notes: source?.notes ?? '',
    bagIds: source?.bagIds ?? [],
    hazardIds: source?.hazardIds ?? [],
  };
}

/**
 * The values of the next handover. Undoing a handover refills them, and queues
 * the unsaved entries that it replaces.
 */
export function useHandoverForm(event: CleanupEvent) {
  const {t} = useLocalization();
  const {generateId} = useServices();
  const undoneHandover = useUndoneHandoverStore(state => state.handover);
  const isReadOnly = !canHandOver(event.status);

  function createValues(
    entries?: HandoverEntries,
    queuedHandovers: HandoverEntries[] = [],
  ): HandoverFormValues {
    return {
      id: generateId(),
      eventId: event.id,
      ...pickEntries(entries),
      queuedHandovers,
      isLeftSheetOpen: false,
    };
  }

  const form = useRecordForm({
    schema: handoverFormSchema,
    getDefaultValues: createValues,
    getDiscardTitle: () =>
      t('form.discardQuestion.handover', {name: event.name}),
    draft: {
      formName: 'handover',
      key: getNewRecordDraftKey('handover', event.id),
      eventId: event.id,
      sectionId: null,
    },
  });

  function clearForm() {
    form.resetValues(createValues());
  }

  /** Writes the draft at once, because no handover row holds these entries. */
  function refillForm(entries: HandoverEntries, queue: HandoverEntries[]) {
    form.methods.reset(createValues(entries, queue));
    form.syncDraft();
  }

  /** Replaces the entries with the first queued ones, or clears the form. */
  function startNextHandover() {
    const [entries, ...queue] = form.methods.getValues('queuedHandovers');
    clearForm();
    if (entries) {
      refillForm(entries, queue);
    }
  }

  const handleClose = useEffectEvent(clearForm);
  useEffect(() => {
    if (isReadOnly) {
      handleClose();
    }
  }, [isReadOnly]);

  const handleUndo = useEffectEvent((handover: HandoverInput) => {
    setUndoneHandover(null);
    const values = form.methods.getValues();
    refillForm(
      handover,
      form.hasUnsavedInput()
        ? [pickEntries(values), ...values.queuedHandovers]
        : [],
    );
  });
  useEffect(() => {
    if (undoneHandover?.eventId === event.id && !form.isLoading) {
      handleUndo(undoneHandover);
    }
  }, [undoneHandover, event.id, form.isLoading]);

  return {...form, startNextHandover};
}
