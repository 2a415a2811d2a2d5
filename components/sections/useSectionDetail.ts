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
  return {
    event: await repository.getEvent(eventId),
    section: await repository.getSectionRow(sectionId),
    photos: await repository.listSectionPhotos(sectionId),
    inspections: await repository.listInspections(sectionId),
    bagList: await repository.listBags(eventId, bagFilter, RECENT_ITEM_COUNT),
    hazards: await repository.listHazards(eventId, sectionId),
    earlierIssues: await repository.listEarlierIssues(eventId, sectionId),
    earlierVisits: await repository.listSectionVisits(sectionId),
  };
}

export type SectionDetail = Awaited<ReturnType<typeof readSectionDetail>>;

export function useSectionDetail(eventId: string, sectionId: string) {
  return useRepositoryQuery(['sectionDetail', eventId, sectionId], repository =>
    readSectionDetail(repository, eventId, sectionId),
  );
}
