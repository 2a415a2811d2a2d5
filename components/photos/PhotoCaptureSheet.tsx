import {useEffect, useState} from 'react';

import type {PhotoKind} from '../../models/photo';
import type {CameraPermission} from '../../services/types';
import {useLocalization, useServices} from '../../state/contexts';
import type {PickPhotos} from '../../state/forms/usePhotoImports';
import {useStores} from '../../state/stores';
import {useAppStateListener} from '../../state/useAppStateListener';
import {useInFlight} from '../../state/useInFlight';
import {Button} from '../generic/Button';
import {Notice} from '../generic/Notice';
import {Sheet} from '../generic/Sheet';
import {PhotoKindChoice} from './PhotoKindChoice';

interface PhotoCaptureSheetProps {
  initialKind: PhotoKind;
  /** Set where the owner fixes the kind, as a dangerous item does. */
  isKindFixed?: boolean;
  /** Must call `pickPhotos`, which opens the camera or the gallery. */
  onCapture(pickPhotos: PickPhotos, kind: PhotoKind): Promise<void>;
  onDismiss(): void;
}

/** Asks on mount, and checks again on return from the system settings. */
function useCameraPermission(): CameraPermission | null {
  const {camera} = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    camera
      .requestPermission()
      .then(setPermission, () => setPermission('denied'));
  }, [camera]);

  useAppStateListener(status => {
    if (status === 'active') {
      camera
        .checkPermission()
        .then(setPermission, () => setPermission('denied'));
    }
  });

  return permission;
}

export function PhotoCaptureSheet({
  initialKind,
  isKindFixed,
  onCapture,
  onDismiss,
}: PhotoCaptureSheetProps) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const {camera, logError} = useServices();
  const permission = useCameraPermission();
  const [kind, setKind] = useState(initialKind);
  const {runOnce} = useInFlight();

  async function runPicker(launchPicker: PickPhotos) {
    try {
      const pickedPhotos = await launchPicker();
      if (pickedPhotos.length > 0) {
        onDismiss();
      }
      return pickedPhotos;
    } catch (error) {
      logError('pick a photo', error);
      onDismiss();
      showToast({message: t('photos.notSaved'), tone: 'warning'});
      return [];
    }
  }

  function capturePhoto(launchPicker: PickPhotos) {
    runOnce(() => onCapture(() => runPicker(launchPicker), kind));
  }

  return (
    <Sheet title={t('photos.add')} onDismiss={onDismiss}>
      {!isKindFixed && <PhotoKindChoice kind={kind} onChange={setKind} />}
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={t('photos.permissionTitle')}
          message={t('photos.permissionMessage')}
          action={{
            label: t('photos.openSettings'),
            onPress: () => camera.openSettings(),
          }}
        />
      )}
      {permission === 'unavailable' && (
        <Notice
          tone="neutral"
          icon="camera-off-outline"
          title={t('photos.noCamera')}
        />
      )}
      {permission === 'granted' && (
        <Button
          icon="camera-outline"
          label={t('photos.take')}
          onPress={() => capturePhoto(() => camera.takePhoto())}
        />
      )}
      <Button
        variant={permission === 'granted' ? 'secondary' : 'primary'}
        icon="image-multiple-outline"
        label={t('photos.chooseFromGallery')}
        onPress={() => capturePhoto(() => camera.chooseFromGallery())}
      />
    </Sheet>
  );
}
