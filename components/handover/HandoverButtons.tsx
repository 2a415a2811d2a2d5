import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {BUTTON_HEIGHT} from '../../stylesheets/metrics';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {Chip} from '../generic/Chip';

/** Below this height, at font scale 1, two labels would crowd out the list. */
const MIN_TWO_LABEL_HEIGHT = 480;

interface HandoverButtonsProps {
  selectionText: string;
  onMarkLeft(): void;
  onConfirm(): void;
}

export function HandoverButtons({
  selectionText,
  onMarkLeft,
  onConfirm,
}: HandoverButtonsProps) {
  const {t} = useLocalization();
  const {height, fontScale} = useWindowDimensions();
  const markLeftProps = {label: t('handover.markLeft'), onPress: onMarkLeft};
  const confirmProps = {
    label: t('handover.confirm'),
    detail: selectionText,
    onPress: onConfirm,
  };

  if (fontScale > 1 && height / fontScale < MIN_TWO_LABEL_HEIGHT) {
    return (
      <View style={styles.row}>
        <Chip
          label=""
          accessibilityLabel={markLeftProps.label}
          icon="map-marker-alert-outline"
          layout="tile"
          onPress={onMarkLeft}
          style={styles.markLeft}
        />
        <Button {...confirmProps} style={styles.confirm} />
      </View>
    );
  }
  return (
    <ButtonRow>
      <Button {...markLeftProps} variant="secondary" />
      <Button {...confirmProps} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  markLeft: {minHeight: BUTTON_HEIGHT},
  confirm: {flex: 1},
});
