import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import type {Bag} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {Chip} from '../generic/Chip';
import {Notice} from '../generic/Notice';
import type {BagForm} from './useBagForm';

interface ConfirmationChipProps {
  form: BagForm;
  name: 'isWeightEstimated' | 'isPieceCountEstimated';
  label: string;
}

function ConfirmationChip({form, name, label}: ConfirmationChipProps) {
  const {field} = useController({control: form.control, name});
  const isConfirmed = !field.value;
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={isConfirmed ? 'check' : undefined}
      isSelected={isConfirmed}
      onPress={() => field.onChange(!field.value)}
      style={styles.chip}
    />
  );
}

/**
 * Names the estimated measurements of `bag`, and offers to confirm each.
 * Renders nothing if there is none.
 */
export function EstimateNotice({bag, form}: {bag: Bag; form: BagForm}) {
  const {t, formatWeight} = useLocalization();
  const {weight, pieceCount} = bag;
  const values = joinDetails(
    bag.isWeightEstimated && weight && formatWeight(weight),
    bag.isPieceCountEstimated &&
      pieceCount !== null &&
      t('count.pieces', {count: pieceCount}),
  );
  if (!values) {
    return null;
  }
  return (
    <>
      <Notice
        tone="neutral"
        icon="approximately-equal"
        title={t('bags.estimate.title', {values})}
        message={t('bags.estimate.message')}
      />
      <View style={styles.chips}>
        {bag.isWeightEstimated && (
          <ConfirmationChip
            form={form}
            name="isWeightEstimated"
            label={t('bags.estimate.confirmWeight')}
          />
        )}
        {bag.isPieceCountEstimated && (
          <ConfirmationChip
            form={form}
            name="isPieceCountEstimated"
            label={t('bags.estimate.confirmPieces')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {flexGrow: 1},
});
