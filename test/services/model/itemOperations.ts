import {buildBag, buildHazard, createId} from '../../support/builders';
import {
  getHandoverViolations,
  pickElement,
  removeElement,
  selectItems,
  setItemState,
} from './operationSupport';

function saveItem(model, choices, type, storedItem) {
  const section = pickElement(model.sections, choices.otherIndex);
  if (!section) {
    return;
  }
  const input = (type === 'bag' ? buildBag : buildHazard)(section, {
    ...choices[type],
    id: storedItem?.id ?? createId(),
  });
  const toKey = label => label?.trim().toUpperCase();
  return {
    violations: {
      invalidInput: input.weight?.tenths > 500 || input.count === 0,
      eventClosed: model.status === 'closed',
      eventNotStarted: !storedItem && model.status === 'planned',
      collectionFinished: !storedItem && model.status === 'collection_done',
      itemHandedOver: storedItem?.state === 'handed',
      duplicateLabel:
        type === 'bag' &&
        model.items.some(
          item =>
            item !== storedItem && toKey(item.label) === toKey(input.label),
        ),
    },
    run: repository =>
      type === 'bag' ? repository.saveBag(input) : repository.saveHazard(input),
    apply() {
      if (storedItem) {
        Object.assign(storedItem, input);
        storedItem.isUnsecuredResolved &&= input.secured;
      } else {
        model.items.push({...input, type, state: 'waiting'});
      }
    },
  };
}

function markLeft(model, {items, selection, violations}) {
  return {
    violations: {...getHandoverViolations(model), ...violations},
    run: repository =>
      repository.markLeftUncollected({
        eventId: model.eventId,
        leftReason: 'Buried',
        ...selection,
      }),
    apply: () => items.forEach(item => setItemState(item, 'left')),
  };
}

export const ITEM_OPERATIONS = {
  addBag: (model, choices) => saveItem(model, choices, 'bag'),
  addHazard: (model, choices) => saveItem(model, choices, 'hazard'),
  editItem(model, choices) {
    const item = pickElement(model.items, choices.index);
    return item && saveItem(model, choices, item.type, item);
  },
  deleteItem(model, {index}) {
    const item = pickElement(model.items, index);
    return (
      item && {
        violations: {
          eventClosed: model.status === 'closed',
          itemHandedOver: item.state === 'handed',
        },
        run: repository =>
          item.type === 'bag'
            ? repository.deleteBag(item.id)
            : repository.deleteHazard(item.id),
        apply: () => removeElement(model.items, item),
      }
    );
  },
  moveItems(model, choices) {
    const {items, selection, violations} = selectItems(model, choices);
    const section = pickElement(model.sections, choices.otherIndex);
    return (
      section && {
        violations: {eventClosed: model.status === 'closed', ...violations},
        run: repository => repository.moveItems(selection, section.id),
        apply() {
          items.forEach(item => Object.assign(item, {sectionId: section.id}));
        },
      }
    );
  },
  markLeft: (model, choices) => markLeft(model, selectItems(model, choices)),
  markAllLeft: model =>
    markLeft(model, selectItems(model, {index: 0, flag: true})),
  unmarkLeft(model, {index}) {
    const item = pickElement(model.items, index);
    return (
      item && {
        violations: {
          eventClosed: model.status === 'closed',
          itemHandedOver: item.state === 'handed',
          invalidStatusChange: item.state === 'waiting',
        },
        run: repository => repository.unmarkLeftUncollected(item.type, item.id),
        apply: () => setItemState(item, 'waiting'),
      }
    );
  },
};
