import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import * as z from 'zod';

import {timestampSchema} from '../../models/fields';
import type {NewPhoto} from '../../models/photo';
import {
  getCalendarDate,
  getTimeOfDay,
  toDeviceTimestamp,
  type Timestamp,
} from '../../models/time';
import {createTypedTimeSchema} from '../../models/typedTime';
import {useLocalization, useServices} from '../../state/contexts';
import {useDialogs} from '../../state/useDialogs';
import {TimestampField} from '../forms/DateFields';
import {Button} from '../generic/Button';
import {IconButton} from '../generic/IconButton';
import {Sheet} from '../generic/Sheet';

interface PhotoTimeProps {
  photo: NewPhoto;
  /** Resolves with whether `takenAt` is saved. */
  onSave(takenAt: Timestamp): Promise<boolean>;
}

/** Another date can have another UTC offset, which decides the photos' order. */
function applyUtcOffset(typedTime: Timestamp, storedTime: Timestamp) {
  const date = getCalendarDate(typedTime);
  return date === getCalendarDate(storedTime)
    ? typedTime
    : toDeviceTimestamp(date, getTimeOfDay(typedTime));
}

function PhotoTimeSheet({
  photo,
  onSave,
  onDismiss,
}: PhotoTimeProps & {onDismiss(): void}) {
  const {t} = useLocalization();
  const {clock} = useServices();
  const {askToDiscard} = useDialogs();
  const schema = z.object({
    takenAt: timestampSchema
      .transform(typedTime => applyUtcOffset(typedTime, photo.takenAt))
      .pipe(createTypedTimeSchema(() => clock.getTimestamp(), photo.takenAt)),
  });
  const {control, handleSubmit, getValues} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {takenAt: photo.takenAt},
  });
  const saveTime = handleSubmit(async ({takenAt}) => {
    if (await onSave(takenAt)) {
      onDismiss();
    }
  });

  async function dismissSheet() {
    if (
      getValues('takenAt') === photo.takenAt ||
      (await askToDiscard(t('form.discardQuestion.photoTime')))
    ) {
      onDismiss();
    }
  }

  return (
    <Sheet
      title={t('photos.time.title')}
      message={
        photo.timeSource === 'added' ? t('photos.time.unknown') : undefined
      }
      footer={<Button label={t('common.save')} onPress={saveTime} />}
      onDismiss={dismissSheet}>
      <TimestampField control={control} name="takenAt" />
    </Sheet>
  );
}

export function PhotoTimeButton(props: PhotoTimeProps) {
  const {t} = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="clock-edit-outline"
        color="text"
        label={t('photos.time.edit')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PhotoTimeSheet {...props} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
