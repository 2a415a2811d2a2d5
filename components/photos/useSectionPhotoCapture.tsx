import {useState} from 'react';

import type {PhotoKind} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryWrite} from '../../state/queries';
import {
  usePhotoImports,
  type PickPhotos,
} from '../../state/forms/usePhotoImports';
import {PhotoCaptureSheet} from './PhotoCaptureSheet';

/** Adds photos straight to a section. The caller renders `captureSheet`. */
export function useSectionPhotoCapture(sectionId: string) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const runWrite = useRepositoryWrite();
  const {addPhotos, ...progress} = usePhotoImports(sectionId, {
    savePhoto: photo =>
      runWrite(repository => repository.addSectionPhoto(sectionId, photo)),
  });
  // Null while the sheet is closed.
  const [initialKind, setInitialKind] = useState<PhotoKind | null>(null);

  async function capturePhotos(pickPhotos: PickPhotos, kind: PhotoKind) {
    const count = await addPhotos(pickPhotos, kind);
    if (count > 0) {
      showToast({message: t('photos.saved', {count})});
    }
  }

  return {
    startCapture: (kind: PhotoKind) => setInitialKind(kind),
    ...progress,
    captureSheet: initialKind && (
      <PhotoCaptureSheet
        initialKind={initialKind}
        onCapture={capturePhotos}
        onDismiss={() => setInitialKind(null)}
      />
    ),
  };
}
