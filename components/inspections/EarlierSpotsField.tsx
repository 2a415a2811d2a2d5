import {useController} from 'react-hook-form';
import {View} from 'react-native';

import type {RemainingSpot} from '../../models/inspection';
import {useLocalization} from '../../state/contexts';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition, ListRow} from '../generic/ListRow';
import {Pill} from '../generic/Pill';
import type {InspectionForm} from './useInspectionForm';

interface EarlierSpotsFieldProps {
  form: InspectionForm;
  spots: RemainingSpot[];
}

export function EarlierSpotsField({form, spots}: EarlierSpotsFieldProps) {
  const {t} = useLocalization();
  const {field} = useController({
    control: form.control,
    name: 'resolvedSpotIds',
  });
  return (
    <View>
      <GroupHeading
        title={t('inspections.earlierSpots')}
        trailing={t('inspections.tickResolved')}
      />
      {spots.map((spot, index) => {
        const isResolved = field.value.includes(spot.id);
        return (
          <ListRow
            key={spot.id}
            title={t(`spotType.${spot.type}`)}
            subtitle={spot.description}
            badge={
              isResolved && <Pill tone="success" label={t('issues.resolved')} />
            }
            isChecked={isResolved}
            position={getRowPosition(index, spots.length)}
            onPress={() =>
              field.onChange(
                isResolved
                  ? field.value.filter(id => id !== spot.id)
                  : [...field.value, spot.id],
              )
            }
          />
        );
      })}
    </View>
  );
}
