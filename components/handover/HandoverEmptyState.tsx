import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {useAddItemAction} from '../items/useAddItemAction';

const TEXT_KEYS = {
  planned: 'planned',
  active: 'empty',
  collection_done: 'empty',
  closed: 'closedEmpty',
} as const;

/** Shown when there is neither an item to select nor a past handover. */
export function HandoverEmptyState() {
  const {t} = useLocalization();
  const {event} = useEventOverview();
  const addAction = useAddItemAction(event, 'bag');
  const textKey = TEXT_KEYS[event.status];
  return (
    <EmptyState
      icon="truck-outline"
      title={t(`handover.${textKey}Title`)}
      message={t(`handover.${textKey}Message`)}>
      {addAction && <Button {...addAction} />}
    </EmptyState>
  );
}
