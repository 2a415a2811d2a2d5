import {useLocalization} from '../../state/contexts';
import {useDialogs} from '../../state/useDialogs';
import type {HeaderAction} from '../generic/Header';

/** The viewer's Delete action, which calls `deletePhoto` after confirmation. */
export function useDeletePhotoAction(deletePhoto: () => void): HeaderAction {
  const {t} = useLocalization();
  const {confirmAction} = useDialogs();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePhoto();
    }
  }

  return {
    icon: 'delete-outline',
    label: t('photos.delete'),
    onPress: confirmDeletion,
  };
}
