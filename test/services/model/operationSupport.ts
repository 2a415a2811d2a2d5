// An operation takes the model and random choices. It returns nothing when it
// has no target, and otherwise:
//   violations  for each violation code, whether the model expects it
//   run         the call to the repository
//   apply       the change to the model if there is no violation

export function pickElement(elements, index) {
  return elements[index % elements.length];
}

export function removeElement(elements, element) {
  elements.splice(elements.indexOf(element), 1);
}

export function getHandoverViolations(model) {
  return {
    eventClosed: model.status === 'closed',
    eventNotStarted: model.status === 'planned',
  };
}

export function setItemState(item, state, handoverId = null) {
  Object.assign(item, {
    state,
    handoverId,
    isLeftResolved: false,
    undoneHandoverId: null,
    wasResolvedBeforeUndo: false,
  });
}

/** Selects by bit mask; `flag` excludes the items that are handed over. */
export function selectItems(model, {index, flag}) {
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
