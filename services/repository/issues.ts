import {notesSchema} from '../../models/fields';
import {
  canReopenIssue,
  requiresResolutionNote,
  type Issue,
  type IssueKey,
  type IssueKind,
} from '../../models/issue';
import {RuleError} from '../../models/ruleError';
import type {Timestamp} from '../../models/time';
import type {Transaction} from './database';
import {deleteFormDraft} from './drafts';
import {assertEventEditable, getEventStatus, parseInput} from './guards';
import {buildIsReadOnly} from './itemStatus';
import {requireRow, selectRows, updateRows, type Queryable} from './sql';
import {
  buildWeightUnitColumn,
  mapWeightColumns,
  type WithWeightColumns,
} from './weights';

interface IssueSource {
  table: string;
  /** Selects the rows that are an issue, open or resolved. */
  condition: string;
  /** Null while the issue is open. */
  resolvedAtColumn: string;
  detailColumns: string;
}

/** The one definition of an issue, in list order. */
const ISSUE_SOURCES: Record<IssueKind, IssueSource> = {
  unsecured_hazard: {
    table: 'hazards',
    condition: '(secured = 0 OR unsecuredResolvedAt IS NOT NULL)',
    resolvedAtColumn: 'unsecuredResolvedAt',
    detailColumns: `category, count, description, secured,
      (SELECT recipientName FROM handovers
       WHERE handovers.id = handoverId) AS recipientName`,
  },
  left_hazard: {
    table: 'hazards',
    condition: "hazards.status = 'left_uncollected'",
    resolvedAtColumn: 'resolvedAt',
    detailColumns: 'category, count, description, leftReason, resolutionNote',
  },
  left_bag: {
    table: 'bags',
    condition: "bags.status = 'left_uncollected'",
    resolvedAtColumn: 'resolvedAt',
    detailColumns: `label, wasteType, notes, leftReason, resolutionNote,
      weightTenths, isWeightEstimated, ${buildWeightUnitColumn('bags')}`,
  },
  spot: {
    table: 'spots',
    condition: '1',
    resolvedAtColumn: 'resolvedAt',
    detailColumns: 'type AS spotType, description',
  },
};

const ISSUE_KINDS = Object.keys(ISSUE_SOURCES) as IssueKind[];

/** Returns a condition that holds for a row with an open issue of `kind`. */
export function buildOpenIssueCondition(kind: IssueKind): string {
  const {condition, resolvedAtColumn} = ISSUE_SOURCES[kind];
  return `${condition} AND ${resolvedAtColumn} IS NULL`;
}

/** Returns a subquery that counts the open issues of `kind` within `scope`. */
export function buildOpenIssueCount(kind: IssueKind, scope: string): string {
  return `(SELECT COUNT(*) FROM ${ISSUE_SOURCES[kind].table}
    WHERE ${scope} AND ${buildOpenIssueCondition(kind)})`;
}

/** A result column for a query on `events`. */
export const OPEN_ISSUE_COUNT_COLUMN = `${ISSUE_KINDS.map(kind =>
  buildOpenIssueCount(kind, 'eventId = events.id'),
).join(' + ')} AS openIssueCount`;

type LeftBagIssue = Extract<Issue, {kind: 'left_bag'}>;
type IssueColumns =
  Exclude<Issue, LeftBagIssue> | WithWeightColumns<LeftBagIssue>;

function toIssue(row: IssueColumns): Issue {
  switch (row.kind) {
    case 'left_bag':
      return {
        ...mapWeightColumns(row),
        isWeightEstimated: Boolean(row.isWeightEstimated),
      };
    case 'unsecured_hazard':
      return {...row, secured: Boolean(row.secured)};
    default:
      return row;
  }
}

