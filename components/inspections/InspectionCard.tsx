import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {InspectionDetail} from '../../models/inspection';
import type {Photo} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {Pill} from '../generic/Pill';
import {SPOT_TYPE_ICONS} from '../records/recordIcons';
import {SavedPhotos} from '../photos/SavedPhotos';

export interface InspectionCardProps {
  eventId: string;
  inspection: InspectionDetail;
  /** Every inspection of the section, latest first. */
  inspections: InspectionDetail[];
  sectionPhotos: Photo[];
  isEditable: boolean;
}

export function InspectionCard({
  eventId,
  inspection,
  inspections,
  sectionPhotos,
  isEditable,
}: InspectionCardProps) {
  const {t, formatDateTime} = useLocalization();
  const {showToast} = useStores().feedback;
  const navigation = useNavigation();
  const runAction = useAction();
  const {confirmAction} = useDialogs();
  const isClean = inspection.result === 'clean';
  const isDeletable = isEditable && inspection.id === inspections[0]?.id;
  const ownerIds = [inspection, ...inspection.spots].map(({id}) => id);
  const photos = sectionPhotos.filter(({ownerId}) =>
    ownerIds.includes(ownerId),
  );

  function describeDeletion(): string {
    const message = t('inspections.deleteMessage', {
      spots: t('inspections.spotCount', {count: inspection.spots.length}),
      photos: t('count.photos', {count: photos.length}),
    });
    const count = inspections
      .flatMap(({spots}) => spots)
      .filter(spot => spot.resolvedByInspectionId === inspection.id).length;
    return count > 0
      ? `${message} ${t('inspections.reopensSpots', {count})}`
      : message;
  }

  async function deleteInspection() {
    const isConfirmed = await confirmAction({
      title: t('inspections.deleteTitle'),
      message: describeDeletion(),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(repository =>
        repository.deleteInspection(inspection.id),
      ))
    ) {
      showToast({message: t('inspections.deleted')});
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle">
            {formatDateTime(inspection.inspectedAt)}
          </AppText>
          <Pill
            label={t(`inspectionResult.${inspection.result}`)}
            tone={isClean ? 'success' : 'warning'}
            icon={isClean ? 'check-all' : 'refresh'}
          />
        </View>
        {inspection.notes ? <AppText>{inspection.notes}</AppText> : null}
        <SavedPhotos photos={photos} />
      </View>
      {inspection.spots.map(spot => (
        <ListRow
          key={spot.id}
          title={t(`spotType.${spot.type}`)}
          subtitle={spot.description}
          badge={
            spot.resolved && (
              <Pill tone="success" label={t('issues.resolved')} />
            )
          }
          leading={
            <IconTile
              icon={SPOT_TYPE_ICONS[spot.type]}
              tone={spot.resolved ? 'neutral' : 'warning'}
            />
          }
          hasChevron
          position={{isFirst: false, isLast: false}}
          onPress={() =>
            navigation.navigate('Issue', {
              eventId,
              kind: 'spot',
              recordId: spot.id,
            })
          }
        />
      ))}
      {isDeletable && (
        <Button
          variant="destructiveText"
          icon="delete-outline"
          label={t('inspections.delete')}
          onPress={deleteInspection}
          style={styles.deleteButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  content: {gap: 10, padding: 14},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  deleteButton: {alignSelf: 'flex-end'},
});
