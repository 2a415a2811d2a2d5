import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {POLLUTION_LEVELS, type PollutionLevel} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useField, type FieldProps} from '../forms/useField';
import {Chip} from '../generic/Chip';
import {GroupHeading} from '../generic/GroupHeading';
import type {IconName} from '../generic/Icon';

const LEVEL_ICONS: Record<PollutionLevel, IconName> = {
  1: 'circle-outline',
  2: 'circle-slice-2',
  3: 'circle-slice-4',
  4: 'circle-slice-6',
  5: 'circle-slice-8',
};

/** The scale in one row where it fits. Tapping the selected level clears it. */
export function PollutionField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, PollutionLevel | null>,
) {
  const {t} = useLocalization();
  const field = useField<Values, Output, PollutionLevel | null>(props);
  return (
    <View>
      <GroupHeading title={props.label} />
      <View role="radiogroup" aria-label={props.label} style={styles.scale}>
        {POLLUTION_LEVELS.map(level => (
          <Chip
            key={level}
            role="radio"
            layout="tile"
            icon={LEVEL_ICONS[level]}
            label={t(`pollutionLevel.${level}`)}
            isSelected={level === field.value}
            onPress={() => field.setValue(level === field.value ? null : level)}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  chip: {flexGrow: 1, minWidth: 52, paddingHorizontal: 2},
});
