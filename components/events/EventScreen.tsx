import {useEffect, useState} from 'react';

import {EVENT_TRANSITIONS} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {EventOverviewContext} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {QueryScreen} from '../generic/QueryView';
import type {StackProps} from '../routes';
import {EventHeader} from './EventHeader';
import {EventTabs} from './EventTabs';

export function EventScreen({route}: StackProps<'Event'>) {
  const {eventId} = route.params;
  const {t} = useLocalization();
  const closeScreen = useCloseScreen();
  const [isDeleted, setIsDeleted] = useState(false);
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
            onDeleted={() => setIsDeleted(true)}
          />
          {!isDeleted && <EventTabs />}
        </EventOverviewContext>
      )}
    </QueryScreen>
  );
}
