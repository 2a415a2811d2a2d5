import {StyleSheet, View} from 'react-native';

import type {PhotoDetail} from '../../models/photo';
import {sharePhoto} from '../../services/export/sharePhoto';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryQuery} from '../../state/queries';
import {useAction} from '../../state/useAction';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useDialogs} from '../../state/useDialogs';
import {formatPhotoCaption} from '../../translation/photoText';
import {AppText} from '../generic/AppText';
import type {HeaderAction} from '../generic/Header';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import type {StackProps} from '../routes';
import {PhotoImage} from './PhotoImage';
import {PhotoKindChoice} from './PhotoKindChoice';

function PhotoViewer({photo}: {photo: PhotoDetail}) {
  const localization = useLocalization();
  const {showToast} = useStores().feedback;
  const {t} = localization;
  const services = useServices();
  const closeScreen = useCloseScreen();
  const runAction = useAction();
  const {confirmAction, showMessage} = useDialogs();

  async function deletePhoto() {
    const isConfirmed = await confirmAction({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(repository => repository.deletePhoto(photo.id)))
    ) {
      showToast({message: t('photos.deleted')});
      closeScreen();
    }
  }

  const shareAction: HeaderAction = {
    icon: 'export-variant',
    label: t('photos.share'),
    onPress: () =>
      sharePhoto(services, localization, photo).catch(() =>
        showMessage(
          t('photos.shareFailedTitle'),
          t('photos.shareFailedMessage'),
        ),
      ),
  };
  const deleteAction: HeaderAction = {
    icon: 'delete-outline',
    label: t('photos.delete'),
    onPress: deletePhoto,
  };

  return (
    <Screen
      title={t('photos.title')}
      rightActions={
        photo.isEditable ? [shareAction, deleteAction] : [shareAction]
      }
      footer={
        <>
          <View>
            <AppText variant="rowTitle" numberOfLines={2}>
              {photo.sectionName}
            </AppText>
            <AppText variant="detail" color="secondaryText">
              {formatPhotoCaption(localization, photo)}
            </AppText>
          </View>
          {photo.isEditable && (
            <PhotoKindChoice
              kind={photo.kind}
              onChange={kind =>
                runAction(repository => repository.retagPhoto(photo.id, kind))
              }
            />
          )}
        </>
      }>
      <PhotoImage fileUri={photo.fileUri} fit="contain" style={styles.photo} />
    </Screen>
  );
}

export function PhotoScreen({route}: StackProps<'Photo'>) {
  const {photoId} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(['photo', photoId], repository =>
    repository.getPhoto(photoId),
  );
  return (
    <QueryScreen title={t('photos.title')} query={query}>
      {photo => <PhotoViewer photo={photo} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({photo: {flex: 1}});
