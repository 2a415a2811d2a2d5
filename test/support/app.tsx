import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, StyleSheet} from 'react-native';

import {App} from '../../App';
import {DOUBLE_TAP_GUARD_MS} from '../../components/generic/DoubleTapGuard';
import type {FakeServices} from './fakeServices';
import {createTestRepository} from './testRepository';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

/** Typed values are stored as a draft within this time. */
export const DRAFT_DEADLINE_MS = 500;
const PRESSABLE_ROLES = /^(button|tab|radio|checkbox)$/;

/** Each round lets one level of nested queries load and render. */
const FLUSH_ROUND_COUNT = 6;

// Each export is a getter that calls `require`, which is slow in Jest.
const reactNative = require('react-native');
for (const name of [
  'Animated',
  'PixelRatio',
  'Platform',
  'Pressable',
  'ScrollView',
  'StyleSheet',
  'Text',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'View',
  'useWindowDimensions',
]) {
  Object.defineProperty(reactNative, name, {value: reactNative[name]});
}

beforeAll(async () => {
  // sql.js loads its WebAssembly with real I/O, which `flushUpdates` cannot await.
  await createTestRepository();
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
});

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Completes pending reads, writes and renders, in 60 ms of fake time. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTime(10);
  }
}

/** The services object of the running process, which identifies its runtime. */
let processServices: FakeServices;

async function mountApp() {
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={processServices} />);
  await flushUpdates();
}

/** Launches the app. With the same `services` again, it is a relaunch. */
export async function launchApp(
  services: FakeServices,
  {isFirstLaunch = false} = {},
) {
  services.disclaimerFlag.value ||= !isFirstLaunch;
  // The test's own repository reads what the app writes.
  services.database.isConnectionShared = true;
  processServices = {...services};
  await mountApp();
}

/**
 * Android destroys and recreates the activity: `App` unmounts and mounts again
 * in the same process. `whileDestroyed` runs in between.
 */
export async function recreateActivity(whileDestroyed = () => {}) {
  screen.unmount();
  await flushUpdates();
  whileDestroyed();
  await flushUpdates();
  await mountApp();
}

/** Ends the process: no timer fires and nothing more reaches the database. */
export async function killApp(services: FakeServices) {
  services.database.failStatement(/./, {isPersistent: true});
  jest.clearAllTimers();
  screen.unmount();
  await flushUpdates();
  services.database.clearFaults();
}

export async function changeAppState(status: 'active' | 'background') {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([eventName, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (eventName === 'change' && !isRemoved) {
        listener(status);
      }
    });
  });
  await flushUpdates();
}

/** Finds a button, tab, radio button or checkbox by its name or by text in it. */
export function getControl(name: Name) {
  return screen.getByRole(PRESSABLE_ROLES, {name});
}

function isGuarded(element: Element | null): boolean {
  return (
    element !== null &&
    (StyleSheet.flatten(element.props.style)?.pointerEvents === 'box-only' ||
      isGuarded(element.parent))
  );
}

/** Waits, as a user does, until the double-tap guard around `element` ends. */
export async function waitUntilTouchable(element: Element) {
  if (isGuarded(element)) {
    await advanceTime(DOUBLE_TAP_GUARD_MS);
  }
}

export async function pressElement(element: Element) {
  await waitUntilTouchable(element);
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressControl(name: Name) {
  await pressElement(getControl(name));
}

/** Presses `firstName`, and 300 ms later whatever `secondName` then matches. */
export async function doubleTapControl(
  firstName: Name,
  secondName = firstName,
) {
  await pressControl(firstName);
  await advanceTime(240);
  fireEvent.press(getControl(secondName));
  await flushUpdates();
}

export async function longPressControl(name: Name) {
  fireEvent(getControl(name), 'longPress');
  await flushUpdates();
}

export function getInput(label: Name) {
  const input = screen
    .getAllByLabelText(label)
    .findLast(element => element.type === 'TextInput');
  if (!input) {
    throw new Error(`No TextInput has the label ${label}`);
  }
  return input;
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(getInput(label), text);
  await flushUpdates();
}

export async function openTab(name: string) {
  await pressElement(screen.getByRole('tab', {name: new RegExp(`^${name}`)}));
}

/** Launches the app and opens the event that the builders create by default. */
export async function launchAtEvent(services: FakeServices, tabName?: string) {
  await launchApp(services);
  await pressControl(/^Spring cleanup/);
  if (tabName) {
    await openTab(tabName);
  }
}

/** Android Back, as an open sheet receives it. */
export async function pressBackButton(services: FakeServices) {
  await act(async () => services.backButton.press());
  await flushUpdates();
}
