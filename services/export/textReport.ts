import type {EventReport} from '../../models/summary';
import type {Localization} from '../../translation';
import {isolateText} from '../../translation/bidirectionalText';
import {joinDetails} from '../../translation/recordText';
import {
  describeUnsecuredHazards,
  listRemainingStatements,
} from '../../translation/remainingWasteText';
import {
  describeNoCollectedBags,
  describeSectionBags,
  formatAmount,
  formatAmountWeight,
  formatCollectedCounts,
  formatKilogramEquivalent,
  hasEstimates,
  isSeparateCaveat,
  listAmountCaveats,
} from '../../translation/totalsText';
import {
  describeHandover,
  describeHazard,
  describeInspection,
  describeResolvedBags,
  describeSectionStatus,
  listReporterFields,
  listStartFields,
} from './entries';
import {
  getIncompleteSectionsField,
  listEarlierEntries,
  listRemainingEntries,
  type SectionEntries,
} from './remainingWaste';
import {createReportContext, type ReportContext} from './reportContext';
import {
  formatEntry,
  formatFields,
  INDENT,
  markContinuationLines,
} from './textFormat';
import {
  joinBlocks,
  shortenBlocks,
  type TextBlock,
  type TextLine,
} from './textLimit';

/** `Share.share` fails on Android as a message approaches 1 MB. */
const MAX_LENGTH = 99_999;

/** An oversized report loses the highest number first. */
const PRIORITY = {
  totals: 0,
  stillOnBeach: 1,
  hazards: 2,
  results: 3,
  details: 4,
};

function toLines(
  priority: number,
  texts: (string | null | false)[],
): TextLine[] {
  return texts
    .filter(text => typeof text === 'string')
    .map(text => ({text: markContinuationLines(text), priority}));
}

/** Every text after the first is a detail. */
function toResultLines(texts: string[]): TextLine[] {
  return [
    ...toLines(PRIORITY.results, texts.slice(0, 1)),
    ...toLines(PRIORITY.details, texts.slice(1)),
  ];
}

function createBlock(
  {languageTag}: Localization,
  heading: string,
  lines: TextLine[],
  emptyText = '',
): TextBlock {
  return {
    heading: heading.toLocaleUpperCase(languageTag),
    lines: lines.length > 0 ? lines : toLines(PRIORITY.totals, [emptyText]),
  };
}

function createEventBlock(context: ReportContext): TextBlock {
  const {t, formatLongDate} = context;
  const {event} = context.summary;
  const facts = formatFields(context, [
    {label: t('events.place'), value: event.place},
    {label: t('common.date'), value: formatLongDate(event.date)},
    {label: t('common.status'), value: t(`eventStatus.${event.status}`)},
    ...listReporterFields(context, context.reporter),
  ]);
  const notes = formatFields(context, [
    {label: t('common.notes'), value: event.notes},
  ]);
  return createBlock(context, t('report.title'), [
    ...toLines(PRIORITY.totals, [isolateText(event.name), ...facts]),
    ...toLines(PRIORITY.details, notes),
  ]);
}

function createTotalsBlock(context: ReportContext): TextBlock {
  const {t, formatInteger} = context;
  const {totals, openIssueCount} = context.summary;
  const {collected, left} = totals;
  const parts = [
    {label: t('itemStatus.handed_over'), amount: totals.handedOver},
    {label: t('itemStatus.waiting'), amount: totals.waiting},
    {label: t('itemStatus.left_uncollected'), amount: left},
  ].filter(part => part.amount.bagCount > 0);
  const texts = [
    ...formatFields(context, [
      {
        label: t('report.collected'),
        value: joinDetails(
          formatAmountWeight(context, collected),
          formatCollectedCounts(context, collected),
        ),
      },
      {
        label: t('report.collectedInKilograms'),
        value: formatKilogramEquivalent(context, collected),
      },
    ]),
    ...listAmountCaveats(context, collected)
      .filter(isSeparateCaveat)
      .map(({label}) => INDENT + label),
    ...formatFields(
      context,
      parts.map(({label, amount}) => ({
        label,
        value: formatAmount(context, amount),
      })),
    ),
    left.bagCount > 0 && t('report.leftNotCounted'),
    hasEstimates(collected, left) && t('report.estimateLegend'),
    ...formatFields(context, [
      {label: t('issues.openIssues'), value: formatInteger(openIssueCount)},
    ]),
  ];
  return createBlock(
    context,
    t('report.totals'),
    toLines(PRIORITY.totals, texts),
  );
}

