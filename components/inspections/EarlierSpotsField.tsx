import {useController} from 'react-hook-form';
import {View} from 'react-native';

import type {RemainingSpot} from '../../models/inspection';
import {useLocalization} from '../../state/contexts';
import {GroupHeading} from '../generic/GroupHeading';
import {ListRow} from '../generic/ListRow';
import {Pill} from '../generic/Pill';
import {SheetRows} from '../generic/SheetRows';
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
        trailing={t('inspections.selectResolved')}
      />
      <SheetRows
        rows={spots}
        renderRow={(spot, position) => {
          const isResolved = field.value.includes(spot.id);
          return (
            <ListRow
              title={t(`spotType.${spot.type}`)}
              subtitle={spot.description}
              badge={
                isResolved && (
                  <Pill tone="success" label={t('issues.resolved')} />
                )
              }
              isChecked={isResolved}
              position={position}
              onPress={() =>
                field.onChange(
                  isResolved
                    ? field.value.filter(id => id !== spot.id)
                    : [...field.value, spot.id],
                )
              }
            />
          );
        }}
      />
    </View>
  );
}
