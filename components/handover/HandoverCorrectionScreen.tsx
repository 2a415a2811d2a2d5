import {getEditDraftKey} from '../../models/draft';
import {handoverCorrectionSchema, type Handover} from '../../models/handover';
import type {CalendarDate} from '../../models/time';
import {createTypedTimeSchema} from '../../models/typedTime';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {TimestampField} from '../forms/DateFields';
import {FormScreen} from '../forms/FormScreen';
import {PastCleanupNotice} from '../forms/PastCleanupNotice';
import {TextField} from '../forms/TextField';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {QueryScreen} from '../generic/QueryView';
import type {StackProps} from '../routes';

interface CorrectionFormProps {
  handover: Handover;
  eventDate: CalendarDate;
  isUndone?: boolean;
}

/** Leaving saves the details of an undone handover, like its selected items. */
function CorrectionForm({handover, eventDate, isUndone}: CorrectionFormProps) {
  const {clock} = useServices();
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const closeScreen = useCloseScreen();
  const form = useRecordForm({
    schema: handoverCorrectionSchema.extend({
      handedAt: createTypedTimeSchema(
        () => clock.getTimestamp(),
        handover.handedAt,
      ),
    }),
    getDefaultValues: () => ({
      id: handover.id,
      recipientName: handover.recipientName,
      recipientRole: handover.recipientRole ?? '',
      handedAt: handover.handedAt,
      notes: handover.notes ?? '',
    }),
    getDiscardTitle: () =>
      t('form.discardQuestion.handoverChanges', {name: handover.recipientName}),
    draft: {
      formName: 'handoverCorrection',
      key: getEditDraftKey('handoverCorrection', handover.id),
      eventId: handover.eventId,
    },
    saveOnLeave: isUndone ? saveCorrection : undefined,
  });

  async function saveCorrection(): Promise<boolean> {
    const saved = await form.submitForm({
      save: (repository, correction) =>
        isUndone
          ? repository.correctUndoneHandover(correction)
          : repository.correctHandover(correction),
    });
    if (saved) {
      showToast({message: t('handover.corrected')});
    }
    return saved !== undefined;
  }

  async function saveAndClose() {
    if (await saveCorrection()) {
      closeScreen();
    }
  }

  return (
    <FormScreen
      title={t('handover.correct')}
      backIcon={isUndone ? 'back' : 'close'}
      form={form}
      buttons={
        <Button
          label={t(isUndone ? 'common.done' : 'common.save')}
          onPress={saveAndClose}
        />
      }>
      <TextField
        control={form.control}
        name="recipientName"
        label={t('handover.recipient')}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => form.methods.setFocus('recipientRole')}
      />
      <TextField
        control={form.control}
        name="recipientRole"
        label={t('handover.role')}
      />
      <PastCleanupNotice
        control={form.control}
        name="handedAt"
        eventDate={eventDate}
      />
      <TimestampField control={form.control} name="handedAt" />
      <TextField
        control={form.control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
      {!isUndone && (
        <AppText variant="detail" color="secondaryText">
          {t('handover.correctionHint')}
        </AppText>
      )}
    </FormScreen>
  );
}

export function HandoverCorrectionScreen({
  route,
}: StackProps<'HandoverCorrection'>) {
  const {handoverId, isUndone} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(
    ['handoverCorrection', handoverId, isUndone],
    async repository => {
      const handover = isUndone
        ? await repository.getUndoneHandover(handoverId)
        : await repository.getHandover(handoverId);
      const event = await repository.getEvent(handover.eventId);
      return {handover, eventDate: event.date};
    },
  );
  return (
    <QueryScreen title={t('handover.correct')} query={query} hasForm>
      {data => <CorrectionForm {...data} isUndone={isUndone} />}
    </QueryScreen>
  );
}
