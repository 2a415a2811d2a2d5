import type {ComponentProps} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {textStyles, type TextVariant} from '../../stylesheets/typography';
import {Icon} from './Icon';

interface LeadingIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** An icon that is centred on the first line of the text beside it. */
export function LeadingIcon({textVariant, ...iconProps}: LeadingIconProps) {
  const {fontScale} = useWindowDimensions();
  const height = (textStyles[textVariant].lineHeight ?? 0) * fontScale;
  return (
    <View style={[styles.line, {height}]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({line: {justifyContent: 'center'}});
