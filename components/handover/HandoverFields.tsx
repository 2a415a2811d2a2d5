import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import type {Recipient} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {FieldError} from '../forms/FieldError';
import {PastCleanupNotice} from '../forms/PastCleanupNotice';
import {TextField} from '../forms/TextField';
import {useField} from '../forms/useField';
import {IconButton} from '../generic/IconButton';
import {HandoverDetailsRow} from './HandoverDetailsRow';
import {HandoverDetailsSheet} from './HandoverDetailsSheet';
import {RecipientChips, RecipientMenu} from './RecentRecipients';
import type {
  HandoverForm,
  HandoverFormOutput,
  HandoverFormValues,
} from './useHandoverForm';

const DETAIL_NAMES = ['recipientRole', 'handedAt', 'notes'] as const;

interface DetailErrorProps {
  form: HandoverForm;
  name: (typeof DETAIL_NAMES)[number];
}

/** The error of a field whose sheet is closed. A submit scrolls to it. */
function DetailError({form: {control}, name}: DetailErrorProps) {
  const field = useField<HandoverFormValues, HandoverFormOutput, string | null>(
    {
      control,
      name,
    },
  );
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
  const {t} = useLocalization();
  const {event} = useEventOverview();
  const [sheet, setSheet] = useState<'details' | 'recipients' | null>(null);
  const {control} = form;
  const isNameBlank = useWatch({control, name: 'recipientName'}) === '';
  const hasRecipients = shortcuts.recipients.length > 0;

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
              onPress={() => setSheet('details')}
            />
          }
        />
        {sheet !== 'details' &&
          DETAIL_NAMES.map(name => (
            <DetailError key={name} form={form} name={name} />
          ))}
      </View>
      {hasRecipients && isNameBlank && (
        <RecipientChips form={form} {...shortcuts} />
      )}
      <PastCleanupNotice
        control={control}
        name="handedAt"
        eventDate={event.date}
      />
      {sheet === 'details' && (
        <HandoverDetailsSheet form={form} onDismiss={dismissSheet} />
      )}
      {sheet === 'recipients' && (
        <RecipientMenu form={form} {...shortcuts} onDismiss={dismissSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({fields: {gap: 8}});
