import {useWatch, type Control} from 'react-hook-form';
import type * as z from 'zod';

import type {
  CleanupEvent,
  EventInput,
  eventInputSchema,
} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {Notice} from '../generic/Notice';

interface OtherPlaceNoticeProps {
  control: Control<z.input<typeof eventInputSchema>, unknown, EventInput>;
  repeatedEvent: CleanupEvent;
}

/** Warns that `repeatedEvent` will not be an earlier visit of the new event. */
export function OtherPlaceNotice({
  control,
  repeatedEvent,
}: OtherPlaceNoticeProps) {
  const {t} = useLocalization();
  const [name, place] = useWatch({control, name: ['name', 'place']});
  const {data: isSamePlace = true} = useRepositoryQuery(
    ['isSamePlace', name, place, repeatedEvent.id],
    repository =>
      repository.isSamePlace({name, place: place ?? null}, repeatedEvent.id),
  );
  if (isSamePlace) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert"
      title={t('events.otherPlace.title')}
      message={t('events.otherPlace.message')}
    />
  );
}
