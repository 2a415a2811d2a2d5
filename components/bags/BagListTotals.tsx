import type {BagList} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {formatBagTotals} from '../../translation/totalsText';
import {ListTotals} from '../items/ListTotals';

export function BagListTotals({list}: {list: BagList}) {
  const localization = useLocalization();
  const {t} = localization;
  const count = list.leftCount;
  if (list.bagCount === 0) {
    return (
      <ListTotals
        color="warning"
        totals={t('report.bagsLeft', {count})}
        note={t('report.leftNotCounted')}
      />
    );
  }
  return (
    <ListTotals
      totals={formatBagTotals(localization, list)}
      note={count > 0 ? t('bags.list.excludesLeft', {count}) : null}
    />
  );
}
