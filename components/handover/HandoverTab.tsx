import {useWatch} from 'react-hook-form';

import {canHandOver} from '../../models/event';
import type {HandoverChecklist} from '../../models/handover';
import type {Repository} from '../../services/repository/types';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {Notice} from '../generic/Notice';
import {LoadingState, QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {useHeaderCollapse} from '../generic/useHeaderCollapse';
import {ClosedEventNotice} from '../records/ClosedEventNotice';
import {BagsHeading} from './BagsHeading';
import {HandoverActions} from './HandoverActions';
import {HandoverEmptyState} from './HandoverEmptyState';
import {HandoverFields} from './HandoverFields';
import {HandoverList} from './HandoverList';
import {UndoneHandovers} from './UndoneHandovers';
import {useChecklistSelection} from './useChecklistSelection';
import {useHandoverForm} from './useHandoverForm';

const RECENT_RECIPIENT_LIMIT = 4;

async function readTabData(repository: Repository, eventId: string) {
  return {
    checklist: await repository.getHandoverChecklist(eventId),
    handovers: await repository.listHandovers(eventId),
    undoneHandovers: await repository.listUndoneHandovers(eventId),
    sections: await repository.listSections(eventId),
    recipients: await repository.listRecentRecipients(RECENT_RECIPIENT_LIMIT),
  };
}
type TabData = Awaited<ReturnType<typeof readTabData>>;

const EMPTY_CHECKLIST: HandoverChecklist = {bags: [], hazards: []};

/** Why there is no checklist. */
function NoChecklistNotice({isEditable}: {isEditable: boolean}) {
  const {t} = useLocalization();
  return isEditable ? (
    <Notice
      tone="success"
      icon="check-circle"
      title={t('handover.allHandedOverTitle')}
      message={t('handover.allHandedOverMessage')}
    />
  ) : (
    <ClosedEventNotice />
  );
}

export function HandoverTab() {
  const {event} = useEventOverview();
  const query = useRepositoryQuery(['handoverTab', event.id], repository =>
    readTabData(repository, event.id),
  );
  const isEditable = canHandOver(event.status);
  const checklist = (isEditable && query.data?.checklist) || EMPTY_CHECKLIST;
  const hasItems = checklist.bags.length + checklist.hazards.length > 0;
  const form = useHandoverForm(event);
  const selection = useChecklistSelection(form, checklist, query.isSuccess);
  const handoverId = useWatch({control: form.control, name: 'id'});
  // The form and its two buttons leave no height for the full header.
  useHeaderCollapse(hasItems);

  function renderContent(data: TabData) {
    const {handovers, undoneHandovers, sections, recipients} = data;
    if (form.isLoading) {
      return <LoadingState />;
    }
    if (!hasItems && handovers.length + undoneHandovers.length === 0) {
      return <HandoverEmptyState />;
    }
    return (
      <HandoverList
        // A confirmation or an undo returns to the top of the list.
        key={`${handoverId}:${undoneHandovers.length}`}
        renderHeader={onShowPastHandovers => (
          <>
            {!hasItems && (!isEditable || handovers.length > 0) && (
              <NoChecklistNotice isEditable={isEditable} />
            )}
            <UndoneHandovers handovers={undoneHandovers} />
            {hasItems && (
              <HandoverFields
                form={form}
                recipients={recipients}
                onShowPastHandovers={onShowPastHandovers}
              />
            )}
          </>
        )}
        checklist={checklist}
        handovers={handovers}
        undoneHandovers={undoneHandovers}
        sections={sections}
        bagsHeading={
          <BagsHeading
            bags={checklist.bags}
            sections={sections}
            selection={selection}
          />
        }
        isSelected={selection.hasItem}
        setItemSelected={selection.setItemSelected}
      />
    );
  }

  return (
    <ScreenBody
      hasBottomInset={false}
      hasToasts={false}
      footer={
        hasItems &&
        !form.isLoading &&
        !query.isError && (
          <HandoverActions
            eventId={event.id}
            form={form}
            sections={query.data?.sections ?? []}
            selection={selection}
          />
        )
      }>
      <QueryView query={query}>{renderContent}</QueryView>
    </ScreenBody>
  );
}
