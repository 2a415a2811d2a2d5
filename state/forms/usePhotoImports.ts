import {useEffect, useRef, useState} from 'react';

import type {NewPhoto, PhotoKind} from '../../models/photo';
import {importPhoto} from '../../services/importPhoto';
import type {PickedPhoto} from '../../services/types';
import {useLocalization, useRepository, useServices} from '../contexts';
import {useStores} from '../stores';

type AttachPhoto = (photo: NewPhoto) => void | Promise<void>;

/**
 * Imports photos for one form or screen. On unmount it releases the files, so
 * that those without a photo row or a draft are deleted.
 */
export function usePhotoImports() {
  const services = useServices();
  const {showToast} = useStores().feedback;
  const repository = useRepository();
  const {t} = useLocalization();
  const imports = useRef<Promise<boolean>[]>([]).current;
  const fileUris = useRef<string[]>([]).current;
  const pendingCount = useRef(0);
  const hasLatestFailed = useRef(false);
  const [isImporting, setIsImporting] = useState(false);

  useEffect(
    () => () => {
      if (imports.length > 0) {
        Promise.all(imports).then(() => repository.releasePhotoFiles(fileUris));
      }
    },
    [imports, fileUris, repository],
  );

  function showFailure() {
    showToast({message: t('photos.notSaved'), tone: 'warning'});
  }

  function changePendingCount(delta: 1 | -1) {
    pendingCount.current += delta;
    setIsImporting(pendingCount.current > 0);
  }

  async function runImport(
    pickedPhoto: PickedPhoto,
    kind: PhotoKind,
    attachPhoto: AttachPhoto,
  ): Promise<boolean> {
    changePendingCount(1);
    hasLatestFailed.current = false;
    try {
      const photo = await importPhoto(services, repository, pickedPhoto, kind);
      fileUris.push(photo.fileUri);
      await attachPhoto(photo);
      return true;
    } catch {
      hasLatestFailed.current = true;
      showFailure();
      return false;
    } finally {
      changePendingCount(-1);
    }
  }

  /** Resolves with whether the photo was stored and attached. */
  function addPhoto(
    pickedPhoto: PickedPhoto,
    kind: PhotoKind,
    attachPhoto: AttachPhoto,
  ): Promise<boolean> {
    const photoImport = runImport(pickedPhoto, kind, attachPhoto);
    imports.push(photoImport);
    return photoImport;
  }

  /** Replaces the toast of a save with the failure of its latest import, once. */
  function repeatFailure() {
    if (hasLatestFailed.current) {
      hasLatestFailed.current = false;
      showFailure();
    }
  }

  return {
    isImporting,
    /** Unlike `isImporting`, this is current before the next render. */
    checkIsImporting: () => pendingCount.current > 0,
    addPhoto,
    waitForImports: () => Promise.all(imports),
    repeatFailure,
  };
}
