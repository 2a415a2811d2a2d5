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
import {Chip} from '../generic/Chip';
import {QueuedHandoversNotice} from './QueuedHandoversNotice';
import {RecentRecipients} from './RecentRecipients';
import {RecipientFields} from './RecipientFields';
import {TimeAndNotesSheet} from './TimeAndNotesSheet';
import type {
  HandoverForm,
  HandoverFormOutput,
  HandoverFormValues,
} from './useHandoverForm';

interface HandoverFieldsProps {
  form: HandoverForm;
  recipients: Recipient[];
  /** The list's jump links, which share Add notes' row while it has room. */
  links: ReactNode[];
}

export function HandoverFields({form, recipients, links}: HandoverFieldsProps) {
  const {t, formatDateTime, formatTime} = useLocalization();
  const {clock} = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {control} = form;
  const handedAt = useWatch({control, name: 'handedAt'});
  const notes = useField<HandoverFormValues, HandoverFormOutput, string | null>(
    {control, name: 'notes'},
  );
  const hasRecipients = recipients.length > 0;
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
          value={handedAt ? formatTime(handedAt) : t('common.now')}
          icon={null}
          onPress={openSheet}
        />
      </RecipientFields>
      {handedAt && getCalendarDate(handedAt) !== today ? (
        <AppText variant="detail" color="secondaryText">
          {t('handover.recordedFor', {dateTime: formatDateTime(handedAt)})}
        </AppText>
      ) : null}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}>
        {!notes.value && (
          <Chip
            icon="note-plus-outline"
            // The recipients are tapped more often and need the width.
            label={hasRecipients ? '' : t('handover.addNotes')}
            accessibilityLabel={t('handover.addNotes')}
            onPress={openSheet}
          />
        )}
        {hasRecipients ? (
          <RecentRecipients form={form} recipients={recipients} />
        ) : (
          links
        )}
      </ScrollView>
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
      {hasRecipients && links.length > 0 && (
        <View style={styles.links}>{links}</View>
      )}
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
  chipScroller: {marginHorizontal: -SCREEN_MARGIN},
  chips: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -10,
    marginHorizontal: -12,
  },
});
