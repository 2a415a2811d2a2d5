import {useEffect, useEffectEvent} from 'react';
import * as z from 'zod';

import {getNewRecordDraftKey} from '../../models/draft';
import {canHandOver, type CleanupEvent} from '../../models/event';
import {handoverInputSchema} from '../../models/handover';
import {createTypedTimeSchema} from '../../models/typedTime';
import {useLocalization, useServices} from '../../state/contexts';
import {useRecordForm} from '../../state/forms/useRecordForm';

export type HandoverForm = ReturnType<typeof useHandoverForm>;

/** The values of the next handover. */
export function useHandoverForm(event: CleanupEvent) {
  const {t} = useLocalization();
  const {clock, generateId} = useServices();
  const isReadOnly = !canHandOver(event.status);

  const form = useRecordForm({
    schema: handoverInputSchema.extend({
      handedAt: createTypedTimeSchema(() => clock.getTimestamp()).nullable(),
      /** A form value, so that the draft reopens the sheet after a restart. */
      isLeftSheetOpen: z.boolean(),
    }),
    getDefaultValues: () => ({
      id: generateId(),
      eventId: event.id,
      recipientName: '',
      recipientRole: '',
      handedAt: null,
      notes: '',
      bagIds: [],
      hazardIds: [],
      isLeftSheetOpen: false,
    }),
    getDiscardTitle: () =>
      t('form.discardQuestion.handover', {name: event.name}),
    draft: {
      formName: 'handover',
      key: getNewRecordDraftKey('handover', event.id),
      eventId: event.id,
    },
  });

  const handleClose = useEffectEvent(() => form.resetValues());
  useEffect(() => {
    if (isReadOnly) {
      handleClose();
    }
  }, [isReadOnly]);

  return form;
}
