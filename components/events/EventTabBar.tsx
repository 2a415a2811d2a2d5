import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {Platform, View} from 'react-native';
import {Badge} from 'react-native-paper';

import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {MAX_CONTENT_WIDTH, TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {FONTS} from '../../stylesheets/typography';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {
  getTabTitle,
  TAB_ICONS,
  TAB_INDICATOR_WIDTH,
  useHasTabLabels,
  type TabName,
} from './tabLabels';
import {useIsKeyboardVisible} from '../generic/useIsKeyboardVisible';

const BADGE_SIZE = 20;
const MAX_BADGE_COUNT = 99;
/** iOS maps neither `tablist` nor `tab`; it announces the items of a `tabbar`. */
const TAB_LIST_ROLE =
  Platform.OS === 'ios'
    ? ({accessibilityRole: 'tabbar', collapsable: false} as const)
    : ({role: 'tablist'} as const);

interface TabProps {
  name: TabName;
  routeKey: string;
  navigation: BottomTabBarProps['navigation'];
  isSelected: boolean;
  hasLabel: boolean;
  badgeCount: number;
}

function Tab({
  name,
  routeKey,
  navigation,
  isSelected,
  hasLabel,
  badgeCount: count,
}: TabProps) {
  const styles = useStyles();
  const {t, formatInteger} = useLocalization();
  const hasBadge = count > 0;
  const title = getTabTitle(t, name);

  function openTab() {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        hasBadge ? `${title}, ${t('count.openIssues', {count})}` : title
      }
      onPress={openTab}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <Icon
          name={TAB_ICONS[name]}
          color={isSelected ? 'onBarIndicator' : 'onBarSecondary'}
        />
      </View>
      {hasLabel && (
        <AppText
          variant="small"
          color={isSelected ? 'onBar' : 'onBarSecondary'}
          numberOfLines={1}
          style={styles.label}>
          {t(`events.tab.${name}`)}
        </AppText>
      )}
      {hasBadge && (
        <Badge
          aria-hidden
          size={BADGE_SIZE}
          allowFontScaling={false}
          style={styles.badge}>
          {count > MAX_BADGE_COUNT
            ? `${formatInteger(MAX_BADGE_COUNT)}+`
            : formatInteger(count)}
        </Badge>
      )}
    </Touchable>
  );
}

/** The bar renders on every navigation and after every write. */
const MemoizedTab = memo(Tab);

export function EventTabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const hasLabels = useHasTabLabels();
  const {openIssueCount} = useEventOverview();
  if (useIsKeyboardVisible()) {
    // `AppFrame` lets the keyboard cover the bottom inset, so it must stay.
    return <View style={{paddingBottom: insets.bottom}} />;
  }
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View {...TAB_LIST_ROLE} style={styles.tabs}>
        {state.routes.map((route, index) => (
          <MemoizedTab
            key={route.key}
            name={route.name as TabName}
            routeKey={route.key}
            navigation={navigation}
            isSelected={index === state.index}
            hasLabel={hasLabels}
            badgeCount={route.name === 'Issues' ? openIssueCount : 0}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {backgroundColor: colors.bar},
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 2,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: 52,
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: TILE_RADIUS,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TAB_INDICATOR_WIDTH,
    height: 30,
    borderRadius: 15,
  },
  label: {paddingHorizontal: 3},
  selected: {backgroundColor: colors.barIndicator},
  badge: {
    position: 'absolute',
    top: 4,
    right: '50%',
    marginRight: -TAB_INDICATOR_WIDTH / 2,
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: BADGE_SIZE,
    color: colors.onBarWarning,
    backgroundColor: colors.barWarning,
  },
}));
