import {getNewRecordDraftKey} from '../../models/draft';
import {idSchema} from '../../models/fields';
import {leftItemsInputSchema} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {SaveError} from '../forms/SaveError';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {Sheet} from '../generic/Sheet';
import {describeAmount} from './itemAmounts';
import type {ChecklistSelection} from './useChecklistSelection';

const leftReasonFormSchema = leftItemsInputSchema
  .pick({leftReason: true})
  .extend({id: idSchema});

interface LeftItemsSheetProps {
  eventId: string;
  selection: ChecklistSelection;
  onClose(): void;
}

export function LeftItemsSheet({
  eventId,
  selection,
  onClose,
}: LeftItemsSheetProps) {
  const localization = useLocalization();
  const {showToast} = useStores().feedback;
  const {t} = localization;
  const form = useRecordForm({
    schema: leftReasonFormSchema,
    getDefaultValues: () => ({id: eventId, leftReason: ''}),
    getDiscardTitle: () => t('form.discardQuestion.leftItems'),
    draft: {
      formName: 'leftItems',
      key: getNewRecordDraftKey('leftItems', eventId),
      eventId,
      sectionId: null,
    },
  });

  function markLeft() {
    form.submitForm({
      save: (repository, {leftReason}) =>
        repository.markLeftUncollected({
          ...selection.getItemIds(),
          eventId,
          leftReason,
        }),
      onSaved: () => {
        showToast({message: t('handover.markedLeft')});
        selection.clearSelection();
        onClose();
      },
    });
  }

  async function dismissSheet() {
    if (await form.confirmDiscard()) {
      onClose();
    }
  }

  if (form.isLoading) {
    return null;
  }
  return (
    <Sheet
      title={t('handover.leftTitle')}
      message={describeAmount(localization, selection.amount)}
      onDismiss={dismissSheet}>
      <TextField
        control={form.control}
        name="leftReason"
        label={t('handover.leftReason')}
        placeholder={t('handover.leftReasonPlaceholder')}
        kind="multiline"
        autoFocus
      />
      <SaveError message={form.saveError} />
      <Button label={t('handover.markLeft')} onPress={markLeft} />
    </Sheet>
  );
}
