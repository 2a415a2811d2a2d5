import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Recipient} from '../../models/handover';
import {getCalendarDate} from '../../models/time';
import {useLocalization, useServices} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {FieldError} from '../forms/FieldError';
import {PickerBox} from '../forms/PickerBox';
import {useField} from '../forms/useField';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {QueuedHandoversNotice} from './QueuedHandoversNotice';
import {RecentRecipients} from './RecentRecipients';
import {RecipientFields} from './RecipientFields';
import {TimeAndNotesSheet} from './TimeAndNotesSheet';
import type {
  HandoverForm,
  HandoverFormOutput,
  HandoverFormValues,
} from './useHandoverForm';

const SCROLLER_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const;

interface HandoverFieldsProps {
  form: HandoverForm;
  recipients: Recipient[];
  /** The list's jump links, which share a row with Add notes. */
  links: ReactNode;
}

export function HandoverFields({form, recipients, links}: HandoverFieldsProps) {
  const {t, format} = useLocalization();
  const {clock} = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {control} = form;
  const handedAt = useWatch({control, name: 'handedAt'});
  const notes = useField<HandoverFormValues, HandoverFormOutput, string | null>(
    {control, name: 'notes'},
  );
  const today = getCalendarDate(clock.getTimestamp());

  function openSheet() {
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.fields}>
      <QueuedHandoversNotice form={form} />
      <RecipientFields form={form}>
        <PickerBox
          label={t('common.time')}
          value={handedAt ? format.time(handedAt) : t('common.now')}
          icon={null}
          onPress={openSheet}
        />
      </RecipientFields>
      {handedAt && getCalendarDate(handedAt) !== today ? (
        <AppText variant="detail" color="secondaryText">
          {t('handover.recordedFor', {dateTime: format.dateTime(handedAt)})}
        </AppText>
      ) : null}
      {recipients.length > 0 && (
        <ScrollView
          {...SCROLLER_PROPS}
          style={styles.scroller}
          contentContainerStyle={styles.chips}>
          <RecentRecipients form={form} recipients={recipients} />
        </ScrollView>
      )}
      {notes.value ? (
        <View ref={notes.containerRef} collapsable={false}>
          <PickerBox
            label={t('common.notes')}
            value={notes.value}
            icon="pencil-outline"
            isInvalid={notes.error !== null}
            onPress={openSheet}
          />
          <FieldError message={notes.error} />
        </View>
      ) : null}
      <ScrollView
        {...SCROLLER_PROPS}
        style={[styles.scroller, styles.linkScroller]}
        contentContainerStyle={styles.links}>
        {!notes.value && (
          <Button
            variant="text"
            icon="note-plus-outline"
            label={t('handover.addNotes')}
            onPress={openSheet}
          />
        )}
        {links}
      </ScrollView>
      {isSheetOpen && (
        <TimeAndNotesSheet
          form={form}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 10},
  scroller: {marginHorizontal: -SCREEN_MARGIN},
  chips: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
  linkScroller: {marginTop: -10},
  links: {paddingHorizontal: SCREEN_MARGIN - 12},
});
