import {useWatch} from 'react-hook-form';
import {useWindowDimensions} from 'react-native';

import type {Recipient} from '../../models/handover';
import {joinDetails} from '../../translation/recordText';
import {Chip} from '../generic/Chip';
import type {HandoverForm} from './useHandoverForm';

/** A long name wraps, so that the next chip stays in view. */
const MAX_CHIP_WIDTH_FRACTION = 0.7;

interface RecentRecipientsProps {
  form: HandoverForm;
  recipients: Recipient[];
}

/** One chip per recipient, which fills in the name and the role. */
export function RecentRecipients({form, recipients}: RecentRecipientsProps) {
  const {width} = useWindowDimensions();
  const {control, setValue, clearErrors} = form.methods;
  const [name, role] = useWatch({
    control,
    name: ['recipientName', 'recipientRole'],
  });

  function selectRecipient({recipientName, recipientRole}: Recipient) {
    setValue('recipientName', recipientName);
    setValue('recipientRole', recipientRole ?? '');
    clearErrors(['recipientName', 'recipientRole']);
  }

  return recipients.map((recipient, index) => {
    const {recipientName, recipientRole} = recipient;
    const description = joinDetails(recipientName, recipientRole);
    const isNameAmbiguous = recipients.some(
      other => other !== recipient && other.recipientName === recipientName,
    );
    return (
      <Chip
        key={index}
        role="radio"
        icon="history"
        label={isNameAmbiguous ? description : recipientName}
        accessibilityLabel={description}
        isSelected={name === recipientName && role === (recipientRole ?? '')}
        onPress={() => selectRecipient(recipient)}
        style={{maxWidth: width * MAX_CHIP_WIDTH_FRACTION}}
      />
    );
  });
}
