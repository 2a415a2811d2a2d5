import {useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {getNewRecordDraftKey} from '../../models/draft';
import type {NewPhoto, PhotoKind} from '../../models/photo';
import {importPhoto, UnreadableImageError} from '../../services/importPhoto';
import type {PickedPhoto} from '../../services/types';
import {useLocalization, useRepository, useServices} from '../contexts';
import {useStores} from '../stores';
import type {PhotoImport} from '../stores/photoImportStore';
import {useDraftWriter} from './useDraftWriter';

export type PickPhotos = () => Promise<PickedPhoto[]>;

interface PhotoReceiver {
  /** Writes the row, where no form will. */
  savePhoto?(photo: NewPhoto): Promise<void>;
  /** Receives each stored photo once, as soon as the caller is mounted. */
  attachPhotos?(photos: NewPhoto[]): void;
}

/**
 * Imports photos for `ownerId` on the calling screen. An import continues when
 * the caller unmounts.
 */
export function usePhotoImports(ownerId: string, receiver: PhotoReceiver) {
  const services = useServices();
  const repository = useRepository();
  const {t} = useLocalization();
  const {feedback, photoImports} = useStores();
  const {store, listImports, replaceImports, updateImports} = photoImports;
  const writeDraft = useDraftWriter();
  const routeKey = useRoute().key;
  const isOwned = (entry: PhotoImport) => entry.ownerId === ownerId;

  /** Resolves with whether the photo is stored. */
  async function runImport(picked: PickedPhoto, kind: PhotoKind) {
    try {
      const photo = await importPhoto(services, repository, picked, kind);
      // A released file is deleted, unless a row or a draft refers to it.
      const releaseFile = () => repository.releasePhotoFiles([photo.fileUri]);
      await receiver.savePhoto?.(photo).finally(releaseFile);
      if (!updateImports([picked], {status: 'stored', photo})) {
        await releaseFile();
      }
      return true;
    } catch (error) {
      services.logError('import a photo', error);
      const failureCause =
        error instanceof UnreadableImageError ? 'unreadable' : 'storage';
      if (updateImports([picked], {status: 'failed', failureCause})) {
        feedback.showToast({message: t('photos.notSaved'), tone: 'warning'});
      }
      return false;
    }
  }

  /** One at a time, since each decodes a full-size image. Ends earlier failures. */
  async function importSelection(selection: PickedPhoto[], kind: PhotoKind) {
    feedback.hideToast('warning');
    replaceImports(
      listImports(routeKey, 'failed').filter(isOwned),
      selection.map((picked, index) => ({
        ...picked,
        routeKey,
        ownerId,
        position: index + 1,
        total: selection.length,
        status: 'importing',
      })),
    );
    let storedCount = 0;
    for (const picked of selection) {
      storedCount += (await runImport(picked, kind)) ? 1 : 0;
    }
    return storedCount;
  }

  /**
   * The system may end the process while the picker is open. A draft then leads
   * the next launch back to this screen, and tells it that a photo was lost.
   * Resolves with the number of stored photos.
   */
  async function addPhotos(pickPhotos: PickPhotos, kind: PhotoKind) {
    const recordId = services.generateId();
    const key = getNewRecordDraftKey('photo', recordId);
    await writeDraft(key, {
      formName: 'photo',
      recordId,
      eventId: null,
      sectionId: null,
      valuesJson: '{}',
      fileUris: [],
    });
    try {
      const selection = await pickPhotos();
      return selection.length > 0 ? await importSelection(selection, kind) : 0;
    } finally {
      await writeDraft(key, null);
    }
  }

  // A subscription, so that a save that waits for an import finds its photo.
  const attachStoredPhotos = useEffectEvent(() => {
    const stored = listImports(routeKey, 'stored').filter(isOwned);
    if (stored.length > 0) {
      updateImports(stored, {status: 'attached'});
      receiver.attachPhotos?.(stored.flatMap(({photo}) => photo ?? []));
    }
  });
  useEffect(() => {
    attachStoredPhotos();
    return store.subscribe(() => attachStoredPhotos());
  }, [store]);

  const imports = useStore(
    store,
    useShallow(() => listImports(routeKey).filter(isOwned)),
  );
  const isImporting = imports.some(({status}) => status === 'importing');
  return {imports, isImporting, addPhotos};
}
