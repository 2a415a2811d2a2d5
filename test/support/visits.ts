import type {EventInput} from '../../models/event';
import type {SectionInput} from '../../models/section';
import {createWeight} from '../../models/weight';
import {createTestRepository} from './testRepository';

interface VisitOptions extends Partial<EventInput> {
  /** One bag for each, in the event's unit. Null is an unweighed bag. */
  weights?: (number | null)[];
  section?: Partial<SectionInput>;
}

/** `createTestRepository` with `addVisit`, for tests across events. */
export async function createVisitRepository() {
  const context = await createTestRepository();

  /** Adds an active event with one section and its bags. */
  async function addVisit({
    weights = [],
    section: sectionFields,
    ...eventFields
  }: VisitOptions) {
    const event = await context.addActiveEvent(eventFields);
    const section = await context.addSection(event.id, sectionFields);
    const bags = [];
    for (const value of weights) {
      const weight =
        value === null
          ? null
          : createWeight(Math.round(value * 10), event.weightUnit);
      bags.push(await context.addBag(section, {weight}));
    }
    return {event, section, bags};
  }

  return {...context, addVisit};
}
