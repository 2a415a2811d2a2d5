import {useNavigation} from '@react-navigation/native';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {Photo} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {CARD_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {formatPhotoCaption} from '../../translation/photoText';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {PhotoCaption} from './PhotoCaption';
import {PhotoImage} from './PhotoImage';

export type CompareSide = 'before' | 'after';

interface ComparedPhotoProps {
  side: CompareSide;
  photo: Photo | undefined;
  /** Omit when the event is read-only. */
  onCapture?(): void;
  style: StyleProp<ViewStyle>;
}

/** One side of the comparison, or the notice that its photo is missing. */
export function ComparedPhoto({
  side,
  photo,
  onCapture,
  style,
}: ComparedPhotoProps) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();

  if (!photo) {
    return (
      <View style={[styles.missing, style]}>
        <Icon name="image-off-outline" size={32} color="secondaryText" />
        <AppText variant="bodyStrong" align="center" style={styles.missingText}>
          {t(`photos.missing.${side}`)}
        </AppText>
        {onCapture && (
          <Button
            variant="text"
            label={t(`photos.capture.${side}`)}
            onPress={onCapture}
          />
        )}
      </View>
    );
  }
  const caption = formatPhotoCaption(localization, photo);
  return (
    <Touchable
      aria-label={`${caption}, ${t('photos.title')}`}
      onPress={() => navigation.navigate('Photo', {photoId: photo.id})}
      style={[styles.frame, style]}>
      <PhotoImage fileUri={photo.fileUri} style={styles.photo} />
      <PhotoCaption text={caption} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {borderRadius: CARD_RADIUS},
  photo: {flex: 1},
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
  missingText: {maxWidth: '100%'},
}));