async function selectIssuesOfKind(
  database: Queryable,
  kind: IssueKind,
  scope: string,
  parameters: string[],
): Promise<Issue[]> {
  const {table, condition, resolvedAtColumn, detailColumns} =
    ISSUE_SOURCES[kind];
  const rows = await selectRows<IssueColumns>(
    database,
    `SELECT '${kind}' AS kind, id AS recordId, eventId, sectionId,
       (SELECT date FROM events WHERE id = eventId) AS eventDate,
       (SELECT name FROM sections WHERE id = sectionId) AS sectionName,
       (SELECT accessNotes FROM sections WHERE id = sectionId) AS accessNotes,
       ${resolvedAtColumn} AS resolvedAt, ${detailColumns}
     FROM ${table} WHERE ${scope} AND ${condition}
     ORDER BY eventDate DESC, rowid`,
    parameters,
  );
  return rows.map(toIssue);
}

async function selectIssues(
  database: Queryable,
  getScope: (source: IssueSource) => string,
  parameters: string[],
) {
  const issuesByKind: Issue[][] = [];
  for (const kind of ISSUE_KINDS) {
    const scope = getScope(ISSUE_SOURCES[kind]);
    issuesByKind.push(
      await selectIssuesOfKind(database, kind, scope, parameters),
    );
  }
  return issuesByKind.flat();
}

/**
 * `scope` is a condition on `eventId` and `sectionId`. Within a kind, the
 * latest event comes first.
 */
export function selectOpenIssues(
  database: Queryable,
  scope: string,
  parameters: string[],
) {
  return selectIssues(
    database,
    ({resolvedAtColumn}) => `${scope} AND ${resolvedAtColumn} IS NULL`,
    parameters,
  );
}

export function listIssues(database: Queryable, eventId: string) {
  return selectIssues(database, () => 'eventId = ?', [eventId]);
}

export async function getIssue(database: Queryable, key: IssueKey) {
  const [issue] = await selectIssuesOfKind(database, key.kind, 'id = ?', [
    key.recordId,
  ]);
  return requireRow(issue);
}

async function getEditableIssue(database: Queryable, key: IssueKey) {
  const issue = await getIssue(database, key);
  assertEventEditable(await getEventStatus(database, issue.eventId));
  return issue;
}

/** A null `resolvedAt` reopens the issue. */
async function writeResolution(
  transaction: Transaction,
  {kind, recordId}: IssueKey,
  resolvedAt: Timestamp | null,
  resolutionNote: string | null,
) {
  const resolved = resolvedAt !== null;
  if (kind === 'unsecured_hazard') {
    await transaction.execute(
      `UPDATE hazards
       SET unsecuredResolvedAt = ?, undoneResolvedAt = NULL,
         secured = CASE WHEN ${buildIsReadOnly('hazards')} THEN secured ELSE ? END
       WHERE id = ?`,
      [resolvedAt, Number(resolved), recordId],
    );
    return;
  }
  const spotChanges = {
    resolvedAt,
    resolved,
    ...(!resolved && {resolvedByInspectionId: null}),
  };
  await updateRows(
    transaction,
    ISSUE_SOURCES[kind].table,
    [recordId],
    kind === 'spot' ? spotChanges : {resolvedAt, resolutionNote},
  );
}

export async function resolveIssue(
  transaction: Transaction,
  key: IssueKey,
  note: string | null,
) {
  const resolutionNote = parseInput(notesSchema, note);
  const issue = await getEditableIssue(transaction, key);
  if (requiresResolutionNote(key.kind) && resolutionNote === null) {
    throw new RuleError({code: 'resolutionNoteRequired'});
  }
  const resolvedAt = issue.resolvedAt ?? transaction.timestamp;
  await writeResolution(transaction, key, resolvedAt, resolutionNote);
  await deleteFormDraft(transaction, 'issue', key.recordId);
}

export async function reopenIssue(transaction: Transaction, key: IssueKey) {
  if (!canReopenIssue(await getEditableIssue(transaction, key))) {
    throw new RuleError({code: 'itemHandedOver'});
  }
  await writeResolution(transaction, key, null, null);
}
