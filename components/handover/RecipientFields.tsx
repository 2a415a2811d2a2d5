import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {TextField} from '../forms/TextField';
import {useIsNarrow} from '../generic/useIsNarrow';
import type {HandoverForm} from './useHandoverForm';

/** The number of characters that each field shows when all share one row. */
const ONE_ROW_NAME_LENGTH = 15;
const ONE_ROW_ROLE_LENGTH = 6;

const MIN_FIELD_WIDTH = 84;

interface RecipientFieldsProps {
  form: HandoverForm;
  /** The time field, which ends the row. */
  children: ReactNode;
}

/** Wraps by style alone, so that the focused input stays mounted. */
export function RecipientFields({form, children}: RecipientFieldsProps) {
  const {t} = useLocalization();
  const isNarrow = useIsNarrow();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const {control, setFocus} = form.methods;
  const [name, role] = useWatch({
    control,
    name: ['recipientName', 'recipientRole'],
  });
  const hasNameRow =
    isNarrow ||
    name.length > ONE_ROW_NAME_LENGTH ||
    (role ?? '').length > ONE_ROW_ROLE_LENGTH;

  return (
    <View style={styles.row}>
      <View style={hasNameRow ? styles.fullWidth : [styles.wide, {flexBasis}]}>
        <TextField
          control={control}
          name="recipientName"
          label={t('handover.recipient')}
          autoCapitalize="words"
          autoCorrect={false}
          onNext={() => setFocus('recipientRole')}
        />
      </View>
      <View style={[hasNameRow ? styles.wide : styles.narrow, {flexBasis}]}>
        <TextField
          control={control}
          name="recipientRole"
          label={t('handover.role')}
        />
      </View>
      <View style={[styles.narrow, {flexBasis}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  fullWidth: {width: '100%'},
  wide: {flexGrow: 16},
  narrow: {flexGrow: 1},
});
