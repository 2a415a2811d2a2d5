import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import type {NewPhoto, PhotoKind} from '../../models/photo';
import type {Timestamp} from '../../models/time';
import {useLocalization} from '../../state/contexts';
import {TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createPaperTheme} from '../../stylesheets/theme';
import {formatPhotoCaption} from '../../translation/photoText';
import {AppText} from '../generic/AppText';
import {Header, type HeaderAction} from '../generic/Header';
import {IconButton} from '../generic/IconButton';
import {ScreenBody} from '../generic/ScreenBody';
import {PhotoKindChoice} from './PhotoKindChoice';
import {PhotoPager} from './PhotoPager';
import {PhotoTimeButton} from './PhotoTimeButton';
import {useAspectRatios} from './useAspectRatios';
import {usePhotoZoom} from './usePhotoZoom';

const DARK_THEME = createPaperTheme('dark');
/** Larger captions would take the photo's height. */
const MAX_FONT_SCALE = 1.3;

interface PhotoViewerProps {
  title: string;
  photos: NewPhoto[];
  /** The element of `photos` that is shown. */
  photo: NewPhoto;
  backAction: HeaderAction;
  actions: HeaderAction[];
  onShowPhoto(photoId: string): void;
  /** Omit when the kind is fixed. */
  onRetag?(kind: PhotoKind): void;
  /** Omit when the photo is read-only. Resolves with whether it is saved. */
  onCorrectTime?(takenAt: Timestamp): Promise<boolean>;
}

/** The full-screen view of stored and unsaved photos, dark in either theme. */
export function PhotoViewer({
  title,
  photos,
  photo,
  backAction,
  actions,
  onShowPhoto,
  onRetag,
  onCorrectTime,
}: PhotoViewerProps) {
  const localization = useLocalization();
  const {t} = localization;
  const [frame, setFrame] = useState({width: 0, height: 0});
  const {getRatio, setRatio} = useAspectRatios();
  const zoom = usePhotoZoom(photo.id, frame, getRatio(photo));
  const index = photos.findIndex(({id}) => id === photo.id);

  function showPhoto(newIndex: number) {
    onShowPhoto((photos[newIndex] ?? photo).id);
  }

  const footer = (
    <>
      {photos.length > 1 && (
        <View style={styles.row}>
          <IconButton
            icon="chevron-left"
            color="text"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <AppText
            variant="bodyStrong"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            aria-live="polite"
            style={styles.fill}>
            {t('photos.position', {position: index + 1, total: photos.length})}
          </AppText>
          <IconButton
            icon="chevron-right"
            color="text"
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon={
            zoom.isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'
          }
          color="text"
          label={t(zoom.isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={zoom.toggleZoom}
        />
        <AppText
          variant="detail"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}>
          {formatPhotoCaption(localization, photo)}
        </AppText>
        <View style={styles.timeButton}>
          {onCorrectTime && (
            <PhotoTimeButton photo={photo} onSave={onCorrectTime} />
          )}
        </View>
      </View>
      {onRetag && <PhotoKindChoice kind={photo.kind} onChange={onRetag} />}
    </>
  );

  return (
    <ThemeProvider theme={DARK_THEME}>
      <Header title={title} leftAction={backAction} rightActions={actions} />
      <ScreenBody hasBottomInset footer={footer}>
        <PhotoPager
          photos={photos}
          index={index}
          frame={frame}
          zoom={zoom}
          onChangeIndex={showPhoto}
          onLayout={setFrame}
          onLoad={setRatio}
        />
      </ScreenBody>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginVertical: -4},
  fill: {flex: 1},
  timeButton: {width: TOUCH_TARGET_SIZE},
});
