import {getEditDraftKey, getNewRecordDraftKey} from '../../models/draft';
import {eventInputSchema, type CleanupEvent} from '../../models/event';
import {getCalendarDate} from '../../models/time';
import type {WeightUnit} from '../../models/weight';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {DateField} from '../forms/DateFields';
import {FormScreen} from '../forms/FormScreen';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {Notice} from '../generic/Notice';
import {QueryScreen} from '../generic/QueryView';
import type {StackProps} from '../routes';
import {OtherPlaceNotice} from './OtherPlaceNotice';
import {PlaceSuggestions} from './PlaceSuggestions';
import {WeightUnitField} from './WeightUnitField';

interface EventFormProps extends StackProps<'EventForm'> {
  title: string;
  /** The event that is edited or repeated. */
  sourceEvent: CleanupEvent | null;
  weightUnit: WeightUnit;
  isWeightUnitFixed: boolean;
}

function EventForm({
  title,
  sourceEvent,
  weightUnit,
  isWeightUnitFixed,
  route,
  navigation,
}: EventFormProps) {
  const {showToast} = useStores().feedback;
  const {eventId, repeatedEventId} = route.params;
  const {t} = useLocalization();
  const {clock, generateId} = useServices();
  const closeScreen = useCloseScreen();
  const editedEvent = eventId ? sourceEvent : null;
  const form = useRecordForm({
    schema: eventInputSchema,
    getDefaultValues: () => ({
      id: editedEvent?.id ?? generateId(),
      name: sourceEvent?.name ?? '',
      date: editedEvent?.date ?? getCalendarDate(clock.getTimestamp()),
      place: sourceEvent?.place ?? '',
      weightUnit,
      notes: sourceEvent?.notes ?? '',
    }),
    getDiscardTitle: () =>
      editedEvent
        ? t('form.discardQuestion.changes', {name: editedEvent.name})
        : t('form.discardQuestion.event'),
    draft: {
      formName: 'event',
      key: eventId
        ? getEditDraftKey('event', eventId)
        : getNewRecordDraftKey('event', repeatedEventId ?? ''),
      eventId: sourceEvent?.id ?? null,
    },
  });

  /** Leaves only the events list beneath the new event. */
  function openNewEvent(id: string) {
    const {index, routes} = navigation.getState();
    if (index === 1) {
      navigation.replace('Event', {eventId: id});
      return;
    }
    // Closes first, so that the repeated event is visible if its handover form
    // asks about unsaved input, and stays open if the user keeps that input.
    closeScreen();
    navigation.reset({
      index: 1,
      routes: [
        {name: 'Events', key: routes[0]?.key},
        {name: 'Event', params: {eventId: id}},
      ],
    });
  }

  async function saveEvent() {
    const saved = await form.submitForm({
      save: (repository, input) =>
        repeatedEventId
          ? repository.repeatEvent(repeatedEventId, input)
          : repository.saveEvent(input),
    });
    if (saved) {
      showToast({message: t('common.saved', {name: saved.input.name})});
      if (eventId) {
        closeScreen();
      } else {
        openNewEvent(saved.input.id);
      }
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      buttons={<Button label={t('common.save')} onPress={saveEvent} />}>
      {repeatedEventId ? (
        <Notice tone="primary" icon="repeat" title={t('events.repeatHint')} />
      ) : null}
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('events.namePlaceholder')}
        autoFocus={!sourceEvent}
        onNext={() => form.methods.setFocus('place')}
      />
      <DateField control={form.control} name="date" label={t('common.date')} />
      <TextField
        control={form.control}
        name="place"
        label={t('events.place')}
        placeholder={t('events.placePlaceholder')}
        onNext={() => form.methods.setFocus('notes')}
      />
      <PlaceSuggestions
        control={form.control}
        onSelect={place =>
          form.methods.setValue('place', place, {shouldValidate: true})
        }
      />
      {repeatedEventId && sourceEvent ? (
        <OtherPlaceNotice control={form.control} repeatedEvent={sourceEvent} />
      ) : null}
      <WeightUnitField
        control={form.control}
        name="weightUnit"
        fixedUnit={isWeightUnitFixed ? weightUnit : null}
      />
      <TextField
        control={form.control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
    </FormScreen>
  );
}

export function EventFormScreen(props: StackProps<'EventForm'>) {
  const {eventId, repeatedEventId} = props.route.params;
  const {t} = useLocalization();
  const sourceId = eventId ?? repeatedEventId;
  const query = useRepositoryQuery(
    ['eventForm', eventId, repeatedEventId],
    async repository => {
      const sourceEvent = sourceId ? await repository.getEvent(sourceId) : null;
      return {
        sourceEvent,
        weightUnit:
          sourceEvent?.weightUnit ?? (await repository.getLatestWeightUnit()),
        isWeightUnitFixed:
          eventId !== undefined && (await repository.hasWeighedBag(eventId)),
      };
    },
  );
  const title = t(eventId ? 'events.editTitle' : 'events.newTitle');
  return (
    <QueryScreen title={title} query={query} hasForm>
      {data => <EventForm {...props} {...data} title={title} />}
    </QueryScreen>
  );
}
