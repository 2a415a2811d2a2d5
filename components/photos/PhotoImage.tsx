import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {getPhotoPath} from '../../services/photoFiles';
import {useLocalization, useServices} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';

interface PhotoImageProps {
  fileUri: string;
  fit?: 'cover' | 'contain';
  /** A thumbnail has no room for the text of the missing-file placeholder. */
  isThumbnail?: boolean;
  /** Decodes every pixel, rather than only as many as the view shows. */
  isZoomable?: boolean;
  onLoad?(aspectRatio: number): void;
  onError?(): void;
  style: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the accessible name. */
export function PhotoImage({
  fileUri,
  fit = 'cover',
  isThumbnail,
  isZoomable,
  onLoad,
  onError,
  style,
}: PhotoImageProps) {
  const styles = useStyles();
  const {t} = useLocalization();
  const {files} = useServices();
  const [failedFileUri, setFailedFileUri] = useState<string | null>(null);

  if (failedFileUri === fileUri) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('photos.fileMissing')}
        style={[styles.placeholder, style]}>
        <Icon name="image-broken-variant" color="secondaryText" />
        {!isThumbnail && (
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            // The frame does not grow with the text.
            maxFontSizeMultiplier={1.3}
            style={styles.text}>
            {t('photos.fileMissing')}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{uri: files.getUri(getPhotoPath(files, fileUri))}}
        accessibilityLabel=""
        contentFit={fit}
        // The default disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        recyclingKey={fileUri}
        allowDownscaling={!isZoomable}
        onLoad={({source}) => onLoad?.(source.width / source.height)}
        onError={() => {
          setFailedFileUri(fileUri);
          onError?.();
        }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {overflow: 'hidden'},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    backgroundColor: colors.neutralContainer,
  },
  text: {marginHorizontal: SCREEN_MARGIN},
}));
