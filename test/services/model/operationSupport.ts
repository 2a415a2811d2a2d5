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
