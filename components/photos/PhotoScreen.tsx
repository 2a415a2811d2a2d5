import {useState} from 'react';

import type {PhotoDetail, PhotoKind} from '../../models/photo';
import type {Timestamp} from '../../models/time';
import {sharePhoto} from '../../services/export/sharePhoto';
import type {Repository} from '../../services/repository/types';
import {useLocalization, useServices} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import type {HeaderAction} from '../generic/Header';
import {QueryScreen} from '../generic/QueryView';
import {useBackAction} from '../generic/Screen';
import type {StackProps} from '../routes';
import {PhotoViewer} from './PhotoViewer';
import {useDeletePhotoAction} from './useDeletePhotoAction';

interface SectionPhotos {
  openedPhoto: PhotoDetail;
  /** Every photo of the section of `openedPhoto`. */
  photos: PhotoDetail[];
}

async function readSectionPhotos(
  repository: Repository,
  photoId: string,
): Promise<SectionPhotos> {
  const openedPhoto = await repository.getPhoto(photoId);
  const photos = await repository.listPhotoDetails(openedPhoto.sectionId);
  return {openedPhoto, photos};
}

function StoredPhotoViewer({openedPhoto, photos}: SectionPhotos) {
  const localization = useLocalization();
  const {t} = localization;
  const {showToast} = useStores().feedback;
  const services = useServices();
  const backAction = useBackAction();
  const runAction = useAction();
  const {showMessage} = useDialogs();
  const [photoId, setPhotoId] = useState(openedPhoto.id);
  const photo = photos.find(({id}) => id === photoId) ?? openedPhoto;

  const deleteAction = useDeletePhotoAction(async () => {
    if (await runAction(repository => repository.deletePhoto(photo.id))) {
      showToast({message: t('photos.deleted')});
      backAction.onPress();
    }
  });

  const shareAction: HeaderAction = {
    icon: 'export-variant',
    label: t('photos.share'),
    onPress: () =>
      sharePhoto(services, localization, photo).catch(error => {
        services.logError('share a photo', error);
        showMessage(
          t('photos.shareFailedTitle'),
          t('photos.shareFailedMessage'),
        );
      }),
  };

  function retagPhoto(kind: PhotoKind) {
    runAction(repository => repository.retagPhoto(photo.id, kind));
  }

  async function correctTime(takenAt: Timestamp) {
    const isSaved = await runAction(repository =>
      repository.correctPhotoTime(photo.id, takenAt),
    );
    if (isSaved) {
      showToast({message: t('photos.time.saved')});
    }
    return isSaved;
  }

  return (
    <PhotoViewer
      title={photo.sectionName}
      photos={photos}
      photo={photo}
      backAction={backAction}
      actions={photo.isEditable ? [shareAction, deleteAction] : [shareAction]}
      onShowPhoto={setPhotoId}
      onRetag={photo.isEditable ? retagPhoto : undefined}
      onCorrectTime={photo.isEditable ? correctTime : undefined}
    />
  );
}

export function PhotoScreen({route}: StackProps<'Photo'>) {
  const {photoId} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(['photo', photoId], repository =>
    readSectionPhotos(repository, photoId),
  );
  return (
    <QueryScreen title={t('photos.title')} query={query}>
      {data => <StoredPhotoViewer {...data} />}
    </QueryScreen>
  );
}
