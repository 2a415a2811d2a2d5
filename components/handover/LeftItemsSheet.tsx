import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext} from 'react';

import {getNewRecordDraftKey} from '../../models/draft';
import {idSchema} from '../../models/fields';
import {
  leftItemsInputSchema,
  photosBySectionSchema,
} from '../../models/handover';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {SaveError} from '../forms/SaveError';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {Sheet} from '../generic/Sheet';
import {PhotoField} from '../photos/PhotoField';
import {describeAmount} from './itemAmounts';
import type {ChecklistSelection} from './useChecklistSelection';

const leftReasonFormSchema = leftItemsInputSchema
  .pick({leftReason: true})
  .extend({id: idSchema, photosBySection: photosBySectionSchema});

interface LeftItemsSheetProps {
  eventId: string;
  /** The sections of the selected items. Each takes its own photos. */
  sections: Section[];
  selection: ChecklistSelection;
  onClose(): void;
}

export function LeftItemsSheet({
  eventId,
  sections,
  selection,
  onClose,
}: LeftItemsSheetProps) {
  const localization = useLocalization();
  const {showToast} = useStores().feedback;
  const {t} = localization;
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useRecordForm({
    schema: leftReasonFormSchema,
    getDefaultValues: () => ({
      id: eventId,
      leftReason: '',
      photosBySection: Object.fromEntries(sections.map(({id}) => [id, []])),
    }),
    getPhotos: values => Object.values(values.photosBySection).flat(),
    getDiscardTitle: () => t('form.discardQuestion.leftItems'),
    draft: {
      formName: 'leftItems',
      key: getNewRecordDraftKey('leftItems', eventId),
      eventId,
    },
  });

  async function markLeft() {
    const saved = await form.submitForm({
      save: (repository, {leftReason, photosBySection}) =>
        repository.markLeftUncollected({
          ...selection.getItemIds(),
          eventId,
          leftReason,
          photosBySection,
        }),
    });
    if (saved) {
      showToast({message: t('handover.markedLeft')});
      selection.clearSelection();
      onClose();
    }
  }

  async function dismissSheet() {
    if (await form.confirmLeave()) {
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
      onDismiss={dismissSheet}
      footer={
        <>
          <SaveError message={form.saveError} />
          <Button label={t('handover.markLeft')} onPress={markLeft} />
        </>
      }>
      <TextField
        control={form.control}
        name="leftReason"
        label={t('handover.leftReason')}
        placeholder={t('handover.leftReasonPlaceholder')}
        kind="multiline"
        autoFocus
      />
      {/* A sheet renders outside the navigator, and a photo field needs its screen. */}
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {sections.map(({id, name}) => (
            <PhotoField
              key={id}
              form={form}
              name={`photosBySection.${id}`}
              label={t('handover.leftPhotos', {section: name})}
              kind="spot"
              isKindFixed
            />
          ))}
        </NavigationRouteContext>
      </NavigationContext>
    </Sheet>
  );
}
