import {useWatch, type Control} from 'react-hook-form';

import {hasMeasurements} from '../../models/bag';
import {
  createTotalsFormSchema,
  getBagShare,
  type BagBatchFormValues,
  type BagBatchInput,
} from '../../models/bagBatch';
import {incrementLabel} from '../../models/bagLabel';
import type {WeightUnit} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {Notice} from '../generic/Notice';

interface BagBatchPreviewProps {
  control: Control<BagBatchFormValues, unknown, BagBatchInput>;
  weightUnit: WeightUnit;
  firstLabel: string;
}

/** Shows the labels and shares that the typed numbers give. */
export function BagBatchPreview({
  control,
  weightUnit,
  firstLabel,
}: BagBatchPreviewProps) {
  const {t, formatWeight} = useLocalization();
  const {data: totals} = createTotalsFormSchema(weightUnit).safeParse(
    useWatch({control}),
  );
  if (!totals) {
    return (
      <Notice
        tone="neutral"
        icon="information-outline"
        title={t('bags.batch.hintTitle')}
        message={t('bags.batch.hint')}
      />
    );
  }
  const {weight, pieceCount} = getBagShare(
    totals,
    Math.floor(totals.bagCount / 2),
  );
  const share = joinDetails(
    weight && formatWeight(weight),
    pieceCount !== null && t('count.pieces', {count: pieceCount}),
  );
  const sentences = [
    share && t('bags.batch.shares', {share}),
    !hasMeasurements(totals) && t('bags.batch.staysOpen'),
  ];
  return (
    <Notice
      tone="primary"
      icon="sack"
      title={t('bags.batch.labels', {
        first: firstLabel,
        last: incrementLabel(firstLabel, totals.bagCount - 1),
      })}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
