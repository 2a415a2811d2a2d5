import {isInspected} from '../../models/section';
import type {Repository} from '../../services/repository/types';
import {useRepositoryQuery} from '../../state/queries';

async function readInspectedSection(repository: Repository, sectionId: string) {
  const section = await repository.getSectionRow(sectionId);
  const [event, sections, photos, inspections] = await Promise.all([
    repository.getEvent(section.eventId),
    repository.listSections(section.eventId),
    repository.listSectionPhotos(sectionId),
    repository.listInspections(sectionId),
  ]);
  const uninspectedSections = sections.filter(
    ({id, status}) => id !== sectionId && !isInspected(status),
  );
  return {
    section,
    eventDate: event.date,
    beforePhoto: photos.find(photo => photo.kind === 'before'),
    unresolvedSpots: inspections
      .flatMap(inspection => inspection.spots)
      .filter(spot => !spot.resolved),
    /** The next section without an inspection; after the last, the first. */
    nextSection:
      uninspectedSections.find(
        ({sortOrder}) => sortOrder > section.sortOrder,
      ) ?? uninspectedSections[0],
  };
}

export type InspectedSection = Awaited<ReturnType<typeof readInspectedSection>>;

export function useInspectedSection(sectionId: string) {
  return useRepositoryQuery(['inspectionForm', sectionId], repository =>
    readInspectedSection(repository, sectionId),
  );
}
