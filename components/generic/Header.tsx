import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';

const MAX_FONT_SCALE = 1.3;
const BAR_PADDING = 4;

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface HeaderProps {
  title: string;
  /** A second line, which limits the title to one. */
  subtitle?: string;
  titleIcon?: IconName;
  leftAction?: HeaderAction;
  rightActions?: HeaderAction[];
  /** Covers the title but not the actions, and grows the bar if it must. */
  titleOverlay?: ReactNode;
  /** Content below the title, on the same background. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  titleIcon,
  leftAction,
  rightActions = [],
  titleOverlay,
  children,
}: HeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rightActionsWidth = TOUCH_TARGET_SIZE * rightActions.length;
  // Equal sides keep the title centred.
  const sideStyle = {width: Math.max(TOUCH_TARGET_SIZE, rightActionsWidth)};
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View style={styles.content}>
        <View style={styles.layers}>
          <View style={styles.bar}>
            <View style={sideStyle}>
              {leftAction && <IconButton {...leftAction} color="onBar" />}
            </View>
            <View style={styles.title}>
              {titleIcon && <Icon name={titleIcon} size={22} color="onBar" />}
              <View style={styles.titleText}>
                <AppText
                  role="heading"
                  variant="header"
                  color="onBar"
                  align="center"
                  numberOfLines={subtitle ? 1 : 2}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText
                    variant="caption"
                    color="onBar"
                    align="center"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
            </View>
            <View style={[styles.rightActions, sideStyle]}>
              {rightActions.map(action => (
                <IconButton key={action.label} {...action} color="onBar" />
              ))}
            </View>
          </View>
          <View
            style={[
              styles.overlay,
              {paddingRight: rightActionsWidth + 2 * BAR_PADDING},
            ]}>
            {titleOverlay}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {backgroundColor: colors.bar},
  content: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  layers: {flexDirection: 'row', alignItems: 'flex-start'},
  bar: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: BAR_PADDING,
  },
  // Unlike absolute positioning, the margin lets the overlay add to the height.
  overlay: {
    alignSelf: 'stretch',
    width: '100%',
    marginLeft: '-100%',
    gap: BAR_PADDING,
    paddingVertical: BAR_PADDING,
    paddingLeft: TOUCH_TARGET_SIZE + BAR_PADDING,
    pointerEvents: 'box-none',
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 4,
  },
  titleText: {flexShrink: 1},
  rightActions: {flexDirection: 'row'},
}));
