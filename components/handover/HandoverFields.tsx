import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Recipient} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {FieldError} from '../forms/FieldError';
import {TextField} from '../forms/TextField';
import {useField} from '../forms/useField';
import {usePastCleanupDate} from '../forms/usePastCleanupDate';
import {Chip} from '../generic/Chip';
import {IconButton} from '../generic/IconButton';
import {HandoverDetailsRow} from './HandoverDetailsRow';
import {HandoverDetailsSheet} from './HandoverDetailsSheet';
import {RecipientChips, RecipientMenu} from './RecentRecipients';
import type {HandoverForm} from './useHandoverForm';

/** A long label wraps, so that the next chip stays in view. */
const MAX_CHIP_WIDTH_FRACTION = 0.7;

const DETAIL_NAMES = ['recipientRole', 'handedAt', 'notes'] as const;

interface DetailErrorProps {
  form: HandoverForm;
  name: (typeof DETAIL_NAMES)[number];
}

/** The error of a field whose sheet is closed. A submit scrolls to it. */
function DetailError({form: {control}, name}: DetailErrorProps) {
  const field = useField({control, name});
  return (
    <View ref={field.containerRef} collapsable={false}>
      <FieldError message={field.error} />
    </View>
  );
}

interface HandoverFieldsProps {
  form: HandoverForm;
  recipients: Recipient[];
  /** Given when a long checklist lies above the past handovers. */
  onShowPastHandovers?(): void;
}

export function HandoverFields({form, ...shortcuts}: HandoverFieldsProps) {
  const {t, formatDate} = useLocalization();
  const {event} = useEventOverview();
  const [sheet, setSheet] = useState<'details' | 'recipients' | null>(null);
  const chipStyle = {
    maxWidth: useWindowDimensions().width * MAX_CHIP_WIDTH_FRACTION,
  };
  const {control} = form;
  const isNameBlank = useWatch({control, name: 'recipientName'}) === '';
  const hasRecipients = shortcuts.recipients.length > 0;
  const hasRecipientChips = hasRecipients && isNameBlank;
  const pastDate = usePastCleanupDate({
    control,
    name: 'handedAt',
    eventDate: event.date,
  });
  const hasDateWarning = pastDate !== null && !pastDate.isEventDate;

  function dismissSheet() {
    setSheet(null);
  }

  return (
    <View style={styles.fields}>
      <View>
        <TextField
          control={control}
          name="recipientName"
          label={t('handover.recipient')}
          autoCapitalize="words"
          autoCorrect={false}
          trailing={
            hasRecipients &&
            !isNameBlank && (
              <IconButton
                icon="history"
                color="primary"
                label={t('handover.recentRecipients')}
                onPress={() => setSheet('recipients')}
              />
            )
          }
          footer={
            <HandoverDetailsRow
              form={form}
              hasDateWarning={hasDateWarning}
              onPress={() => setSheet('details')}
            />
          }
        />
        {sheet !== 'details' &&
          DETAIL_NAMES.map(name => (
            <DetailError key={name} form={form} name={name} />
          ))}
      </View>
      {(hasDateWarning || hasRecipientChips) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}>
          {hasDateWarning && (
            <Chip
              icon="calendar-clock-outline"
              label={t('handover.useDate', {date: formatDate(event.date)})}
              onPress={pastDate.applyEventDate}
              style={chipStyle}
            />
          )}
          {hasRecipientChips && (
            <RecipientChips form={form} chipStyle={chipStyle} {...shortcuts} />
          )}
        </ScrollView>
      )}
      {sheet === 'details' && (
        <HandoverDetailsSheet form={form} onDismiss={dismissSheet} />
      )}
      {sheet === 'recipients' && (
        <RecipientMenu form={form} {...shortcuts} onDismiss={dismissSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 8},
  chipScroller: {marginHorizontal: -SCREEN_MARGIN},
  chips: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
});
