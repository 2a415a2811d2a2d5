// A second statement of the rules, on plain objects. It shares no code with the
// repository, so that one mistake cannot be in both.

export function createModel(eventId) {
  return {eventId, status: 'planned', sections: [], items: [], handovers: []};
}

export function listSpots(sections) {
  return sections
    .flatMap(section => section.inspections)
    .flatMap(inspection => inspection.spots);
}

export function listHandovers({handovers}, isUndone) {
  return handovers.filter(handover => handover.isUndone === isUndone);
}

export function isUnmeasuredBag(item) {
  return (
    item.type === 'bag' && (item.weight === null || item.pieceCount === null)
  );
}

export function listModelIssues({items, sections}) {
  return [
    ...items
      .filter(item => item.secured === false || item.isUnsecuredResolved)
      .map(item => ({
        kind: 'unsecured_hazard',
        record: item,
        isOpen: !item.isUnsecuredResolved,
      })),
    ...items
      .filter(item => item.state === 'left')
      .map(item => ({
        kind: `left_${item.type}`,
        record: item,
        isOpen: !item.isLeftResolved,
      })),
    ...listSpots(sections).map(spot => ({
      kind: 'spot',
      record: spot,
      isOpen: !spot.isResolved,
    })),
  ];
}

export function countCloseBlockers({items, sections}) {
  const waitingItems = items.filter(item => item.state === 'waiting');
  return {
    bagCount: waitingItems.filter(item => item.type === 'bag').length,
    hazardCount: sumField(
      waitingItems.filter(item => item.type === 'hazard'),
      'count',
    ),
    sectionCount: sections.filter(({inspections}) => !inspections.length)
      .length,
  };
}

function getItemStatus(item) {
  if (item.state !== 'waiting') {
    return item.state === 'left' ? 'left_uncollected' : 'handed_over';
  }
  if (item.type === 'hazard') {
    return 'recorded';
  }
  return isUnmeasuredBag(item) ? 'open' : 'filled';
}

export function hasItems(model, section) {
  return model.items.some(item => item.sectionId === section.id);
}

function getSectionStatus(model, section) {
  if (!section.isCleaned) {
    return hasItems(model, section) ? 'cleaning' : 'not_started';
  }
  const result = section.inspections.at(-1)?.result;
  return result === 'clean' ? 'inspected_clean' : (result ?? 'cleaned');
}

function sumField(records, field) {
  return records.reduce((sum, record) => sum + (record[field] ?? 0), 0);
}

function sumBags(bags) {
  return {
    bagCount: bags.length,
    weight: {
      tenths: sumField(
        bags.flatMap(bag => bag.weight ?? []),
        'tenths',
      ),
      unit: 'kg',
    },
    pieceCount: sumField(bags, 'pieceCount'),
    unweighedCount: bags.filter(bag => bag.weight === null).length,
    uncountedCount: bags.filter(bag => bag.pieceCount === null).length,
    weightEstimateCount: 0,
    pieceEstimateCount: 0,
  };
}

function summarizeGroups(records, field, summarize) {
  return Object.fromEntries(
    records.map(({[field]: key}) => [
      key,
      summarize(records.filter(record => record[field] === key)),
    ]),
  );
}

export function calculateExpectedState(model) {
  const bags = model.items.filter(item => item.type === 'bag');
  const hazards = model.items.filter(item => item.type === 'hazard');
  const collectedBags = bags.filter(bag => bag.state !== 'left');
  const sumState = state => sumBags(bags.filter(bag => bag.state === state));
  const openIssues = listModelIssues(model).filter(issue => issue.isOpen);
  return {
    status: model.status,
    totals: {
      collected: sumBags(collectedBags),
      handedOver: sumState('handed'),
      waiting: sumState('waiting'),
      left: sumState('left'),
      unmeasuredCount: collectedBags.filter(isUnmeasuredBag).length,
    },
    listedWeight: sumBags(collectedBags).weight,
    wasteTypes: summarizeGroups(collectedBags, 'wasteType', sumBags),
    hazardCategories: summarizeGroups(hazards, 'category', group =>
      sumField(group, 'count'),
    ),
    sections: model.sections.map((section, index) => ({
      id: section.id,
      sortOrder: index + 1,
      status: getSectionStatus(model, section),
      amount: sumBags(
        collectedBags.filter(bag => bag.sectionId === section.id),
      ),
      isIncompletelyCleaned:
        section.inspections.at(-1)?.result === 'needs_recleaning' ||
        listSpots([section]).some(spot => !spot.isResolved),
    })),
    itemStatuses: Object.fromEntries(
      model.items.map(item => [item.id, getItemStatus(item)]),
    ),
    handovers: listHandovers(model, false).map(({id, sequenceNumber}) => ({
      id,
      sequenceNumber,
      amount: sumBags(bags.filter(bag => bag.handoverId === id)),
    })),
    undoneHandovers: listHandovers(model, true).map(({id, sequenceNumber}) => ({
      id,
      sequenceNumber,
      itemIds: model.items
        .filter(item => item.undoneHandoverId === id)
        .map(item => item.id)
        .sort(),
    })),
    openIssues: openIssues
      .map(({kind, record}) => `${kind} ${record.id}`)
      .sort(),
    openIssueCount: openIssues.length,
    listedIssueCount: openIssues.length,
    closeBlockers: countCloseBlockers(model),
  };
}
