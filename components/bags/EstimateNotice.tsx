import type {Bag} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {Notice} from '../generic/Notice';

/** Names the estimated measurements of `bag`. Renders nothing if there is none. */
export function EstimateNotice({bag}: {bag: Bag}) {
  const {t, formatWeight} = useLocalization();
  const {weight, pieceCount} = bag;
  const values = joinDetails(
    bag.isWeightEstimated && weight && formatWeight(weight),
    bag.isPieceCountEstimated &&
      pieceCount !== null &&
      t('count.pieces', {count: pieceCount}),
  );
  return values ? (
    <Notice
      tone="neutral"
      icon="approximately-equal"
      title={t('bags.estimate.title', {values})}
      message={t('bags.estimate.message')}
    />
  ) : null;
}
