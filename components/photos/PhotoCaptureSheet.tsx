import {useCallback, useEffect, useState} from 'react';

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
import {useAnnouncement} from '../generic/useAnnouncement';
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
function useCameraPermission() {
  const {camera, logError} = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const treatAsDenied = useCallback(
    (error: unknown): CameraPermission => {
      logError('read the camera permission', error);
      return 'denied';
    },
    [logError],
  );

  useEffect(() => {
    camera.requestPermission().catch(treatAsDenied).then(setPermission);
  }, [camera, treatAsDenied]);

  async function refreshPermission(): Promise<CameraPermission> {
    const result = await camera.getPermission().catch(treatAsDenied);
    setPermission(result);
    return result;
  }

  useAppStateListener(status => {
    if (status === 'active') {
      refreshPermission();
    }
  });

  return {permission, refreshPermission};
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
  const {permission, refreshPermission} = useCameraPermission();
  const [kind, setKind] = useState(initialKind);
  const {runOnce} = useInFlight();

  useAnnouncement(permission === 'unavailable' ? t('photos.noCamera') : null);

  /** Only a launch reveals a missing camera, which gets a notice, not an error. */
  async function takePhoto() {
    try {
      return await camera.takePhoto();
    } catch (error) {
      if ((await refreshPermission()) === 'granted') {
        throw error;
      }
      return [];
    }
  }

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
          onPress={() => capturePhoto(takePhoto)}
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
