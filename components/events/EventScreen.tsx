import {useEffect, useState} from 'react';

import {EVENT_TRANSITIONS} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {EventOverviewContext} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {QueryScreen} from '../generic/QueryView';
import {HeaderCollapseContext} from '../generic/useHeaderCollapse';
import {useIsKeyboardVisible} from '../generic/useIsKeyboardVisible';
import type {StackProps} from '../routes';
import {EventHeader} from './EventHeader';
import {EventTabs} from './EventTabs';
import {useCollapseRequests} from './useCollapseRequests';

export function EventScreen({route}: StackProps<'Event'>) {
  const {eventId} = route.params;
  const {t} = useLocalization();
  const closeScreen = useCloseScreen();
  const [isDeleted, setIsDeleted] = useState(false);
  const {isCollapsed, requestCollapse} = useCollapseRequests();
  const isKeyboardVisible = useIsKeyboardVisible();
  const query = useRepositoryQuery(['event', eventId], async repository => {
    const overview = await repository.getEventOverview(eventId);
    const closeBlockers =
      overview.event.status === EVENT_TRANSITIONS.close.from
        ? await repository.getCloseBlockers(eventId)
        : null;
    return {overview, closeBlockers};
  });

  // The tabs unmount first, or a changed handover form would prevent the pop.
  useEffect(() => {
    if (isDeleted) {
      closeScreen();
    }
  }, [isDeleted, closeScreen]);

  return (
    <QueryScreen title={t('common.appName')} query={query} hasForm>
      {({overview, closeBlockers}) => (
        <EventOverviewContext value={overview}>
          <EventHeader
            overview={overview}
            closeBlockers={closeBlockers}
            isCollapsed={isCollapsed || isKeyboardVisible}
            onDeleted={() => setIsDeleted(true)}
          />
          <HeaderCollapseContext value={requestCollapse}>
            {!isDeleted && <EventTabs />}
          </HeaderCollapseContext>
        </EventOverviewContext>
      )}
    </QueryScreen>
  );
}
