import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {
  EVENT_TRANSITIONS,
  type CloseBlockers,
  type EventTransition,
} from '../../models/event';
import type {EventOverview} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {Header} from '../generic/Header';
import type {IconName} from '../generic/Icon';
import {MenuSheet, type MenuItem} from '../generic/MenuSheet';
import {useBackAction} from '../generic/Screen';
import {ToastOutlet} from '../generic/ToastOutlet';
import {useIsNarrow} from '../generic/useIsNarrow';
import {CloseBlockedSheet} from './CloseBlockedSheet';
import {EventDetailsSheet} from './EventDetailsSheet';
import {describeCollected, HeaderStatus} from './HeaderStatus';
import {useEventMenuItems} from './useEventMenuItems';
import {useIsHandoverTabShown} from './useIsHandoverTabShown';
import {useStatusChange} from './useStatusChange';

const TRANSITION_ICONS: Record<EventTransition, IconName> = {
  start: 'play-outline',
  finish: 'check',
  resume: 'play-outline',
  close: 'lock-outline',
  reopen: 'lock-open-variant-outline',
};

interface EventHeaderProps {
  overview: EventOverview;
  /** Null unless the event is `collection_done`. */
  closeBlockers: CloseBlockers | null;
  /** Leaves two lines. The status action is then the menu's first item. */
  isCollapsed: boolean;
  onDeleted(): void;
}

export function EventHeader({
  overview,
  closeBlockers,
  isCollapsed,
  onDeleted,
}: EventHeaderProps) {
  const {event} = overview;
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();
  const backAction = useBackAction();
  const isNarrow = useIsNarrow();
  const isHandoverTabShown = useIsHandoverTabShown();
  const getMenuItems = useEventMenuItems(onDeleted);
  const [sheet, setSheet] = useState<'menu' | 'details' | 'blockers' | null>(
    null,
  );
  const {nextTransition, changeStatus} = useStatusChange({
    overview,
    closeBlockers,
    onCloseBlocked: () => setSheet('blockers'),
  });

  function dismissSheet() {
    setSheet(null);
  }

  function createTransitionItem(transition: EventTransition): MenuItem | false {
    return (
      EVENT_TRANSITIONS[transition].from === event.status && {
        label: t(`eventTransition.${transition}`),
        icon: TRANSITION_ICONS[transition],
        onPress: () => changeStatus(transition),
      }
    );
  }

  return (
    <>
      <Header
        title={event.name}
        subtitle={
          isCollapsed
            ? joinDetails(
                t(`eventStatus.${event.status}`),
                describeCollected(localization, overview, isNarrow),
              )
            : undefined
        }
        // A floating toast would cover the fields of that tab.
        titleOverlay={isHandoverTabShown && <ToastOutlet isCompact />}
        leftAction={backAction}
        rightActions={[
          {
            icon: 'dots-vertical',
            label: t('common.moreActions'),
            onPress: () => setSheet('menu'),
          },
        ]}>
        {!isCollapsed && (
          <HeaderStatus
            overview={overview}
            actionLabel={t(`eventTransition.${nextTransition}`)}
            onAction={() => changeStatus(nextTransition)}
          />
        )}
      </Header>
      {sheet === 'menu' && (
        <MenuSheet
          title={event.name}
          message={joinDetails(
            localization.formatDate(event.date),
            event.place,
          )}
          items={[
            createTransitionItem(nextTransition),
            createTransitionItem('resume'),
            {
              label: t('events.details'),
              detail: t('events.detailsHint'),
              icon: 'information-outline',
              onPress: () => setSheet('details'),
            },
            {
              label: t('photos.compare'),
              detail: t('events.compareHint'),
              icon: 'compare',
              onPress: () =>
                navigation.navigate('Compare', {eventId: event.id}),
            },
            ...getMenuItems(event),
          ]}
          onDismiss={dismissSheet}
        />
      )}
      {sheet === 'details' && (
        <EventDetailsSheet event={event} onDismiss={dismissSheet} />
      )}
      {sheet === 'blockers' && closeBlockers && (
        <CloseBlockedSheet
          eventId={event.id}
          blockers={closeBlockers}
          onDismiss={dismissSheet}
        />
      )}
    </>
  );
}
