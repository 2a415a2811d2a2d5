import {useEffect, useRef} from 'react';

import type {NewPhoto, PhotoKind} from '../models/photo';
import {importPhoto} from '../services/importPhoto';
import {useLocalization, useRepository, useServices} from './contexts';
import {showToast} from './feedbackStore';

type AttachPhoto = (photo: NewPhoto) => void | Promise<void>;

/**
 * Imports photos for one form or screen. On unmount it releases the files, so
 * that those without a photo row or a draft are deleted.
 */
export function usePhotoImports() {
  const services = useServices();
  const repository = useRepository();
  const {t} = useLocalization();
  const imports = useRef<Promise<boolean>[]>([]).current;
  const fileUris = useRef<string[]>([]).current;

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

  async function runImport(
    sourcePath: string,
    kind: PhotoKind,
    attachPhoto: AttachPhoto,
  ): Promise<boolean> {
    try {
      const photo = await importPhoto(services, repository, sourcePath, kind);
      fileUris.push(photo.fileUri);
      await attachPhoto(photo);
      return true;
    } catch {
      showFailure();
      return false;
    }
  }

  /** Resolves with whether the photo was stored and attached. */
  function addPhoto(
    sourcePath: string,
    kind: PhotoKind,
    attachPhoto: AttachPhoto,
  ): Promise<boolean> {
    const photoImport = runImport(sourcePath, kind, attachPhoto);
    imports.push(photoImport);
    return photoImport;
  }

  /** Resolves with false if the latest import failed. */
  async function waitForImports(): Promise<boolean> {
    const results = await Promise.all(imports);
    return results.at(-1) ?? true;
  }

  return {addPhoto, waitForImports, showFailure};
}
