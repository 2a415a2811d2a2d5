import {buildHandover} from '../../support/builders';
import {
  getHandoverViolations,
  pickElement,
  removeElement,
  selectItems,
  setItemState,
} from './operationSupport';
import {isUnmeasuredBag, listHandovers} from './referenceModel';

/** `define` gets an undone handover and its items, if there is one. */
function defineUndoneOperation(define) {
  return (model, choices) => {
    const handover = pickElement(
      listHandovers(model, true),
      choices.otherIndex,
    );
    if (!handover) {
      return;
    }
    const items = model.items.filter(
      item => item.undoneHandoverId === handover.id,
    );
    const operation = define({model, handover, items}, choices);
    return {
      ...operation,
      violations: {...getHandoverViolations(model), ...operation.violations},
    };
  };
}

function defineItemChange(isIncluded) {
  return defineUndoneOperation(({model, handover: {id}}, choices) => {
    const {items, selection, violations} = selectItems(model, choices);
    return {
      violations: {
        ...violations,
        invalidStatusChange: items.some(item => item.state === 'left'),
      },
      run: repository =>
        repository.setUndoneHandoverItems(id, selection, isIncluded),
      apply() {
        for (const item of items) {
          if ((item.undoneHandoverId === id) !== isIncluded) {
            setItemState(item, 'waiting');
            item.undoneHandoverId = isIncluded ? id : null;
          }
        }
      },
    };
  });
}

export const HANDOVER_OPERATIONS = {
  confirmHandover(model, choices) {
    const {items, selection, violations} = selectItems(model, choices);
    const input = buildHandover(model.eventId, selection);
    return {
      violations: {
        ...getHandoverViolations(model),
        ...violations,
        measurementsRequired: items.some(isUnmeasuredBag),
      },
      run: repository => repository.confirmHandover(input),
      apply() {
        model.handovers.push({
          id: input.id,
          sequenceNumber: (model.handovers.at(-1)?.sequenceNumber ?? 0) + 1,
          isUndone: false,
        });
        items.forEach(item => setItemState(item, 'handed', input.id));
      },
    };
  },
  undoHandover(model, {index}) {
    const handovers = listHandovers(model, false);
    const handover = pickElement(handovers, index);
    return (
      handover && {
        violations: {
          ...getHandoverViolations(model),
          handoverNotLatest: handover !== handovers.at(-1),
        },
        run: repository => repository.undoHandover(handover.id),
        apply() {
          handover.isUndone = true;
          for (const item of model.items) {
            if (item.handoverId === handover.id) {
              setItemState(item, 'waiting');
              item.undoneHandoverId = handover.id;
              item.wasResolvedBeforeUndo =
                item.isUnsecuredResolved && !item.secured;
              item.isUnsecuredResolved &&= item.secured;
            }
          }
        },
      }
    );
  },
  confirmHandoverAgain: defineUndoneOperation(({handover, items}) => ({
    violations: {
      noItemsSelected: items.length === 0,
      measurementsRequired: items.some(isUnmeasuredBag),
    },
    run: repository => repository.confirmHandoverAgain(handover.id),
    apply() {
      handover.isUndone = false;
      for (const item of items) {
        item.isUnsecuredResolved ||=
          item.wasResolvedBeforeUndo && !item.secured;
        setItemState(item, 'handed', handover.id);
      }
    },
  })),
  addToUndoneHandover: defineItemChange(true),
  removeFromUndoneHandover: defineItemChange(false),
  deleteUndoneHandover: defineUndoneOperation(({model, handover, items}) => ({
    run: repository => repository.deleteUndoneHandover(handover.id),
    apply() {
      removeElement(model.handovers, handover);
      items.forEach(item => setItemState(item, 'waiting'));
    },
  })),
};
