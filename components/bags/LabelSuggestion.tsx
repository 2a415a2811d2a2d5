import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {Chip} from '../generic/Chip';
import type {BagForm} from './useBagForm';

interface LabelSuggestionProps {
  form: BagForm;
  label: string;
  defaultLabel: string;
}

/** One tap replaces the form's label with `label`, a second with `defaultLabel`. */
export function LabelSuggestion({
  form: {control, methods},
  label,
  defaultLabel,
}: LabelSuggestionProps) {
  const {t} = useLocalization();
  const isUsed = useWatch({control, name: 'label'}) === label;
  return (
    <Chip
      role="checkbox"
      label={t('bags.continueLabel', {label})}
      icon={isUsed ? 'check' : 'tag-outline'}
      isSelected={isUsed}
      onPress={() =>
        methods.setValue('label', isUsed ? defaultLabel : label, {
          shouldValidate: true,
        })
      }
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({chip: {alignSelf: 'flex-start'}});
