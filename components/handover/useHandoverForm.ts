import {useEffect, useEffectEvent} from 'react';
import * as z from 'zod';

import {getNewRecordDraftKey} from '../../models/draft';
import {canHandOver, type CleanupEvent} from '../../models/event';
import {handoverInputSchema, type HandoverInput} from '../../models/handover';
import {useServices} from '../../state/contexts';
import {
  setUndoneHandover,
  useUndoneHandoverStore,
} from '../../state/undoneHandoverStore';
import {useRecordForm} from '../../state/useRecordForm';

const handoverFormSchema = handoverInputSchema.extend({
  /** A form value, so that the draft reopens the sheet after a restart. */
  isLeftSheetOpen: z.boolean(),
});

export type HandoverFormValues = z.input<typeof handoverFormSchema>;
export type HandoverFormOutput = z.output<typeof handoverFormSchema>;
export type HandoverForm = ReturnType<typeof useHandoverForm>;

/** The values of the next handover. Undoing a handover refills them. */
export function useHandoverForm(event: CleanupEvent) {
  const {generateId} = useServices();
  const undoneHandover = useUndoneHandoverStore(state => state.handover);
  const isReadOnly = !canHandOver(event.status);

  function createValues(source?: HandoverInput): HandoverFormValues {
    return {
      id: generateId(),
      eventId: event.id,
      recipientName: source?.recipientName ?? '',
      recipientRole: source?.recipientRole ?? '',
      handedAt: source?.handedAt ?? null,
      notes: source?.notes ?? '',
      bagIds: source?.bagIds ?? [],
      hazardIds: source?.hazardIds ?? [],
      isLeftSheetOpen: false,
    };
  }

  const form = useRecordForm({
    schema: handoverFormSchema,
    getDefaultValues: createValues,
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

  const handleClose = useEffectEvent(clearForm);
  useEffect(() => {
    if (isReadOnly) {
      handleClose();
    }
  }, [isReadOnly]);

  const handleUndo = useEffectEvent((handover: HandoverInput) => {
    form.fillValues(createValues(handover));
    setUndoneHandover(null);
  });
  useEffect(() => {
    if (undoneHandover?.eventId === event.id) {
      handleUndo(undoneHandover);
    }
  }, [undoneHandover, event.id]);

  return {...form, clearForm};
}
