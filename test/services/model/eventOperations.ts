import {pickElement} from './operationSupport';
import {countCloseBlockers, listModelIssues} from './referenceModel';

function defineTransition(transition, fromStatus, toStatus) {
  return model => ({
    violations: {
      invalidStatusChange: model.status !== fromStatus,
      closeBlocked:
        toStatus === 'closed' &&
        Object.values(countCloseBlockers(model)).some(Boolean),
    },
    run: repository => repository.changeEventStatus(model.eventId, transition),
    apply: () => Object.assign(model, {status: toStatus}),
  });
}

function setResolved({kind, record}, isResolved) {
  if (kind === 'spot') {
    record.isResolved = isResolved;
    record.resolvedBy = isResolved ? record.resolvedBy : null;
  } else if (kind !== 'unsecured_hazard') {
    record.isLeftResolved = isResolved;
  } else {
    record.isUnsecuredResolved = isResolved;
    record.wasResolvedBeforeUndo = false;
    if (record.state !== 'handed') {
      record.secured = isResolved;
    }
  }
}

function defineIssueOperation(isResolving) {
  return (model, {index, flag}) => {
    const issue = pickElement(listModelIssues(model), index);
    if (!issue) {
      return;
    }
    const key = {kind: issue.kind, recordId: issue.record.id};
    return {
      violations: {
        eventClosed: model.status === 'closed',
        itemHandedOver:
          !isResolving &&
          issue.record.state === 'handed' &&
          issue.record.secured,
        resolutionNoteRequired:
          isResolving && !flag && issue.kind.startsWith('left_'),
      },
      run: repository =>
        isResolving
          ? repository.resolveIssue(key, flag ? 'Reported' : null)
          : repository.reopenIssue(key),
      apply: () => setResolved(issue, isResolving),
    };
  };
}

export const EVENT_OPERATIONS = {
  start: defineTransition('start', 'planned', 'active'),
  finish: defineTransition('finish', 'active', 'collection_done'),
  resume: defineTransition('resume', 'collection_done', 'active'),
  close: defineTransition('close', 'collection_done', 'closed'),
  reopen: defineTransition('reopen', 'closed', 'collection_done'),
  resolveIssue: defineIssueOperation(true),
  reopenIssue: defineIssueOperation(false),
};
