import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {ColorName} from '../../stylesheets/colors';
import {AppText} from './AppText';

const MIN_TITLE_WIDTH = 110;

interface GroupHeadingProps {
  title: string;
  color?: ColorName;
  /** Wraps a long title beside `trailing`, which otherwise moves below it. */
  canWrapTitle?: boolean;
  /** A count as text, or a text button. */
  trailing?: ReactNode;
}

export function GroupHeading({
  title,
  color = 'primary',
  canWrapTitle,
  trailing,
}: GroupHeadingProps) {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="detailStrong"
        color={color}
        style={[
          styles.text,
          canWrapTitle && [styles.wrappingTitle, {flexBasis}],
        ]}>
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
  wrappingTitle: {flexGrow: 1},
  // Stays close to the title when it wraps below it.
  count: {alignSelf: 'flex-end', paddingTop: 0},
});
