import {View} from 'react-native';

import {SPOT_TYPES} from '../../models/inspection';
import {useLocalization} from '../../state/contexts';
import {CARD_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {ChoiceField} from '../forms/ChoiceField';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {SPOT_TYPE_ICONS} from '../records/recordIcons';
import {PhotoField} from '../photos/PhotoField';
import type {InspectionForm} from './useInspectionForm';

const CARD_PADDING = 10;

interface SpotFieldsProps {
  form: InspectionForm;
  index: number;
  onRemove(): void;
}

export function SpotFields({form, index, onRemove}: SpotFieldsProps) {
  const styles = useStyles();
  const {t} = useLocalization();
  const number = index + 1;
  return (
    <View style={styles.spot}>
      <ChoiceField
        control={form.control}
        name={`spots.${index}.type`}
        label={t('inspections.spotTitle', {number})}
        layout="tile"
        inset={CARD_PADDING}
        choices={SPOT_TYPES.map(value => ({
          value,
          label: t(`spotType.${value}`),
          icon: SPOT_TYPE_ICONS[value],
        }))}
      />
      <TextField
        control={form.control}
        name={`spots.${index}.description`}
        label={t('common.description')}
        placeholder={t('inspections.spotPlaceholder')}
      />
      <PhotoField
        form={form}
        name={`spots.${index}.newPhotos`}
        ownerId={form.methods.getValues(`spots.${index}.id`)}
        kind="spot"
        isKindFixed
      />
      <Button
        variant="destructiveText"
        icon="delete-outline"
        label={t('inspections.removeSpot', {number})}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  spot: {
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.neutralContainer,
  },
  remove: {alignSelf: 'flex-end'},
}));
