import {useLocalization} from '../../state/contexts';
import {ProgressSheet} from './ProgressSheet';
import {useProgressState} from '../../state/stores';

/** Renders the task that `runWithProgress` started. */
export function ProgressOutlet() {
  const {t} = useLocalization();
  const {title, percentage} = useProgressState();
  return title === null ? null : (
    <ProgressSheet
      title={title}
      message={t('backup.keepOpen')}
      fraction={percentage / 100}
    />
  );
}
