import {useWatch} from 'react-hook-form';

import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';
import type {HandoverForm} from './useHandoverForm';

export function QueuedHandoversNotice({form}: {form: HandoverForm}) {
  const {t} = useLocalization();
  const count = useWatch({
    control: form.control,
    name: 'queuedHandovers',
  }).length;

  async function discardEntries() {
    if (await form.confirmDiscard()) {
      form.startNextHandover();
    }
  }

  return count > 0 ? (
    <Notice
      tone="primary"
      icon="undo"
      title={t('handover.queuedTitle', {count})}
      message={t('handover.queuedMessage')}
      action={{label: t('handover.discardCurrent'), onPress: discardEntries}}
    />
  ) : null;
}
