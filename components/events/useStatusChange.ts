import {useNavigation} from '@react-navigation/native';

import {
  isCloseBlocked,
  type CloseBlockers,
  type EventStatus,
  type EventTransition,
} from '../../models/event';
import type {EventOverview} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';

const NEXT_TRANSITIONS: Record<EventStatus, EventTransition> = {
  planned: 'start',
  active: 'finish',
  collection_done: 'close',
  closed: 'reopen',
};

interface StatusChangeOptions {
  overview: EventOverview;
  closeBlockers: CloseBlockers | null;
  onCloseBlocked(): void;
}

export function useStatusChange({
  overview: {event, openIssueCount},
  closeBlockers,
  onCloseBlocked,
}: StatusChangeOptions) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const {setBagFilter} = useStores().bagFilter;
  const navigation = useNavigation();
  const runAction = useAction();
  const {confirmAction} = useDialogs();

  async function confirmClose(): Promise<boolean> {
    if (closeBlockers && isCloseBlocked(closeBlockers)) {
      onCloseBlocked();
      return false;
    }
    return (
      openIssueCount === 0 ||
      confirmAction({
        title: t('events.closeWithIssues.title', {count: openIssueCount}),
        message: t('events.closeWithIssues.message'),
        confirmLabel: t('events.closeWithIssues.confirm'),
      })
    );
  }

  async function changeStatus(transition: EventTransition) {
    if (transition === 'close' && !(await confirmClose())) {
      return;
    }
    const isChanged = await runAction(repository =>
      repository.changeEventStatus(event.id, transition),
    );
    if (isChanged && transition === 'close') {
      // The Close sheet filters for waiting bags, of which there are now none.
      setBagFilter(event.id, {});
      navigation.navigate('EventClosed', {eventId: event.id});
    } else if (isChanged) {
      showToast({message: t(`events.statusChanged.${transition}`)});
    }
  }

  return {nextTransition: NEXT_TRANSITIONS[event.status], changeStatus};
}
