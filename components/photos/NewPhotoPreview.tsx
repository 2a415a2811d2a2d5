import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {Overlay} from '../generic/Overlay';
import {PhotoViewer} from './PhotoViewer';
import {useDeletePhotoAction} from './useDeletePhotoAction';

interface NewPhotoPreviewProps {
  photos: NewPhoto[];
  /** The element of `photos` that is shown. */
  photo: NewPhoto;
  isKindFixed?: boolean;
  onShowPhoto(photoId: string): void;
  onChange(photos: NewPhoto[]): void;
  onDismiss(): void;
}

/** The viewer for the photos that a form has not saved yet. */
export function NewPhotoPreview({
  photos,
  photo,
  isKindFixed,
  onShowPhoto,
  onChange,
  onDismiss,
}: NewPhotoPreviewProps) {
  const {t} = useLocalization();
  const title = t('photos.title');
  const deleteAction = useDeletePhotoAction(() =>
    onChange(photos.filter(({id}) => id !== photo.id)),
  );

  function updatePhoto(changes: Partial<NewPhoto>) {
    onChange(
      photos.map(other => (other === photo ? {...photo, ...changes} : other)),
    );
  }

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <PhotoViewer
        title={title}
        photos={photos}
        photo={photo}
        backAction={{
          icon: 'arrow-left',
          label: t('common.back'),
          onPress: onDismiss,
        }}
        actions={[deleteAction]}
        onShowPhoto={onShowPhoto}
        onRetag={isKindFixed ? undefined : kind => updatePhoto({kind})}
        onCorrectTime={async takenAt => {
          updatePhoto({takenAt, timeSource: 'taken'});
          return true;
        }}
      />
    </Overlay>
  );
}
