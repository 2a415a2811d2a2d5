import {StyleSheet} from 'react-native';

import type {NewPhoto, PhotoKind} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {Header} from '../generic/Header';
import {Overlay} from '../generic/Overlay';
import {ScreenBody} from '../generic/ScreenBody';
import {PhotoImage} from './PhotoImage';
import {PhotoKindChoice} from './PhotoKindChoice';

interface NewPhotoPreviewProps {
  photo: NewPhoto;
  isKindFixed?: boolean;
  onRetag(kind: PhotoKind): void;
  onRemove(): void;
  onDismiss(): void;
}

/** The full-screen view of a photo that its form has not saved yet. */
export function NewPhotoPreview({
  photo,
  isKindFixed,
  onRetag,
  onRemove,
  onDismiss,
}: NewPhotoPreviewProps) {
  const {t} = useLocalization();
  const title = t('photos.title');
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Header
        title={title}
        leftAction={{
          icon: 'arrow-left',
          label: t('common.back'),
          onPress: onDismiss,
        }}
        rightActions={[
          {
            icon: 'delete-outline',
            label: t('photos.delete'),
            onPress: onRemove,
          },
        ]}
      />
      <ScreenBody
        hasBottomInset
        footer={
          !isKindFixed && (
            <PhotoKindChoice kind={photo.kind} onChange={onRetag} />
          )
        }>
        <PhotoImage
          fileUri={photo.fileUri}
          fit="contain"
          style={styles.photo}
        />
      </ScreenBody>
    </Overlay>
  );
}

const styles = StyleSheet.create({photo: {flex: 1}});
