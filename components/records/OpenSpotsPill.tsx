import {useLocalization} from '../../state/contexts';
import {Pill} from '../generic/Pill';

export function OpenSpotsPill({count}: {count: number}) {
  const {t} = useLocalization();
  return (
    <Pill tone="warning" icon="flag" label={t('count.spotsLeft', {count})} />
  );
}
