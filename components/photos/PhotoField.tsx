import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {FieldPathByValue} from 'react-hook-form';
import {View} from 'react-native';

import type {NewPhoto, Photo, PhotoKind} from '../../models/photo';
import type {PickedPhoto} from '../../services/types';
import {useLocalization} from '../../state/contexts';
import type {FormValues} from '../../state/forms/useFormDraft';
import type {RecordForm} from '../../state/forms/useRecordForm';
import {FieldError} from '../forms/FieldError';
import {useField} from '../forms/useField';
import {GroupHeading} from '../generic/GroupHeading';
import {NewPhotoPreview} from './NewPhotoPreview';
import {PhotoCaptureSheet} from './PhotoCaptureSheet';
import {PhotoGrid} from './PhotoGrid';

interface PhotoFieldProps<Values extends FormValues, Output> {
  form: RecordForm<Values, Output>;
  name: FieldPathByValue<Values, NewPhoto[]>;
  label?: string;
  kind: PhotoKind;
  isKindFixed?: boolean;
  /** The record's stored photos, which the viewer edits, not the form. */
  savedPhotos?: Photo[];
}

export function PhotoField<Values extends FormValues, Output>({
  form,
  name,
  label,
  kind,
  isKindFixed,
  savedPhotos = [],
}: PhotoFieldProps<Values, Output>) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const field = useField<Values, Output, NewPhoto[]>({
    control: form.control,
    name,
  });
  const [isCapturing, setIsCapturing] = useState(false);
  const [importCount, setImportCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const previewedPhoto = field.value.find(photo => photo.id === previewedId);

  // An import outlasts renders, and `name` changes when a spot is removed.
  const mountedField = useRef<typeof field | null>(null);
  useEffect(() => {
    mountedField.current = field;
    return () => {
      mountedField.current = null;
    };
  });

  function attachPhoto(photo: NewPhoto) {
    mountedField.current?.setValue([...mountedField.current.value, photo]);
  }

  async function addPhoto(pickedPhoto: PickedPhoto, photoKind: PhotoKind) {
    setImportCount(count => count + 1);
    setHasFailed(!(await form.addPhoto(pickedPhoto, photoKind, attachPhoto)));
    setImportCount(count => count - 1);
  }

  function openPhoto({id}: NewPhoto) {
    if (savedPhotos.some(photo => photo.id === id)) {
      navigation.navigate('Photo', {photoId: id});
    } else {
      setPreviewedId(id);
    }
  }

  // After a save, the refetched `savedPhotos` repeat the form's photos.
  const unsavedPhotos = field.value.filter(
    ({id}) => !savedPhotos.some(photo => photo.id === id),
  );

  return (
    <View>
      {label ? <GroupHeading title={label} /> : null}
      <PhotoGrid
        photos={[...savedPhotos, ...unsavedPhotos]}
        isImporting={importCount > 0}
        onOpenPhoto={openPhoto}
        onAddPhoto={() => setIsCapturing(true)}
      />
      <FieldError message={hasFailed ? t('photos.notSavedHint') : null} />
      {isCapturing && (
        <PhotoCaptureSheet
          initialKind={kind}
          isKindFixed={isKindFixed}
          onBeforeLaunch={form.writeDraft}
          onCapture={(photos, photoKind) =>
            photos.forEach(photo => addPhoto(photo, photoKind))
          }
          onDismiss={() => setIsCapturing(false)}
        />
      )}
      {previewedPhoto && (
        <NewPhotoPreview
          photo={previewedPhoto}
          isKindFixed={isKindFixed}
          onRetag={newKind =>
            field.setValue(
              field.value.map(photo =>
                photo === previewedPhoto ? {...photo, kind: newKind} : photo,
              ),
            )
          }
          onRemove={() =>
            field.setValue(
              field.value.filter(photo => photo !== previewedPhoto),
            )
          }
          onDismiss={() => setPreviewedId(null)}
        />
      )}
    </View>
  );
}
