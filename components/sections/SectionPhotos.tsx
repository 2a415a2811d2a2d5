import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {isEventEditable} from '../../models/event';
import {getNewPhotoKind} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {PhotoGrid} from '../photos/PhotoGrid';
import {PhotoImportStatus} from '../photos/PhotoImportStatus';
import {useSectionPhotoCapture} from '../photos/useSectionPhotoCapture';
import type {SectionDetail} from './useSectionDetail';

export function SectionPhotos({event, section, photos}: SectionDetail) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const capture = useSectionPhotoCapture(section.id);
  const isEditable = isEventEditable(event.status);
  const ownPhotos = photos.filter(photo => photo.ownerType === 'section');

  function addPhoto() {
    capture.startCapture(getNewPhotoKind(section.status));
  }

  return (
    <View>
      <GroupHeading
        title={t('photos.heading')}
        trailing={
          <Button
            variant="text"
            icon="compare"
            label={t('photos.compare')}
            onPress={() =>
              navigation.navigate('Compare', {
                eventId: event.id,
                sectionId: section.id,
              })
            }
          />
        }
      />
      {ownPhotos.length === 0 && !isEditable && (
        <AppText color="secondaryText" style={styles.empty}>
          {t('sections.noPhotos')}
        </AppText>
      )}
      <PhotoGrid
        photos={ownPhotos}
        isImporting={capture.isImporting}
        onOpenPhoto={({id}) => navigation.navigate('Photo', {photoId: id})}
        onAddPhoto={isEditable ? addPhoto : undefined}
      />
      <PhotoImportStatus imports={capture.imports} />
      {capture.captureSheet}
    </View>
  );
}

const styles = StyleSheet.create({empty: {paddingHorizontal: 2}});
