import {act, screen} from '@testing-library/react-native';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {getControl, launchAtEvent, pressControl} from '../../support/app';
import {
  hideKeyboard,
  KEYBOARD_HEIGHT,
  showKeyboard,
  WINDOW_HEIGHT,
} from '../../support/keyboard';
import {createActiveCleanup} from '../../support/testRepository';

/** The largest padding that a footer or sheet puts below its buttons. */
const MAX_FOOTER_PADDING = 16;

afterEach(hideKeyboard);

afterAll(() => {
  initialWindowMetrics.insets.bottom = 0;
});

function getStyle(element) {
  const isHost = typeof element.type === 'string';
  return (isHost && StyleSheet.flatten(element.props.style)) || {};
}

function getBottomPadding(element) {
  const {paddingBottom, paddingVertical, padding} = getStyle(element);
  return paddingBottom ?? paddingVertical ?? padding ?? 0;
}

/** Adds up the bottom padding of `element`'s ancestors and of empty views below them. */
function getDistanceToWindowBottom(element) {
  const {parent} = element;
  if (!parent) {
    return 0;
  }
  const spacerHeights = parent.children
    .slice(parent.children.indexOf(element) + 1)
    .flatMap(sibling =>
      sibling.findAll(node => node.type === 'View', {deep: false}),
    )
    .filter(view => view.children.length === 0)
    .map(getBottomPadding);
  return [
    ...spacerHeights,
    getBottomPadding(parent),
    getDistanceToWindowBottom(parent),
  ].reduce((sum, height) => sum + height);
}

async function openKeyboard() {
  const [frame] = screen
    .UNSAFE_getByType(KeyboardAvoidingView)
    .findAll(node => node.type === 'View');
  const layout = {x: 0, y: 0, width: 390, height: WINDOW_HEIGHT};
  await act(() => frame.props.onLayout({persist() {}, nativeEvent: {layout}}));
  await showKeyboard();
}

function expectDirectlyAboveKeyboard(element) {
  const gap = getDistanceToWindowBottom(element) - KEYBOARD_HEIGHT;
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThanOrEqual(MAX_FOOTER_PADDING);
}

describe.each([0, 34, 48])('with a bottom inset of %i', inset => {
  async function openTabWithBag(tabName) {
    initialWindowMetrics.insets.bottom = inset;
    const {services, event, section, addBag, addSection} =
      await createActiveCleanup();
    await addBag(section);
    await addSection(event.id, {name: 'Pier'});
    await launchAtEvent(services, tabName);
  }

  it('keeps Confirm handover above the keyboard', async () => {
    await openTabWithBag('Handover');

    await openKeyboard();

    expectDirectlyAboveKeyboard(getControl(/^Confirm handover/));
  });

  it('keeps the selection footer above the keyboard', async () => {
    await openTabWithBag('Bags');
    await pressControl('Select');

    await openKeyboard();

    expectDirectlyAboveKeyboard(getControl('Cancel'));
  });

  it("keeps a form's Save above the keyboard", async () => {
    await openTabWithBag('Bags');
    await pressControl('Add bag');

    await openKeyboard();

    expectDirectlyAboveKeyboard(getControl('Save'));
  });

  it("keeps a tab's toast above the keyboard", async () => {
    await openTabWithBag('Bags');
    await pressControl(/B-001/);
    await pressControl('Save');

    await openKeyboard();

    expect(
      getDistanceToWindowBottom(screen.getByText(/saved/)),
    ).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT);
  });
});
