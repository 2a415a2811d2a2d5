import {useFormState} from 'react-hook-form';

import {getWaitingStatus} from '../../models/bag';
import {
  createBagBatchFormSchema,
  type BagBatchFormValues,
  type BagBatchInput,
} from '../../models/bagBatch';
import {getNewRecordDraftKey} from '../../models/draft';
import {useLocalization, useServices} from '../../state/contexts';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {useStores} from '../../state/stores';
import {useCloseScreen} from '../../state/useCloseScreen';
import {FieldRow} from '../forms/FieldRow';
import {FormScreen} from '../forms/FormScreen';
import {SectionField} from '../forms/SectionPicker';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import type {StackProps} from '../routes';
import {BagBatchPreview} from './BagBatchPreview';
import {NewBagQueryScreen, type NewBagData} from './NewBagQueryScreen';
import {WasteTypeField} from './WasteTypeField';

function NewBagBatchForm({event, sections, defaults}: NewBagData) {
  const {id: eventId, weightUnit} = event;
  const {t} = useLocalization();
  const {generateId, haptics} = useServices();
  const {feedback, bagFilter} = useStores();
  const closeScreen = useCloseScreen();
  const form = useRecordForm<BagBatchFormValues, BagBatchInput>({
    schema: createBagBatchFormSchema(weightUnit),
    getDefaultValues: () => ({
      id: generateId(),
      eventId,
      sectionId: defaults.sectionId ?? '',
      wasteType: defaults.wasteType,
      bagCount: '',
      weight: '',
      pieceCount: '',
      notes: '',
    }),
    getDiscardTitle: () => t('bags.batch.discardTitle'),
    draft: {
      formName: 'bagBatch',
      key: getNewRecordDraftKey('bagBatch', eventId),
      eventId,
    },
  });
  const {control, methods} = form;
  const {errors} = useFormState({control});

  async function saveBags() {
    const saved = await form.submitForm({
      save: (repository, input) => repository.addBagBatch(input),
    });
    if (saved) {
      const batch = saved.input;
      haptics.playConfirmation();
      bagFilter.revealBag({...batch, status: getWaitingStatus(batch)});
      feedback.showToast({
        message: t('bags.batch.saved', {count: batch.bagCount}),
      });
      closeScreen();
    }
  }

  return (
    <FormScreen
      title={t('bags.batch.title')}
      form={form}
      buttons={<Button label={t('common.save')} onPress={saveBags} />}>
      <SectionField control={control} name="sectionId" sections={sections} />
      <TextField
        control={control}
        name="bagCount"
        label={t('bags.batch.bagCount')}
        kind="integer"
        autoFocus
        onNext={() => methods.setFocus('weight')}
      />

      <FieldRow isStacked={'weight' in errors || 'pieceCount' in errors}>
        <TextField
          control={control}
          name="weight"
          label={t('bags.batch.totalWeight')}
          kind="decimal"
          unit={weightUnit}
          onNext={() => methods.setFocus('pieceCount')}
        />
        <TextField
          control={control}
          name="pieceCount"
          label={t('bags.batch.totalPieces')}
          kind="integer"
        />
      </FieldRow>
      <BagBatchPreview
        control={control}
        weightUnit={weightUnit}
        firstLabel={defaults.label}
      />
      <WasteTypeField control={control} name="wasteType" />
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
    </FormScreen>
  );
}

export function NewBagBatchScreen({route}: StackProps<'NewBagBatch'>) {
  const {t} = useLocalization();
  return (
    <NewBagQueryScreen title={t('bags.batch.title')} {...route.params}>
      {data => <NewBagBatchForm {...data} />}
    </NewBagQueryScreen>
  );
}
