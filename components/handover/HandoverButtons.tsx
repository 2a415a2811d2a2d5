import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {IconButton} from '../generic/IconButton';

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
        <IconButton
          {...markLeftProps}
          icon="map-marker-alert-outline"
          color="primary"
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
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: -8},
  confirm: {flex: 1},
});
