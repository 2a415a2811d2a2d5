import {buildInspection, buildSection, buildSpot} from '../../support/builders';
import {pickElement, removeElement} from './operationSupport';
import {hasItems, listSpots} from './referenceModel';

const PAST_TIME = '2020-01-01T09:00:00.000+01:00';
const FUTURE_TIME = '2040-01-01T09:00:00.000+01:00';

/** Defines an operation on one section, which a closed event always rejects. */
function defineSectionOperation(createOperation) {
  return (model, choices) => {
    const section = pickElement(model.sections, choices.index);
    const operation = section && createOperation(section, model, choices);
    if (operation) {
      operation.violations.eventClosed = model.status === 'closed';
    }
    return operation;
  };
}

export const SECTION_OPERATIONS = {
  addSection(model, {index}) {
    const section = buildSection(model.eventId, {sortOrder: (index % 4) + 1});
    return {
      violations: {eventClosed: model.status === 'closed'},
      run: repository => repository.saveSection(section),
      apply: () =>
        model.sections.splice(section.sortOrder - 1, 0, {
          ...section,
          isCleaned: false,
          inspections: [],
        }),
    };
  },
  moveSection: defineSectionOperation((section, model, {otherIndex}) => ({
    violations: {},
    run: repository => repository.moveSection(section.id, (otherIndex % 4) + 1),
    apply() {
      removeElement(model.sections, section);
      model.sections.splice(otherIndex % 4, 0, section);
    },
  })),
  deleteSection: defineSectionOperation((section, model) => ({
    violations: {sectionNotEmpty: hasItems(model, section)},
    run: repository => repository.deleteSection(section.id),
    apply: () => removeElement(model.sections, section),
  })),
  markCleaned: defineSectionOperation(section => ({
    violations: {invalidStatusChange: section.isCleaned},
    run: repository => repository.markSectionCleaned(section.id),
    apply: () => Object.assign(section, {isCleaned: true}),
  })),
  unmarkCleaned: defineSectionOperation(section => ({
    violations: {
      invalidStatusChange: !section.isCleaned,
      sectionHasInspection: section.inspections.length > 0,
    },
    run: repository => repository.unmarkSectionCleaned(section.id),
    apply: () => Object.assign(section, {isCleaned: false}),
  })),
  inspect: defineSectionOperation((section, _model, {otherIndex, flag}) => {
    const resolvedSpots = listSpots([section]).slice(0, otherIndex % 2);
    const inspection = buildInspection(section.id, {
      result: flag ? 'needs_recleaning' : 'clean',
      spots: Array.from({length: otherIndex % 3}, () => buildSpot()),
      resolvedSpotIds: resolvedSpots.map(spot => spot.id),
      inspectedAt: [PAST_TIME, FUTURE_TIME][otherIndex % 7] ?? null,
    });
    return {
      violations: {
        invalidInput: !flag && inspection.spots.length > 0,
        timeAhead: inspection.inspectedAt === FUTURE_TIME,
        inspectionBeforePrevious:
          inspection.inspectedAt === PAST_TIME &&
          section.inspections.at(-1)?.inspectedAt === null,
        sectionNotCleaned:
          !section.isCleaned || section.inspections.at(-1)?.result === 'clean',
      },
      run: repository => repository.saveInspection(inspection),
      apply() {
        for (const spot of resolvedSpots.filter(
          ({isResolved}) => !isResolved,
        )) {
          Object.assign(spot, {isResolved: true, resolvedBy: inspection});
        }
        section.inspections.push(inspection);
      },
    };
  }),
  deleteInspection: defineSectionOperation((section, _model, {otherIndex}) => {
    const inspection = pickElement(section.inspections, otherIndex);
    return (
      inspection && {
        violations: {
          inspectionNotLatest: inspection !== section.inspections.at(-1),
        },
        run: repository => repository.deleteInspection(inspection.id),
        apply() {
          section.inspections.pop();
          for (const spot of listSpots([section])) {
            spot.isResolved &&= spot.resolvedBy !== inspection;
          }
        },
      }
    );
  }),
};
