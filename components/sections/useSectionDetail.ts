import {EMPTY_BAG_FILTER} from '../../models/bag';
import type {Repository} from '../../services/repository/types';
import {useRepositoryQuery} from '../../state/queries';

/** The number of bags, and of dangerous items, that the section screen lists. */
export const RECENT_ITEM_COUNT = 4;

async function readSectionDetail(
  repository: Repository,
  eventId: string,
  sectionId: string,
) {
  const bagFilter = {...EMPTY_BAG_FILTER, sectionId};
  const [
    event,
    section,
    photos,
    inspections,
    bagList,
    hazards,
    earlierIssues,
    earlierVisits,
  ] = await Promise.all([
    repository.getEvent(eventId),
    repository.getSectionRow(sectionId),
    repository.listSectionPhotos(sectionId),
    repository.listInspections(sectionId),
    repository.listBags(eventId, bagFilter, RECENT_ITEM_COUNT),
    repository.listHazards(eventId, sectionId),
    repository.listEarlierIssues(eventId, sectionId),
    repository.listSectionVisits(sectionId),
  ]);
  return {
    event,
    section,
    photos,
    inspections,
    bagList,
    hazards,
    earlierIssues,
    earlierVisits,
  };
}

export type SectionDetail = Awaited<ReturnType<typeof readSectionDetail>>;

export function useSectionDetail(eventId: string, sectionId: string) {
  return useRepositoryQuery(['sectionDetail', eventId, sectionId], repository =>
    readSectionDetail(repository, eventId, sectionId),
  );
}
