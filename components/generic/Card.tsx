import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {CARD_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, style}: CardProps) {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
}));
