import {useLocalization} from '../../state/contexts';
import {ProgressSheet} from './ProgressSheet';
import {useProgressStore} from '../../state/progressStore';

/** Renders the task that `runWithProgress` started. */
export function ProgressOutlet() {
  const {t} = useLocalization();
  const title = useProgressStore(state => state.title);
  const percentage = useProgressStore(state => state.percentage);
  return title === null ? null : (
    <ProgressSheet
      title={title}
      message={t('backup.keepOpen')}
      fraction={percentage / 100}
    />
  );
}
