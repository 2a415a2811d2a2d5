import {useWatch} from 'react-hook-form';

import {useLocalization} from '../../state/contexts';
import {TimestampField} from '../forms/DateFields';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {Sheet} from '../generic/Sheet';
import type {HandoverForm} from './useHandoverForm';

interface TimeAndNotesSheetProps {
  form: HandoverForm;
  onDismiss(): void;
}

/** Edits values of `form` directly, so dismissing it loses nothing. */
export function TimeAndNotesSheet({form, onDismiss}: TimeAndNotesSheetProps) {
  const {t} = useLocalization();
  const {control, setValue} = form.methods;
  const handedAt = useWatch({control, name: 'handedAt'});
  return (
    <Sheet title={t('handover.detailsTitle')} onDismiss={onDismiss}>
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
