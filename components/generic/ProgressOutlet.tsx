import {View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {useProgressState, useStores} from '../../state/stores';
import {canCancelTask} from '../../state/stores/progressStore';
import {BUTTON_HEIGHT} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {Button} from './Button';
import {Sheet} from './Sheet';

/** Renders the task that `runWithProgress` started. */
export function ProgressOutlet() {
  const styles = useStyles();
  const {t} = useLocalization();
  const {cancelTask} = useStores().progress;
  const progress = useProgressState();
  const {title, percentage, isCancelling} = progress;
  if (title === null) {
    return null;
  }
  return (
    <Sheet
      title={isCancelling ? t('common.cancelling') : title}
      message={t('backup.keepOpen')}
      onBack={cancelTask}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}>
        <View style={[styles.bar, {width: `${percentage}%`}]} />
      </View>
      <View style={styles.buttonSlot}>
        {canCancelTask(progress) && (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={cancelTask}
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 12,
    marginBottom: 12,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.divider,
  },
  bar: {
    height: '100%',
    minWidth: 12,
    borderRadius: 6,
    backgroundColor: colors.primary,
  },
  buttonSlot: {minHeight: BUTTON_HEIGHT},
}));
