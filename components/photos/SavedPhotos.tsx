import {useNavigation} from '@react-navigation/native';

import type {Photo} from '../../models/photo';
import {PhotoGrid} from './PhotoGrid';

/** Stored photos that open in the viewer. Renders nothing when there are none. */
export function SavedPhotos({photos}: {photos: Photo[]}) {
  const navigation = useNavigation();
  if (photos.length === 0) {
    return null;
  }
  return (
    <PhotoGrid
      photos={photos}
      onOpenPhoto={photo => navigation.navigate('Photo', {photoId: photo.id})}
    />
  );
}
