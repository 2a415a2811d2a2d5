import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../stylesheets/colors';
import {AppText} from './AppText';

interface GroupHeadingProps {
  title: string;
  color?: ColorName;
  /** A count as text, or a text button. */
  trailing?: ReactNode;
}

export function GroupHeading({
  title,
  color = 'primary',
  trailing,
}: GroupHeadingProps) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="detailStrong"
        color={color}
        style={styles.text}>
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText
          variant="detail"
          color="secondaryText"
          style={[styles.text, styles.count]}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {flexShrink: 1, paddingHorizontal: 2, paddingVertical: 8},
  // Stays close to the title when it wraps below it.
  count: {alignSelf: 'flex-end', paddingTop: 0},
});
