import {
  buildBag,
  buildHandover,
  buildHazard,
  createId,
} from '../../support/builders';
import {
  getHandoverViolations,
  pickElement,
  removeElement,
} from './operationSupport';
import {isUnmeasuredBag} from './referenceModel';

function setItemState(item, state, handoverId = null) {
  item.isLeftResolved &&= item.state === state;
  Object.assign(item, {state, handoverId});
}

/** Selects by bit mask; `flag` excludes the items that are handed over. */
function selectItems(model, {index, flag}) {
  const items = model.items
    .filter(item => !flag || item.state !== 'handed')
    .filter((_, bit) => Math.floor(index / 2 ** bit) % 2 === 0);
  const listIds = type =>
    items.filter(item => item.type === type).map(item => item.id);
  return {
    items,
    selection: {bagIds: listIds('bag'), hazardIds: listIds('hazard')},
    violations: {
      noItemsSelected: items.length === 0,
      itemHandedOver: items.some(item => item.state === 'handed'),
    },
  };
}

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
  confirmHandover(model, choices) {
    const {items, selection, violations} = selectItems(model, choices);
    const handover = buildHandover(model.eventId, selection);
    return {
      violations: {
        ...getHandoverViolations(model),
        ...violations,
        measurementsRequired: items.some(isUnmeasuredBag),
      },
      run: repository => repository.confirmHandover(handover),
      apply() {
        model.handoverIds.push(handover.id);
        items.forEach(item => setItemState(item, 'handed', handover.id));
      },
    };
  },
  undoHandover(model, {index}) {
    const id = pickElement(model.handoverIds, index);
    return (
      id && {
        violations: {
          ...getHandoverViolations(model),
          handoverNotLatest: id !== model.handoverIds.at(-1),
        },
        run: repository => repository.undoHandover(id),
        apply() {
          model.handoverIds.pop();
          for (const item of model.items.filter(row => row.handoverId === id)) {
            setItemState(item, 'waiting');
            item.isUnsecuredResolved &&= item.secured;
          }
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
