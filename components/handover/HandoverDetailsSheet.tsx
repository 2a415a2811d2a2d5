import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';

import {useLocalization} from '../../state/contexts';
import {TimestampField} from '../forms/DateFields';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {Sheet} from '../generic/Sheet';
import type {HandoverForm} from './useHandoverForm';

interface HandoverDetailsSheetProps {
  form: HandoverForm;
  onDismiss(): void;
}

/** Edits values of `form` directly, so dismissing it loses nothing. */
export function HandoverDetailsSheet({
  form,
  onDismiss,
}: HandoverDetailsSheetProps) {
  const {t} = useLocalization();
  const {control, setValue, trigger} = form.methods;
  const handedAt = useWatch({control, name: 'handedAt'});

  // A time ahead is refused here, where it can be corrected.
  useEffect(() => {
    trigger('handedAt');
  }, [handedAt, trigger]);

  return (
    <Sheet title={t('handover.details')} onDismiss={onDismiss}>
      <TextField
        control={control}
        name="recipientRole"
        label={t('handover.role')}
      />
      <TimestampField control={control} name="handedAt" />
      {handedAt !== null && (
        <Button
          variant="text"
          icon="clock-outline"
          label={t('handover.useCurrentTime')}
          onPress={() => setValue('handedAt', null)}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
      <Button label={t('common.done')} onPress={onDismiss} />
    </Sheet>
  );
}
