import type {ReactNode} from 'react';

import type {NewBagDefaults} from '../../models/bag';
import type {CleanupEvent} from '../../models/event';
import type {Section} from '../../models/section';
import {useRepositoryQuery} from '../../state/queries';
import {QueryScreen} from '../generic/QueryView';
import {SectionRequiredScreen} from '../items/SectionRequiredScreen';

export interface NewBagData {
  event: CleanupEvent;
  sections: Section[];
  defaults: NewBagDefaults;
  /** The next label in the group's own series, such as `N-015`. */
  customLabel: string | null;
}

interface NewBagQueryScreenProps {
  title: string;
  eventId: string;
  /** Replaces the default section. */
  sectionId?: string;
  children(data: NewBagData): ReactNode;
}

/** Reads what a form for new bags needs, and asks for a section if there is none. */
export function NewBagQueryScreen({
  title,
  eventId,
  sectionId,
  children,
}: NewBagQueryScreenProps) {
  const query = useRepositoryQuery(
    ['newBag', eventId, sectionId],
    async repository => {
      const defaults = await repository.getNewBagDefaults(eventId);
      return {
        event: await repository.getEvent(eventId),
        sections: await repository.listSections(eventId),
        defaults: {...defaults, sectionId: sectionId ?? defaults.sectionId},
        customLabel: await repository.getNextCustomLabel(eventId),
      };
    },
  );
  return (
    <QueryScreen title={title} query={query} hasForm>
      {data =>
        data.sections.length === 0 ? (
          <SectionRequiredScreen title={title} eventId={eventId} />
        ) : (
          children(data)
        )
      }
    </QueryScreen>
  );
}
