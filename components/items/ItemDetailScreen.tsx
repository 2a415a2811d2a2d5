import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import * as z from 'zod';

import type {BagRow} from '../../models/bag';
import {getEditDraftKey} from '../../models/draft';
import {isEventEditable, type EventStatus} from '../../models/event';
import {idSchema, notesSchema} from '../../models/fields';
import type {HazardRow} from '../../models/hazard';
import type {ItemType} from '../../models/item';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {FormScreen} from '../forms/FormScreen';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {ClosedEventNotice} from '../records/ClosedEventNotice';
import {LabeledValue} from '../generic/LabeledValue';
import {Notice} from '../generic/Notice';
import {Screen} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import {LeftItemNotice} from './LeftItemNotice';

const notesFormSchema = z.object({id: idSchema, notes: notesSchema});

interface ItemDetailProps {
  itemType: ItemType;
  item: BagRow | HazardRow;
  name: string;
  eventStatus: EventStatus;
  /** The item's fields, except its notes. */
  children: ReactNode;
}

function HandoverNotice({item, eventStatus}: ItemDetailProps) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {eventId, handoverId} = item;
  if (handoverId === null) {
    return null;
  }
  return (
    <Notice
      tone="success"
      icon="truck-outline"
      title={t('handover.handedOverTo', {name: item.recipientName})}
      message={
        isEventEditable(eventStatus) ? t('bags.item.handedOverMessage') : null
      }
      action={{
        label: t('bags.item.viewHandover'),
        onPress: () =>
          navigation.navigate('PastHandover', {eventId, handoverId}),
      }}
    />
  );
}

function ItemNotesForm(props: ItemDetailProps) {
  const {showToast} = useStores().feedback;
  const {itemType, item, name, children} = props;
  const {t} = useLocalization();
  const closeScreen = useCloseScreen();
  const form = useRecordForm({
    schema: notesFormSchema,
    getDefaultValues: () => ({id: item.id, notes: item.notes ?? ''}),
    getDiscardTitle: () => t('form.discardQuestion.changes', {name}),
    // The key of the item's own form, so that the notes stay when its handover is undone.
    draft: {
      formName: 'itemNotes',
      key: getEditDraftKey(itemType, item.id),
      eventId: item.eventId,
    },
  });

  async function saveNotes() {
    const saved = await form.submitForm({
      save: (repository, {id, notes}) =>
        repository.saveItemNotes(itemType, id, notes),
    });
    if (saved) {
      showToast({message: t('common.saved', {name})});
      closeScreen();
    }
  }

  return (
    <FormScreen
      title={name}
      form={form}
      buttons={<Button label={t('bags.item.saveNotes')} onPress={saveNotes} />}>
      <HandoverNotice {...props} />
      {children}
      <TextField
        control={form.control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
    </FormScreen>
  );
}

/** An item that is handed over, or whose event is closed. */
export function ItemDetailScreen(props: ItemDetailProps) {
  const {itemType, item, name, eventStatus, children} = props;
  const {t} = useLocalization();
  if (isEventEditable(eventStatus)) {
    // A second form for the same item can save notes while this one is hidden.
    return <ItemNotesForm key={item.notes} {...props} />;
  }
  return (
    <Screen title={name}>
      <ScrollBody>
        <ClosedEventNotice />
        <HandoverNotice {...props} />
        <LeftItemNotice
          itemType={itemType}
          item={item}
          name={name}
          isReadOnly
        />
        {children}
        {item.notes !== null && (
          <Card>
            <LabeledValue label={t('common.notes')}>{item.notes}</LabeledValue>
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
