import type {Repository} from '../../services/repository/types';

const WORDS = ' along the northern shore between the lighthouse and the weir';
const UNBROKEN_WORD = 'Donaudampfschifffahrtsgesellschaftsanlegestelle';

/** These sample names are extended without a space or hyphen. */
const UNBROKEN_NAME_PATTERN = /^(Estuary|Pier|Harbour|B-)/;

/** Keeps `name` as a prefix, by which the browser scenes find the record. */
function extendName(name: string, length: number): string {
  const filler = UNBROKEN_NAME_PATTERN.test(name) ? UNBROKEN_WORD : WORDS;
  return name.padEnd(length, filler).replace(/ $/, '.');
}

/** Saves each name, place, role and bag label at its maximum length. */
export function withLongNames(repository: Repository): Repository {
  return {
    ...repository,
    saveEvent: event =>
      repository.saveEvent({
        ...event,
        name: extendName(event.name, 80),
        place: extendName(event.place ?? '', 200),
      }),
    saveSection: section =>
      repository.saveSection({...section, name: extendName(section.name, 60)}),
    saveBag: bag =>
      repository.saveBag({...bag, label: extendName(bag.label, 20)}),
    confirmHandover: handover =>
      repository.confirmHandover({
        ...handover,
        recipientName: extendName(handover.recipientName, 80),
        recipientRole: extendName(handover.recipientRole ?? '', 80),
      }),
  };
}
