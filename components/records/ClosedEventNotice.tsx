import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';

export function ClosedEventNotice() {
  const {t} = useLocalization();
  return (
    <Notice
      tone="neutral"
      icon="lock-outline"
      title={t('common.readOnlyTitle')}
      message={t('common.readOnlyMessage')}
    />
  );
}
