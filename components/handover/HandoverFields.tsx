import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Recipient} from '../../models/handover';
import {getCalendarDate} from '../../models/time';
import {useLocalization, useServices} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {FieldError} from '../forms/FieldError';
import {FieldRow} from '../forms/FieldRow';
import {PickerBox} from '../forms/PickerBox';
import {TextField} from '../forms/TextField';
import {useField} from '../forms/useField';
import {AppText} from '../generic/AppText';
import {Chip} from '../generic/Chip';
import {useIsNarrow} from '../generic/useIsNarrow';
import {RecentRecipients} from './RecentRecipients';
import {TimeAndNotesSheet} from './TimeAndNotesSheet';
import type {
  HandoverForm,
  HandoverFormOutput,
  HandoverFormValues,
} from './useHandoverForm';

interface HandoverFieldsProps {
  form: HandoverForm;
  recipients: Recipient[];
}

export function HandoverFields({form, recipients}: HandoverFieldsProps) {
  const {t, format} = useLocalization();
  const {clock} = useServices();
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {control, setFocus} = form.methods;
  const handedAt = useWatch({control, name: 'handedAt'});
  const notes = useField<HandoverFormValues, HandoverFormOutput, string | null>(
    {control, name: 'notes'},
  );
  const today = getCalendarDate(clock.getTimestamp());

  function openSheet() {
    setIsSheetOpen(true);
  }

  const nameField = (
    <TextField
      control={control}
      name="recipientName"
      label={t('handover.recipient')}
      autoCapitalize="words"
      autoCorrect={false}
      onNext={() => setFocus('recipientRole')}
    />
  );
  const roleField = (
    <TextField
      control={control}
      name="recipientRole"
      label={t('handover.role')}
    />
  );
  const timeField = (
    <PickerBox
      label={t('common.time')}
      value={handedAt ? format.time(handedAt) : t('common.now')}
      icon={null}
      onPress={openSheet}
    />
  );

  return (
    <View style={styles.fields}>
      {isNarrow ? (
        <>
          {nameField}
          <FieldRow weights={[2, 1]}>
            {roleField}
            {timeField}
          </FieldRow>
        </>
      ) : (
        <FieldRow weights={[9, 5, 5]}>
          {nameField}
          {roleField}
          {timeField}
        </FieldRow>
      )}
      {handedAt && getCalendarDate(handedAt) !== today ? (
        <AppText variant="detail" color="secondaryText">
          {t('handover.recordedFor', {dateTime: format.dateTime(handedAt)})}
        </AppText>
      ) : null}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}>
        <RecentRecipients form={form} recipients={recipients} />
        {!notes.value && (
          <Chip
            icon="note-plus-outline"
            label={t('handover.addNotes')}
            onPress={openSheet}
          />
        )}
      </ScrollView>
      {notes.value ? (
        <View>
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
});
