import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {InspectionCard, type InspectionCardProps} from './InspectionCard';

const RECENT_INSPECTION_COUNT = 2;

/** A section's latest inspections. Renders nothing without any. */
export function InspectionHistory({
  sectionId,
  ...cardProps
}: Omit<InspectionCardProps, 'inspection'> & {sectionId: string}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {eventId, inspections} = cardProps;
  if (inspections.length === 0) {
    return null;
  }
  return (
    <View>
      <GroupHeading title={t('inspections.heading')} />
      <View style={styles.cards}>
        {inspections.slice(0, RECENT_INSPECTION_COUNT).map(inspection => (
          <InspectionCard
            key={inspection.id}
            inspection={inspection}
            {...cardProps}
          />
        ))}
      </View>
      {inspections.length > RECENT_INSPECTION_COUNT && (
        <Button
          variant="text"
          label={t('inspections.showAll', {count: inspections.length})}
          onPress={() =>
            navigation.navigate('Inspections', {eventId, sectionId})
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({cards: {gap: 12}});
