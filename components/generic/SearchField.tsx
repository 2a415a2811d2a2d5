import {TextInput, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles, useColors} from '../../stylesheets/theme';
import {FONTS} from '../../stylesheets/typography';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField({
  label,
  value,
  autoFocus,
  onChange,
}: SearchFieldProps) {
  const styles = useStyles();
  const {t} = useLocalization();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
