import type {ViewStyle} from 'react-native';

import type {Recipient} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {Chip} from '../generic/Chip';
import {MenuSheet} from '../generic/MenuSheet';
import type {HandoverForm} from './useHandoverForm';

interface RecentRecipientsProps {
  form: HandoverForm;
  recipients: Recipient[];
  onShowPastHandovers?(): void;
}

function fillRecipient({methods}: HandoverForm, recipient: Recipient) {
  methods.setValue('recipientName', recipient.recipientName);
  methods.setValue('recipientRole', recipient.recipientRole ?? '');
  methods.clearErrors(['recipientName', 'recipientRole']);
}

/** One chip per recipient, which fills in the name and the role. */
export function RecipientChips({
  form,
  recipients,
  onShowPastHandovers,
  chipStyle,
}: RecentRecipientsProps & {chipStyle: ViewStyle}) {
  const {t} = useLocalization();

  function renderChip(recipient: Recipient, index: number) {
    const {recipientName, recipientRole} = recipient;
    const description = joinDetails(recipientName, recipientRole);
    const isNameAmbiguous = recipients.some(
      other => other !== recipient && other.recipientName === recipientName,
    );
    return (
      <Chip
        key={index}
        icon="history"
        label={isNameAmbiguous ? description : recipientName}
        accessibilityLabel={description}
        maxLineCount={2}
        onPress={() => fillRecipient(form, recipient)}
        style={chipStyle}
      />
    );
  }

  return (
    <>
      {recipients.map(renderChip)}
      {onShowPastHandovers && (
        <Chip
          icon="arrow-down"
          label={t('handover.pastHandovers')}
          onPress={onShowPastHandovers}
          style={chipStyle}
        />
      )}
    </>
  );
}

/** The same choices as the chips, for when a name is already typed. */
export function RecipientMenu({
  form,
  recipients,
  onShowPastHandovers,
  onDismiss,
}: RecentRecipientsProps & {onDismiss(): void}) {
  const {t} = useLocalization();
  return (
    <MenuSheet
      title={t('handover.recentRecipients')}
      items={[
        ...recipients.map(recipient => ({
          label: recipient.recipientName,
          detail: recipient.recipientRole ?? undefined,
          icon: 'history' as const,
          onPress: () => fillRecipient(form, recipient),
        })),
        onShowPastHandovers !== undefined && {
          label: t('handover.pastHandovers'),
          icon: 'arrow-down',
          tone: 'neutral',
          onPress: onShowPastHandovers,
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
