import {useContext, useEffect, useMemo, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {
  countBagsNeeded,
  createBagSplitFormSchema,
  getWeightShare,
} from '../../models/bagBatch';
import {useLocalization} from '../../state/contexts';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {RevealFieldContext} from '../generic/ScrollBody';
import type {BagForm} from './useBagForm';
import {useSplitBag} from './useSplitBag';

export interface WeightFieldProps {
  form: BagForm;
  /** Focuses Weight natively, which also works during the screen transition. */
  autoFocus?: boolean;
  /** Called after a weight over the limit is saved as several bags. */
  onSplit(): void;
}

/** Returns the typed weight if it is over the limit, and shows its error at once. */
function useWeightToSplit({control, methods, event: {weightUnit}}: BagForm) {
  const schema = useMemo(
    () => createBagSplitFormSchema(weightUnit).shape.weight,
    [weightUnit],
  );
  const {data: weight} = schema.safeParse(useWatch({control, name: 'weight'}));
  const isOverLimit = weight !== undefined;

  useEffect(() => {
    if (!isOverLimit) {
      return undefined;
    }
    methods.trigger('weight');
    return () => methods.clearErrors('weight');
  }, [isOverLimit, methods]);

  return weight;
}

export function WeightField({form, autoFocus, onSplit}: WeightFieldProps) {
  const {t, formatWeight} = useLocalization();
  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const splitBag = useSplitBag(form, onSplit);
  const weight = useWeightToSplit(form);
  return (
    <View
      ref={containerRef}
      collapsable={false}
      onLayout={() => weight && revealField(containerRef)}>
      <TextField
        control={form.control}
        name="weight"
        label={t('bags.weight')}
        kind="decimal"
        autoFocus={autoFocus}
        unit={form.event.weightUnit}
        onNext={() => form.methods.setFocus('pieceCount')}
      />
      {weight && (
        <Button
          variant="secondary"
          icon="call-split"
          label={t('bags.split.action', {count: countBagsNeeded(weight)})}
          detail={t('bags.split.detail', {
            weight: formatWeight(
              getWeightShare(weight, countBagsNeeded(weight), 0),
            ),
          })}
          onPress={splitBag}
          style={styles.splitButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({splitButton: {marginTop: 8}});
