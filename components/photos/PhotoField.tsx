import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {FieldPathByValue} from 'react-hook-form';
import {View} from 'react-native';

import type {NewPhoto, Photo, PhotoKind} from '../../models/photo';
import type {FormValues} from '../../state/forms/useFormValues';
import {usePhotoImports} from '../../state/forms/usePhotoImports';
import type {RecordForm} from '../../state/forms/useRecordForm';
import {useField} from '../forms/useField';
import {GroupHeading} from '../generic/GroupHeading';
import {NewPhotoPreview} from './NewPhotoPreview';
import {PhotoCaptureSheet} from './PhotoCaptureSheet';
import {PhotoGrid} from './PhotoGrid';
import {PhotoImportStatus} from './PhotoImportStatus';

interface PhotoFieldProps<Values extends FormValues, Output> {
  form: RecordForm<Values, Output>;
  name: FieldPathByValue<Values, NewPhoto[]>;
  /** Identifies the field when `name` can change, as a spot's index does. */
  ownerId?: string;
  label?: string;
  kind: PhotoKind;
  isKindFixed?: boolean;
  /** The record's stored photos, which the viewer edits, not the form. */
  savedPhotos?: Photo[];
}

export function PhotoField<Values extends FormValues, Output>({
  form,
  name,
  ownerId = name,
  label,
  kind,
  isKindFixed,
  savedPhotos = [],
}: PhotoFieldProps<Values, Output>) {
  const navigation = useNavigation();
  const {control, methods} = form;
  const field = useField<Values, Output, NewPhoto[]>({control, name});
  const photoImports = usePhotoImports(ownerId, {attachPhotos});
  const [isCapturing, setIsCapturing] = useState(false);
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const previewedPhoto = field.value.find(photo => photo.id === previewedId);
  const savedIds = new Set(savedPhotos.map(photo => photo.id));
  // After a save, the refetched `savedPhotos` repeat the form's photos.
  const unsavedPhotos = field.value.filter(photo => !savedIds.has(photo.id));

  function attachPhotos(photos: NewPhoto[]) {
    field.setValue([...(methods.getValues(name) as NewPhoto[]), ...photos]);
    form.syncDraft();
  }

  function openPhoto({id}: NewPhoto) {
    if (savedIds.has(id)) {
      navigation.navigate('Photo', {photoId: id});
    } else {
      setPreviewedId(id);
    }
  }

  return (
    <View>
      {label ? <GroupHeading title={label} /> : null}
      <PhotoGrid
        photos={[...savedPhotos, ...unsavedPhotos]}
        isImporting={photoImports.isImporting}
        onOpenPhoto={openPhoto}
        onAddPhoto={() => setIsCapturing(true)}
      />
      <PhotoImportStatus imports={photoImports.imports} />
      {isCapturing && (
        <PhotoCaptureSheet
          initialKind={kind}
          isKindFixed={isKindFixed}
          onCapture={async (pickPhotos, photoKind) => {
            await form.syncDraft();
            await photoImports.addPhotos(pickPhotos, photoKind);
          }}
          onDismiss={() => setIsCapturing(false)}
        />
      )}
      {previewedPhoto && (
        <NewPhotoPreview
          photo={previewedPhoto}
          isKindFixed={isKindFixed}
          photos={field.value}
          onShowPhoto={setPreviewedId}
          onChange={field.setValue}
          onDismiss={() => setPreviewedId(null)}
        />
      )}
    </View>
  );
}
