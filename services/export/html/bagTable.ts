import type {Bag} from '../../../models/bag';
import {sumBags, type BagAmount} from '../../../models/bagAmount';
import type {ReportContext} from '../reportContext';
import type {Markup} from './markup';
import {createAmountColumns, renderTables, type TableColumn} from './table';

type BagTableRow = BagAmount & {bag: Bag};

/** One row per bag, with its notes beneath it. */
export function renderBagTables(
  context: ReportContext,
  bags: Bag[],
  {total, hasStatusColumn}: {total: BagAmount; hasStatusColumn: boolean},
): Markup[] {
  const {t} = context;
  const {weight, pieces} = createAmountColumns(context, total);
  const statusColumn: TableColumn<BagTableRow> = {
    header: t('common.status'),
    widthPercent: 18,
    getCell: ({bag}) => t(`itemStatus.${bag.status}`),
  };
  const columns: TableColumn<BagTableRow>[] = [
    {
      header: t('bags.label'),
      widthPercent: 12,
      total: t(hasStatusColumn ? 'report.collected' : 'report.total'),
      getCell: ({bag}) => bag.label,
    },
    {
      header: t('common.section'),
      getCell: ({bag}) => context.getSectionName(bag),
    },
    {
      header: t('bags.wasteType'),
      widthPercent: 16,
      getCell: ({bag}) => t(`wasteType.${bag.wasteType}`),
    },
    {
      header: t('bags.condition'),
      widthPercent: 11,
      getCell: ({bag}) => t(`bagCondition.${bag.condition}`),
    },
    weight,
    pieces,
    ...(hasStatusColumn ? [statusColumn] : []),
  ];
  const rows = bags.map(bag => ({bag, ...sumBags([bag], total.weight.unit)}));
  return renderTables(columns, rows, ({bag}) => bag.notes);
}
