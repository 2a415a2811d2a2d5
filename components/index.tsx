import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useRef, useState, type ReactNode} from 'react';

import {useStores} from '../state/stores';
import {createNavigationTheme, useAppColorScheme} from '../stylesheets/theme';
import {BagScreen} from './bags/BagScreen';
import {NewBagBatchScreen} from './bags/NewBagBatchScreen';
import {NewBagScreen} from './bags/NewBagScreen';
import {WeighBagsScreen} from './bags/WeighBagsScreen';
import {EventClosedScreen} from './closing/EventClosedScreen';
import {EventFormScreen} from './events/EventFormScreen';
import {EventScreen} from './events/EventScreen';
import {EventsScreen} from './events/EventsScreen';
import {StackScreenLayout} from './generic/StackScreenLayout';
import {useReducedMotion} from './generic/useReducedMotion';
import {HandoverCorrectionScreen} from './handover/HandoverCorrectionScreen';
import {PastHandoverScreen} from './handover/PastHandoverScreen';
import {UndoneHandoverScreen} from './handover/UndoneHandoverScreen';
import {HazardScreen} from './hazards/HazardScreen';
import {NewHazardScreen} from './hazards/NewHazardScreen';
import {InspectionScreen} from './inspections/InspectionScreen';
import {InspectionsScreen} from './inspections/InspectionsScreen';
import {IssueScreen} from './issues/IssueScreen';
import {CompareScreen} from './photos/CompareScreen';
import {PhotoScreen} from './photos/PhotoScreen';
import {SectionFormScreen} from './sections/SectionFormScreen';
import {SectionScreen} from './sections/SectionScreen';
import {ReporterScreen} from './settings/ReporterScreen';
import {RestoreScreen} from './settings/RestoreScreen';
import {SettingsScreen} from './settings/SettingsScreen';
import {PlaceScreen} from './statistics/PlaceScreen';
import {StatisticsScreen} from './statistics/StatisticsScreen';
import type {StackRoutes} from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

/** From iOS 26, a drag anywhere on the screen would otherwise swipe back. */
const HORIZONTAL_GESTURE_OPTIONS = {fullScreenGestureEnabled: false};

function renderScreen({children}: {children: ReactNode}) {
  return <StackScreenLayout>{children}</StackScreenLayout>;
}

/** With `isRestoring`, it opens the screens that were open last. */
export function AppNavigator({isRestoring}: {isRestoring: boolean}) {
  const {feedback, navigation} = useStores();
  const [initialState] = useState(
    isRestoring ? navigation.store.getState() : undefined,
  );
  const scheme = useAppColorScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const animation = useReducedMotion() ? 'none' : 'default';
  const stackIndex = useRef(initialState?.index ?? 0);

  function handleStateChange(state: NavigationState | undefined) {
    navigation.cacheNavigationState(state);
    // A toast stays on the way back from a save, but not over a pushed screen.
    const index = state?.index ?? 0;
    if (index > stackIndex.current) {
      feedback.hideConfirmationToast();
    }
    stackIndex.current = index;
  }

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onStateChange={handleStateChange}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenLayout={renderScreen}
        screenOptions={{headerShown: false, animation}}>
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="EventClosed" component={EventClosedScreen} />
        <Stack.Screen name="Section" component={SectionScreen} />
        <Stack.Screen name="SectionForm" component={SectionFormScreen} />
        <Stack.Screen name="NewBag" component={NewBagScreen} />
        <Stack.Screen name="NewBagBatch" component={NewBagBatchScreen} />
        <Stack.Screen name="Bag" component={BagScreen} />
        <Stack.Screen name="WeighBags" component={WeighBagsScreen} />
        <Stack.Screen name="NewHazard" component={NewHazardScreen} />
        <Stack.Screen name="Hazard" component={HazardScreen} />
        <Stack.Screen name="PastHandover" component={PastHandoverScreen} />
        <Stack.Screen name="UndoneHandover" component={UndoneHandoverScreen} />
        <Stack.Screen
          name="HandoverCorrection"
          component={HandoverCorrectionScreen}
        />
        <Stack.Screen name="Inspection" component={InspectionScreen} />
        <Stack.Screen name="Inspections" component={InspectionsScreen} />
        <Stack.Screen name="Issue" component={IssueScreen} />
        <Stack.Screen
          name="Photo"
          component={PhotoScreen}
          options={HORIZONTAL_GESTURE_OPTIONS}
        />
        <Stack.Screen
          name="Compare"
          component={CompareScreen}
          options={HORIZONTAL_GESTURE_OPTIONS}
        />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Place" component={PlaceScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Reporter" component={ReporterScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
