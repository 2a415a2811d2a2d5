import type {HandoverRow} from '../../../models/handover';
import {isStillOnBeach, type Issue} from '../../../models/issue';
import type {SectionRow} from '../../../models/section';
import type {EventReport} from '../../../models/summary';
import type {Localization} from '../../../translation';
import {getHazardTitle} from '../../../translation/recordText';
import {
  describeUnsecuredHazards,
  listRemainingStatements,
} from '../../../translation/remainingWasteText';
import type {Services} from '../../types';
import {toTimeCell, type Column} from '../columns';
import type {ExportFile} from '../exportFile';
import {
  formatBoolean,
  listBagColumns,
  listHazardColumns,
  listItemRows,
} from '../itemColumns';
import {listLabelRanges} from '../labelRanges';
import {getReceiptNumber} from '../receiptNumber';
import {createReportContext, type ReportContext} from '../reportContext';
import {listAmountColumns, listSummaryBlocks} from './amountBlocks';
import {
  createBlockSheet,
  createTableSheet,
  type Sheet,
  type SheetBlock,
} from './sheets';
import {writeWorkbook} from './writeWorkbook';

const ISSUE_KIND_KEYS = {
  unsecured_hazard: 'common.notSecured',
  left_hazard: 'itemStatus.left_uncollected',
  left_bag: 'itemStatus.left_uncollected',
  spot: 'photoKind.spot',
} as const;

function createSummarySheet(context: ReportContext): Sheet {
  const {t, summary, reporter, remaining} = context;
  const {event} = summary;
  const facts: SheetBlock = {
    header: [t('report.title'), event.name],
    rows: [
      [t('events.place'), event.place],
      [t('common.date'), {date: event.date}],
      [t('common.status'), t(`eventStatus.${event.status}`)],
      [t('report.reportedBy'), reporter.reporterName],
      [t('report.contact'), reporter.reporterContact],
      [t('common.notes'), event.notes],
      [
        t('report.stillOnBeach'),
        listRemainingStatements(context, remaining).join('\n'),
      ],
      [
        t('common.notSecured'),
        describeUnsecuredHazards(context, summary.openIssues),
      ],
      [t('issues.openIssues'), summary.openIssueCount],
    ],
  };
  return createBlockSheet(
    t('events.tab.Summary'),
    listSummaryBlocks(context, facts, summary),
  );
}

function listSectionColumns(context: ReportContext): Column<SectionRow>[] {
  const {t, summary} = context;
  return [
    [t('common.section'), section => section.name],
    [t('common.status'), section => t(`sectionStatus.${section.status}`)],
    [t('report.column.openSpots'), section => section.unresolvedSpotCount],
    [
      t('hazards.listTitle'),
      section => context.countSectionHazards(section.id),
    ],
    [t('report.column.leftBags'), section => section.leftBagCount],
    ...listAmountColumns(context, summary.event.weightUnit),
    [t('sections.pollutionLevel'), section => section.pollutionLevel],
    [
      t('report.column.lastInspection'),
      section => toTimeCell(section.lastInspectedAt),
    ],
    [t('sections.startCondition'), section => section.startCondition],
    [t('sections.accessNotes'), section => section.accessNotes],
    [t('sections.hazardNotes'), section => section.hazardNotes],
  ];
}

function listHandoverColumns(context: ReportContext): Column<HandoverRow>[] {
  const {t, summary, listBags} = context;
  return [
    [t('report.column.receiptNumber'), getReceiptNumber],
    [t('handover.recipient'), handover => handover.recipientName],
    [t('report.column.role'), handover => handover.recipientRole],
    [t('report.column.handedAt'), handover => toTimeCell(handover.handedAt)],
    [t('hazards.listTitle'), handover => handover.hazardPieceCount],
    ...listAmountColumns(context, summary.event.weightUnit),
    [
      t('bags.label'),
      ({id}) => listLabelRanges(listBags(id).map(bag => bag.label)).join(', '),
    ],
    [t('common.notes'), handover => handover.notes],
  ];
}

function getIssueSubject({t}: Localization, issue: Issue): string {
  if (issue.kind === 'spot') {
    return t(`spotType.${issue.spotType}`);
  }
  return issue.kind === 'left_bag' ? issue.label : getHazardTitle(t, issue);
}

function listIssueColumns(localization: Localization): Column<Issue>[] {
  const {t} = localization;
  return [
    [t('issues.title'), issue => t(ISSUE_KIND_KEYS[issue.kind])],
    [t('issues.contents'), issue => getIssueSubject(localization, issue)],
    [t('common.section'), issue => issue.sectionName],
    [
      t('common.status'),
      issue => t(issue.resolvedAt ? 'issues.resolved' : 'issues.open'),
    ],
    [
      t('report.stillOnBeach'),
      issue => formatBoolean(localization, isStillOnBeach(issue)),
    ],
    [
      t('common.description'),
      issue => (issue.kind === 'left_bag' ? issue.notes : issue.description),
    ],
    [
      t('report.column.leftReason'),
      issue => ('leftReason' in issue ? issue.leftReason : null),
    ],
    [t('sections.accessNotes'), issue => issue.accessNotes],
    [t('report.column.resolvedAt'), issue => toTimeCell(issue.resolvedAt)],
    [
      t('report.column.resolution'),
      issue => ('resolutionNote' in issue ? issue.resolutionNote : null),
    ],
  ];
}

/** Returns no sheet when earlier visits have no open issue. */
function createEarlierIssuesSheets(context: ReportContext): Sheet[] {
  const {t, summary} = context;
  const columns: Column<Issue>[] = [
    [t('common.date'), issue => ({date: issue.eventDate})],
    ...listIssueColumns(context),
  ];
  return summary.earlierIssues.length > 0
    ? [
        createTableSheet(
          t('issues.earlier.title'),
          columns,
          summary.earlierIssues,
        ),
      ]
    : [];
}

export function exportWorkbook(
  {files}: Pick<Services, 'files'>,
  localization: Localization,
  report: EventReport,
): Promise<ExportFile> {
  const context = createReportContext(localization, report);
  const {t, summary, records, handovers, resolvedIssues} = context;
  return writeWorkbook(
    files,
    context.getDocumentName(t('report.fileName.report')),
    [
      createSummarySheet(context),
      createTableSheet(
        t('events.tab.Sections'),
        listSectionColumns(context),
        summary.sections,
      ),
      createTableSheet(
        t('report.bags'),
        listBagColumns(context, [summary.event.weightUnit]),
        listItemRows(context, records.bags),
      ),
      createTableSheet(
        t('hazards.listTitle'),
        listHazardColumns(context),
        listItemRows(context, records.hazards),
      ),
      createTableSheet(
        t('report.handovers'),
        listHandoverColumns(context),
        handovers,
      ),
      createTableSheet(t('events.tab.Issues'), listIssueColumns(context), [
        ...summary.openIssues,
        ...resolvedIssues,
      ]),
      ...createEarlierIssuesSheets(context),
    ],
  );
}
