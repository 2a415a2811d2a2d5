import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {
  countBagsNeeded,
  createBagSplitFormSchema,
  getBagShare,
} from '../../models/bagBatch';
import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import type {BagForm} from './useBagForm';
import {useSplitBag} from './useSplitBag';

interface SplitOfferProps {
  form: BagForm;
  onSplit(): void;
}

/** Shows the weight error as soon as the weight is over the limit, and the way out. */
export function SplitOffer({form, onSplit}: SplitOfferProps) {
  const {t, formatWeight} = useLocalization();
  const {control, methods, event} = form;
  const splitBag = useSplitBag(form, onSplit);
  const {data: weight} = createBagSplitFormSchema(
    event.weightUnit,
  ).shape.weight.safeParse(useWatch({control, name: 'weight'}));
  const isOverLimit = weight !== undefined;

  useEffect(() => {
    if (!isOverLimit) {
      return undefined;
    }
    methods.trigger('weight');
    return () => methods.clearErrors('weight');
  }, [isOverLimit, methods]);

  if (!weight) {
    return null;
  }
  const bagCount = countBagsNeeded(weight);
  const share = getBagShare({bagCount, weight, pieceCount: null}, 0);
  return (
    <Button
      variant="secondary"
      icon="call-split"
      label={t('bags.split.action', {count: bagCount})}
      detail={t('bags.split.detail', {
        weight: formatWeight(share.weight ?? weight),
      })}
      onPress={splitBag}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {marginTop: 8}});