function formatGroups(
  context: ReportContext,
  groups: SectionEntries[],
): string[] {
  return groups.flatMap(({name, fields, entries}) => [
    '',
    isolateText(name),
    ...formatFields(context, fields),
    ...entries.flatMap(entry => formatEntry(context, entry)),
  ]);
}

function createRemainingBlock(context: ReportContext): TextBlock {
  const sections = formatFields(context, [getIncompleteSectionsField(context)]);
  return createBlock(context, context.t('report.stillOnBeach'), [
    ...toLines(
      PRIORITY.totals,
      listRemainingStatements(context, context.remaining),
    ),
    ...toLines(PRIORITY.stillOnBeach, [
      ...formatGroups(context, listRemainingEntries(context)),
      ...sections.flatMap(text => ['', text]),
      ...formatGroups(context, listEarlierEntries(context)),
    ]),
  ]);
}

/** Returns no block when no left bag is resolved. */
function createResolvedBagsBlocks(context: ReportContext): TextBlock[] {
  const lines = describeResolvedBags(context).flatMap(entry =>
    toResultLines(formatEntry(context, entry)),
  );
  return lines.length > 0
    ? [createBlock(context, context.t('report.resolvedBags'), lines)]
    : [];
}

function createHazardsBlock(context: ReportContext): TextBlock {
  const {t, formatInteger, summary, records} = context;
  const categoryFields = summary.hazardCategories.map(({category, count}) => ({
    label: t(`hazardCategory.${category}`),
    value: formatInteger(count),
  }));
  const entries = records.hazards.flatMap(hazard =>
    formatEntry(context, describeHazard(context, hazard)),
  );
  return createBlock(
    context,
    t('hazards.listTitle'),
    [
      ...toLines(PRIORITY.totals, [
        ...formatFields(context, categoryFields),
        describeUnsecuredHazards(context, summary.openIssues),
      ]),
      ...toLines(PRIORITY.hazards, entries),
    ],
    t('report.noHazards'),
  );
}

function createHandoversBlock(context: ReportContext): TextBlock {
  const {t, handovers} = context;
  const lines = handovers.flatMap(handover =>
    toResultLines(formatEntry(context, describeHandover(context, handover))),
  );
  return createBlock(
    context,
    t('report.handovers'),
    lines,
    t('report.noHandovers'),
  );
}

function createSectionsBlock(context: ReportContext): TextBlock {
  const {t, summary} = context;
  const lines = summary.sections.flatMap(section => {
    const inspections = context
      .listInspections(section.id)
      .flatMap(row => formatEntry(context, describeInspection(context, row)));
    return toResultLines([
      ...formatEntry(context, {
        title: section.name,
        details: joinDetails(
          describeSectionStatus(context, section),
          describeSectionBags(context, section),
        ),
        fields: listStartFields(context, section),
      }),
      ...inspections.map(text => INDENT + text),
    ]);
  });
  return createBlock(
    context,
    t('report.sections'),
    lines,
    t('report.noSections'),
  );
}

function createWasteTypesBlock(context: ReportContext): TextBlock {
  const {t, summary} = context;
  const fields = summary.wasteTypes.map(amount => ({
    label: t(`wasteType.${amount.wasteType}`),
    value: formatAmount(context, amount),
  }));
  const lines = toLines(PRIORITY.totals, formatFields(context, fields));
  return createBlock(
    context,
    t('report.byWasteType'),
    lines,
    describeNoCollectedBags(context, summary.totals.left.bagCount),
  );
}

/** Returns at most `MAX_LENGTH` characters. */
export function createTextReport(
  localization: Localization,
  report: EventReport,
): string {
  const context = createReportContext(localization, report);
  const {t} = context;
  const blocks = [
    createEventBlock(context),
    createTotalsBlock(context),
    createRemainingBlock(context),
    createHazardsBlock(context),
    ...createResolvedBagsBlocks(context),
    createHandoversBlock(context),
    createWasteTypesBlock(context),
    createSectionsBlock(context),
    {heading: t('common.disclaimer'), lines: []},
  ];
  const fullText = joinBlocks(blocks);
  if (fullText.length <= MAX_LENGTH) {
    return fullText;
  }
  const notice = {heading: t('report.shortened'), lines: []};
  return joinBlocks(
    shortenBlocks([notice, ...blocks], MAX_LENGTH, t('report.shortenedHere')),
  );
}
