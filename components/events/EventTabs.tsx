import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useNavigationState} from '@react-navigation/native';
import {memo, useContext, type ReactElement} from 'react';
import {View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {BagsTab} from '../bags/BagsTab';
import {AppText} from '../generic/AppText';
import {
  HeaderCollapseContext,
  useHeaderCollapse,
} from '../generic/useHeaderCollapse';
import {useIsKeyboardVisible} from '../generic/useIsKeyboardVisible';
import {HandoverTab} from '../handover/HandoverTab';
import {HazardsTab} from '../hazards/HazardsTab';
import {IssuesTab} from '../issues/IssuesTab';
import type {EventTabRoutes} from '../routes';
import {SectionsTab} from '../sections/SectionsTab';
import {SummaryTab} from '../summary/SummaryTab';
import {EventTabBar} from './EventTabBar';
import {getTabTitle, useHasTabLabels, type TabName} from './tabLabels';
import {useIsHeaderCompact} from './useIsHeaderCompact';

const Tabs = createBottomTabNavigator<EventTabRoutes>();

/** A compact header shows the status action where a cleanup begins and ends. */
const STATUS_ACTION_TABS: TabName[] = ['Sections', 'Summary'];

/** Names the tab while the tab bar shows only icons. */
function TabTitle({name}: {name: TabName}) {
  const styles = useStyles();
  const {t} = useLocalization();
  const hasLabels = useHasTabLabels();
  if (useIsKeyboardVisible() || hasLabels) {
    return null;
  }
  return (
    <View style={styles.title}>
      <AppText
        role="heading"
        variant="detailStrong"
        color="primary"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {getTabTitle(t, name)}
      </AppText>
    </View>
  );
}

interface TabLayoutProps {
  route: {name: TabName; key: string};
  children: ReactElement;
}

/** A tab stays mounted while it is hidden, and must then leave the header alone. */
function TabLayout({route, children}: TabLayoutProps) {
  const requestCollapse = useContext(HeaderCollapseContext);
  const isShown = useNavigationState(
    state => state.routes[state.index]?.key === route.key,
  );
  const isCompact = useIsHeaderCompact();
  useHeaderCollapse(
    isShown && isCompact && !STATUS_ACTION_TABS.includes(route.name),
  );
  return (
    <HeaderCollapseContext value={isShown ? requestCollapse : null}>
      <TabTitle name={route.name} />
      {children}
    </HeaderCollapseContext>
  );
}

function renderTab(props: TabLayoutProps) {
  return <TabLayout {...props} />;
}

function renderTabBar(props: BottomTabBarProps) {
  return <EventTabBar {...props} />;
}

function TabNavigator() {
  const {hideConfirmationToast} = useStores().feedback;
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenLayout={renderTab}
      screenListeners={{tabPress: hideConfirmationToast}}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Sections" component={SectionsTab} />
      <Tabs.Screen name="Bags" component={BagsTab} />
      <Tabs.Screen name="Hazards" component={HazardsTab} />
      <Tabs.Screen name="Handover" component={HandoverTab} />
      <Tabs.Screen name="Issues" component={IssuesTab} />
      <Tabs.Screen name="Summary" component={SummaryTab} />
    </Tabs.Navigator>
  );
}

/** Memoized, so that a change of the header does not render the navigator. */
export const EventTabs = memo(TabNavigator);

const useStyles = createThemedStyles(colors => ({
  title: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
    backgroundColor: colors.primaryContainer,
  },
}));
