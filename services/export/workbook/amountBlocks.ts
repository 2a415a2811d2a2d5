import {
  isPieceCountKnown,
  isWeightKnown,
  type BagAmount,
} from '../../../models/bagAmount';
import type {BagTotals, EventSummary} from '../../../models/summary';
import {convertWeight, type WeightUnit} from '../../../models/weight';
import type {Localization} from '../../../translation';
import type {CellValue, Column} from '../columns';
import {createBlock, type SheetBlock} from './sheets';

/**
 * Each of `units` has its own weight column. A sum is empty, not zero, when no
 * bag has that measurement.
 */
export function listAmountColumns(
  {t}: Localization,
  ...units: WeightUnit[]
): Column<BagAmount>[] {
  return [
    [t('report.bags'), amount => amount.bagCount],
    ...units.map((unit): Column<BagAmount> => [
      t('report.column.weight', {unit}),
      amount =>
        amount.weight.unit === unit && isWeightKnown(amount)
          ? amount.weight
          : null,
    ]),
    [
      t('bags.pieces'),
      amount => (isPieceCountKnown(amount) ? amount.pieceCount : null),
    ],
    [t('report.column.unweighed'), amount => amount.unweighedCount],
    [t('report.column.uncounted'), amount => amount.uncountedCount],
    [t('report.column.weightEstimates'), amount => amount.weightEstimateCount],
    [t('report.column.pieceEstimates'), amount => amount.pieceEstimateCount],
  ];
}

/** One row per named amount, under `title`. */
function createAmountBlock(
  localization: Localization,
  title: string,
  unit: WeightUnit,
  rows: (BagAmount & {name: string})[],
): SheetBlock {
  return createBlock<BagAmount & {name: string}>(
    [[title, row => row.name], ...listAmountColumns(localization, unit)],
    rows,
  );
}

/** Returns no row for a weight that is in kg already, or unknown. */
function listKilogramRows(
  {t}: Localization,
  collected: BagAmount,
): CellValue[][] {
  return collected.weight.unit !== 'kg' && isWeightKnown(collected)
    ? [
        [
          t('report.collectedInKilograms'),
          convertWeight(collected.weight, 'kg'),
        ],
      ]
    : [];
}

/** The blocks of a summary sheet: `facts`, then the totals and their breakdowns. */
export function listSummaryBlocks(
  localization: Localization,
  facts: SheetBlock,
  summary: {totals: BagTotals} & Pick<
    EventSummary,
    'wasteTypes' | 'hazardCategories'
  >,
): SheetBlock[] {
  const {t} = localization;
  const {totals, wasteTypes, hazardCategories} = summary;
  const {unit} = totals.collected.weight;
  return [
    {
      ...facts,
      rows: [
        ...facts.rows,
        ...listKilogramRows(localization, totals.collected),
      ].filter(([, value]) => value !== null),
    },
    createAmountBlock(localization, t('report.totals'), unit, [
      {name: t('report.collected'), ...totals.collected},
      {name: t('itemStatus.handed_over'), ...totals.handedOver},
      {name: t('itemStatus.waiting'), ...totals.waiting},
      {name: t('itemStatus.left_uncollected'), ...totals.left},
    ]),
    createAmountBlock(
      localization,
      t('report.byWasteType'),
      unit,
      wasteTypes.map(row => ({...row, name: t(`wasteType.${row.wasteType}`)})),
    ),
    createBlock<EventSummary['hazardCategories'][number]>(
      [
        [t('hazards.listTitle'), row => t(`hazardCategory.${row.category}`)],
        [t('hazards.count'), row => row.count],
        [t('itemStatus.left_uncollected'), row => row.leftCount],
      ],
      hazardCategories,
    ),
    {
      header: [t('common.notes')],
      rows: [[t('report.leftNotCounted')], [t('common.disclaimer')]],
    },
  ];
}
