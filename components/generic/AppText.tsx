import {Text, type TextProps} from 'react-native';

import type {ColorName} from '../../stylesheets/colors';
import {useColors} from '../../stylesheets/theme';
import {textStyles, type TextVariant} from '../../stylesheets/typography';
import {insertNoBreakSpaces} from '../../translation/lineBreaks';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}>
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}
