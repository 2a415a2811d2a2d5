import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Photo, PhotoKind} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {CARD_RADIUS, WHOLE_PHOTO_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import type {ComparisonSide} from './comparisonSides';
import {PhotoImage} from './PhotoImage';
import {useMissingFiles} from './useMissingFiles';

interface ComparedPhotoProps {
  side: ComparisonSide;
  photo: Photo;
  /** The aspect ratio of the frame, in which the photo is shown whole. */
  frameRatio: number;
  onLoad(aspectRatio: number): void;
}

export function ComparedPhoto({
  side,
  photo,
  frameRatio,
  onLoad,
}: ComparedPhotoProps) {
  const styles = useStyles();
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {markMissing, getAccessibleName} = useMissingFiles();
  const caption = joinDetails(side.title, side.describePhoto(photo));
  return (
    <Touchable
      aria-label={getAccessibleName(photo, `${caption}, ${t('photos.title')}`)}
      onPress={() => navigation.navigate('Photo', {photoId: photo.id})}
      style={[styles.frame, {aspectRatio: frameRatio}]}>
      <PhotoImage
        fileUri={photo.fileUri}
        fit="contain"
        onLoad={onLoad}
        onError={() => markMissing(photo)}
        style={styles.photo}
      />
    </Touchable>
  );
}

interface MissingPhotoProps {
  side: ComparisonSide;
  /** Omit when the event is read-only. */
  onCapture?(kind: PhotoKind): void;
}

export function MissingPhoto({
  side: {missingText, capture},
  onCapture,
}: MissingPhotoProps) {
  const styles = useStyles();
  return (
    <View style={styles.missing}>
      <Icon name="image-off-outline" size={32} color="secondaryText" />
      <AppText variant="bodyStrong" align="center" style={styles.missingText}>
        {missingText}
      </AppText>
      {onCapture && capture && (
        <Button
          variant="text"
          label={capture.label}
          onPress={() => onCapture(capture.kind)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {width: '100%', borderRadius: WHOLE_PHOTO_RADIUS},
  photo: {flex: 1, backgroundColor: colors.neutralContainer},
  missing: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 132,
    padding: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
  missingText: {maxWidth: '100%'},
}));
