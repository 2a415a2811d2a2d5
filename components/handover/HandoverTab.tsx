import {useWatch} from 'react-hook-form';

import {canHandOver} from '../../models/event';
import type {HandoverChecklist} from '../../models/handover';
import type {Repository} from '../../services/repository/types';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {ClosedEventNotice} from '../records/ClosedEventNotice';
import {Notice} from '../generic/Notice';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {HandoverActions} from './HandoverActions';
import {HandoverEmptyState} from './HandoverEmptyState';
import {HandoverFields} from './HandoverFields';
import {HandoverList} from './HandoverList';
import {useChecklistSelection} from './useChecklistSelection';
import {useHandoverForm} from './useHandoverForm';

const RECENT_RECIPIENT_LIMIT = 4;
const EMPTY_CHECKLIST: HandoverChecklist = {bags: [], hazards: []};

async function readTabData(repository: Repository, eventId: string) {
  return {
    checklist: await repository.getHandoverChecklist(eventId),
    handovers: await repository.listHandovers(eventId),
    sections: await repository.listSections(eventId),
    recipients: await repository.listRecentRecipients(RECENT_RECIPIENT_LIMIT),
  };
}

export function HandoverTab() {
  const {t} = useLocalization();
  const {event} = useEventOverview();
  const query = useRepositoryQuery(['handoverTab', event.id], repository =>
    readTabData(repository, event.id),
  );
  const isEditable = canHandOver(event.status);
  const checklist = (isEditable && query.data?.checklist) || EMPTY_CHECKLIST;
  const hasItems = checklist.bags.length + checklist.hazards.length > 0;
  const form = useHandoverForm(event);
  const selection = useChecklistSelection(form, checklist);
  const handoverId = useWatch({control: form.control, name: 'id'});

  const notice = isEditable ? (
    <Notice
      tone="success"
      icon="check-circle"
      title={t('handover.allHandedOverTitle')}
      message={t('handover.allHandedOverMessage')}
    />
  ) : (
    <ClosedEventNotice />
  );

  return (
    <ScreenBody
      hasBottomInset={false}
      footer={
        hasItems &&
        !query.isError && (
          <HandoverActions
            eventId={event.id}
            form={form}
            selection={selection}
          />
        )
      }>
      <QueryView query={query}>
        {({handovers, sections, recipients}) =>
          hasItems || handovers.length > 0 ? (
            <HandoverList
              // A cleared or refilled form starts at the top of the list.
              key={handoverId}
              renderHeader={links =>
                hasItems ? (
                  <HandoverFields
                    form={form}
                    recipients={recipients}
                    links={links}
                  />
                ) : (
                  notice
                )
              }
              checklist={checklist}
              handovers={handovers}
              sections={sections}
              selection={selection}
            />
          ) : (
            <HandoverEmptyState />
          )
        }
      </QueryView>
    </ScreenBody>
  );
}
