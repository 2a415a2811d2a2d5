import {useNavigation} from '@react-navigation/native';

import {isEventEditable} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {Notice} from '../generic/Notice';

/** Renders nothing when no bag lacks a measurement that can still be entered. */
export function UnmeasuredNotice() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {event, totals} = useEventOverview();
  const {unmeasuredCount} = totals;
  const {unweighedCount} = totals.waiting;
  if (unmeasuredCount === 0 || !isEventEditable(event.status)) {
    return null;
  }
  const uncountedCount = unmeasuredCount - unweighedCount;
  const uncountedText = t('bags.list.uncounted', {count: uncountedCount});
  const hasUnweighedBags = unweighedCount > 0;
  return (
    <Notice
      tone="primary"
      icon="scale"
      title={
        hasUnweighedBags
          ? t('count.unweighedBags', {count: unweighedCount})
          : uncountedText
      }
      message={hasUnweighedBags && uncountedCount > 0 ? uncountedText : null}
      action={{
        label: t(
          hasUnweighedBags ? 'bags.list.weighNow' : 'bags.list.countNow',
        ),
        onPress: () => navigation.navigate('WeighBags', {eventId: event.id}),
      }}
    />
  );
}
