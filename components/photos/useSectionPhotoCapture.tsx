import {useState} from 'react';

import type {PhotoKind} from '../../models/photo';
import type {PickedPhoto} from '../../services/types';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryWrite} from '../../state/queries';
import {usePhotoImports} from '../../state/forms/usePhotoImports';
import {PhotoCaptureSheet} from './PhotoCaptureSheet';

/** Adds photos straight to a section. The caller renders `captureSheet`. */
export function useSectionPhotoCapture(sectionId: string) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const runWrite = useRepositoryWrite();
  const {addPhoto, isImporting} = usePhotoImports();
  // Null while the sheet is closed.
  const [initialKind, setInitialKind] = useState<PhotoKind | null>(null);

  async function savePhoto(pickedPhoto: PickedPhoto, kind: PhotoKind) {
    const isSaved = await addPhoto(pickedPhoto, kind, photo =>
      runWrite(repository => repository.addSectionPhoto(sectionId, photo)),
    );
    if (isSaved) {
      showToast({message: t('photos.saved')});
    }
  }

  return {
    startCapture: (kind: PhotoKind) => setInitialKind(kind),
    isImporting,
    captureSheet: initialKind && (
      <PhotoCaptureSheet
        initialKind={initialKind}
        onCapture={(photos, kind) =>
          photos.forEach(photo => savePhoto(photo, kind))
        }
        onDismiss={() => setInitialKind(null)}
      />
    ),
  };
}
