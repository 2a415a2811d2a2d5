import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {isEventEditable} from '../../models/event';
import {canMarkCleaned} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {PhotoGrid} from '../photos/PhotoGrid';
import {PhotoImportStatus} from '../photos/PhotoImportStatus';
import {useSectionPhotoCapture} from '../photos/useSectionPhotoCapture';
import {EmptyGroup} from './EmptyGroup';
import type {SectionDetail} from './useSectionDetail';

export function SectionPhotos({event, section, photos}: SectionDetail) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const capture = useSectionPhotoCapture(section.id);
  const isEditable = isEventEditable(event.status);

  function addPhoto() {
    capture.startCapture(canMarkCleaned(section.status) ? 'before' : 'after');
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
      {photos.length === 0 && !isEditable && (
        <EmptyGroup text={t('sections.noPhotos')} />
      )}
      <PhotoGrid
        photos={photos}
        isImporting={capture.isImporting}
        onOpenPhoto={({id}) => navigation.navigate('Photo', {photoId: id})}
        onAddPhoto={isEditable ? addPhoto : undefined}
      />
      <PhotoImportStatus imports={capture.imports} />
      {capture.captureSheet}
    </View>
  );
}
