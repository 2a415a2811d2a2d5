import {StyleSheet, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {AppText} from '../generic/AppText';
import {Icon, type IconName} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {useFieldStyles} from './fieldStyles';

interface PickerBoxProps {
  label: string;
  /** Null shows a prompt to choose. */
  value: string | null;
  /** Null leaves the full width to the value. */
  icon?: IconName | null;
  /** Only for a record's own text, which may end in an ellipsis. */
  maxLineCount?: number;
  isInvalid?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerBox({
  label,
  value,
  icon = 'chevron-down',
  maxLineCount,
  isInvalid,
  onPress,
}: PickerBoxProps) {
  const fieldStyles = useFieldStyles();
  const {t} = useLocalization();
  const text = value ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={[fieldStyles.box, styles.box, isInvalid && fieldStyles.invalid]}>
      <View style={styles.text}>
        <AppText
          variant="caption"
          color={isInvalid ? 'error' : 'secondaryText'}>
          {label}
        </AppText>
        <AppText
          variant={value === null ? 'body' : 'fieldValue'}
          color={value === null ? 'secondaryText' : 'text'}
          numberOfLines={maxLineCount}>
          {text}
        </AppText>
      </View>
      {icon && <Icon name={icon} size={20} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {gap: 4, paddingLeft: 14, paddingRight: 10, paddingVertical: 8},
  text: {flex: 1, gap: 1},
});
