import {useRoute} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {getNewRecordDraftKey} from '../../models/draft';
import type {NewPhoto, PhotoKind} from '../../models/photo';
import {importPhoto, UnreadableImageError} from '../../services/importPhoto';
import type {PickedPhoto} from '../../services/types';
import {useLocalization, useRepository, useServices} from '../contexts';
import {useStores} from '../stores';
import {hasFailed, type PhotoImport} from '../stores/photoImportStore';

export type PickPhotos = () => Promise<PickedPhoto[]>;

/**
 * Imports photos for `ownerId` on the calling screen. An import continues when
 * the caller unmounts. `savePhoto` writes the row where no form will.
 */
export function usePhotoImports(
  ownerId: string,
  savePhoto?: (photo: NewPhoto) => Promise<void>,
) {
  const services = useServices();
  const repository = useRepository();
  const {t} = useLocalization();
  const {feedback, navigation, photoImports} = useStores();
  const routeKey = useRoute().key;
  const isOwned = (entry: PhotoImport) =>
    entry.routeKey === routeKey && entry.ownerId === ownerId;

  /** Resolves with whether the photo is stored. */
  async function runImport(picked: PickedPhoto, kind: PhotoKind) {
    const id = picked.path;
    try {
      const photo = await importPhoto(services, repository, picked, kind);
      await savePhoto?.(photo);
      if (!photoImports.setImportState(id, {status: 'stored', photo})) {
        await repository.releasePhotoFiles([photo.fileUri]);
      }
      return true;
    } catch (error) {
      services.logError('import a photo', error);
      const cause =
        error instanceof UnreadableImageError ? 'unreadable' : 'storage';
      if (photoImports.setImportState(id, {status: 'failed', cause})) {
        feedback.showToast({message: t('photos.notSaved'), tone: 'warning'});
      }
      return false;
    }
  }

  /** One at a time, since each decodes a full-size image. Ends earlier failures. */
  async function importSelection(selection: PickedPhoto[], kind: PhotoKind) {
    feedback.hideToast('warning');
    photoImports.updateImports(all => [
      ...all.filter(entry => !(isOwned(entry) && hasFailed(entry))),
      ...selection.map(({name, path}, index) => ({
        id: path,
        routeKey,
        ownerId,
        name,
        position: index + 1,
        total: selection.length,
        state: {status: 'importing'} as const,
      })),
    ]);
    let storedCount = 0;
    for (const picked of selection) {
      if (await runImport(picked, kind)) {
        storedCount += 1;
      }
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
    const logFailure = (error: unknown) =>
      services.logError(`store the draft ${key}`, error);
    await repository
      .saveDraft({
        key,
        formName: 'photo',
        recordId,
        eventId: null,
        sectionId: null,
        valuesJson: '{}',
        navigationStateJson: navigation.serializeNavigationState(),
        fileUris: [],
      })
      .catch(logFailure);
    try {
      const selection = await pickPhotos();
      return selection.length > 0 ? await importSelection(selection, kind) : 0;
    } finally {
      await repository.deleteDraft(key).catch(logFailure);
    }
  }

  const imports = useStore(
    photoImports.store,
    useShallow(all => all.filter(isOwned)),
  );
  return {
    imports,
    addPhotos,
    takeStoredPhotos: () => photoImports.takeStoredPhotos(isOwned),
  };
}
