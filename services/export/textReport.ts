import {isStillOnBeach} from '../../models/issue';
import type {EventReport} from '../../models/summary';
import type {Localization} from '../../translation';
import {joinDetails} from '../../translation/recordText';
import {
  describeHandover,
  describeHazard,
  describeInspection,
  describeSectionStatus,
  listAccessFields,
  listStartFields,
  type Entry,
  type Field,
} from './entries';
import {describeRemainingWaste} from './remainingWaste';
import {createReportContext, type ReportContext} from './reportContext';
import {
  joinBlocks,
  shortenBlocks,
  type TextBlock,
  type TextLine,
} from './textLimit';
import {describeUnsecuredHazards} from './unsecuredHazards';
import {formatAmount} from '../../translation/totalsText';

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

const INDENT = '  ';

function formatFields(
  {t}: Localization,
  fields: Field[],
  indent = '',
): string[] {
  return fields
    .filter(field => field.value?.length)
    .map(
      ({label, value}) =>
        indent +
        t('report.labelled', {label, value: [value].flat().join(', ')}),
    );
}

/** The first line is the title; the fields follow. */
function formatEntry(context: Localization, entry: Entry): string[] {
  return [
    `• ${joinDetails(entry.title, entry.details)}`,
    ...formatFields(context, entry.fields, INDENT),
  ];
}

function toLines(priority: number, texts: string[]): TextLine[] {
  return texts.map(text => ({text, priority}));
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
  ]);
  const notes = formatFields(context, [
    {label: t('common.notes'), value: event.notes},
  ]);
  return createBlock(context, t('report.title'), [
    ...toLines(PRIORITY.totals, [event.name, ...facts]),
    ...toLines(PRIORITY.details, notes),
  ]);
}

/** The count, and its two parts unless every issue is still on the beach. */
function formatOpenIssues(context: ReportContext): string[] {
  const {t, formatInteger} = context;
  const {openIssues, openIssueCount} = context.summary;
  const unsecuredText = describeUnsecuredHazards(context, formatInteger);
  const onBeachCount = openIssues.filter(isStillOnBeach).length;
  const parts = [
    {label: t('report.stillOnBeach'), value: formatInteger(onBeachCount)},
    {label: t('report.unsecuredHazards'), value: unsecuredText},
  ];
  return [
    ...formatFields(context, [
      {label: t('issues.openIssues'), value: formatInteger(openIssueCount)},
    ]),
    ...formatFields(context, unsecuredText ? parts : [], INDENT),
  ];
}

function createTotalsBlock(context: ReportContext): TextBlock {
  const {t} = context;
  const {totals} = context.summary;
  const parts = [
    {label: t('itemStatus.handed_over'), amount: totals.handedOver},
    {label: t('itemStatus.waiting'), amount: totals.waiting},
    {label: t('itemStatus.left_uncollected'), amount: totals.left},
  ].filter(part => part.amount.bagCount > 0);
  const texts = formatFields(
    context,
    [{label: t('report.collected'), amount: totals.collected}, ...parts].map(
      ({label, amount}) => ({label, value: formatAmount(context, amount)}),
    ),
  );
  if (totals.left.bagCount > 0) {
    texts.push(t('report.leftNotCounted'));
  }
  if (totals.unweighedCount > 0) {
    texts.push(t('count.unweighedBags', {count: totals.unweighedCount}));
  }
  texts.push(...formatOpenIssues(context));
  return createBlock(
    context,
    t('report.totals'),
    toLines(PRIORITY.totals, texts),
  );
}

function createRemainingBlock(context: ReportContext): TextBlock {
  const remaining = describeRemainingWaste(context);
  const texts = [
    ...formatFields(context, [remaining.incompleteSections]),
    ...remaining.sections.flatMap(({section, entries}) => [
      `\n${section.name}`,
      ...formatFields(context, listAccessFields(context, section)),
      ...entries.flatMap(entry => formatEntry(context, entry)),
    ]),
  ];
  return createBlock(
    context,
    remaining.heading,
    toLines(PRIORITY.stillOnBeach, texts),
    context.t('report.nothingOnBeach'),
  );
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
      ...toLines(PRIORITY.totals, formatFields(context, categoryFields)),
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
          formatAmount(context, section),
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
    t('report.noBags'),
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
