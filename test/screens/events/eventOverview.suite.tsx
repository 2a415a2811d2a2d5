import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {
  flushUpdates,
  getControl,
  launchAtEvent,
  openTab,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {hideKeyboard, showKeyboard} from '../../support/keyboard';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

function setWindow(width: number, height: number, fontScale = 1) {
  const window = {width, height, fontScale, scale: 2};
  Dimensions.set({window, screen: window});
}

function queryTabLabel(name: string) {
  return within(screen.getByRole('tab', {name})).queryByText(name);
}

const COLLAPSED_LINE = 'Active · 3.5 kg · 1 bag';

async function launchWithRecords(tabName: string) {
  const {services, section, addBag, addHazard} = await createActiveCleanup();
  await addBag(section);
  await addHazard(section, {secured: false});
  await launchAtEvent(services, tabName);
}

/** Scrolls the vertical list of the tab that is shown. */
async function scrollTab(offset: number) {
  const list = screen.UNSAFE_root.find(
    element =>
      element.type === 'RCTScrollView' &&
      !element.props.horizontal &&
      !isHiddenFromAccessibility(element),
  );
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: {x: 0, y: offset},
      contentSize: {width: 390, height: 2000},
      layoutMeasurement: {width: 390, height: 600},
    },
  });
  await flushUpdates();
}

const defaultWindow = Dimensions.get('window');

beforeEach(() => setWindow(390, 844));
afterAll(() => Dimensions.set({window: defaultWindow, screen: defaultWindow}));

describe('event header', () => {
  it('shows the totals without bags left uncollected', async () => {
    const {services, event, section, addBag, markLeft} =
      await createActiveCleanup();
    await addBag(section, {weight: buildKilograms(3.5), pieceCount: 1200});
    const leftBag = await addBag(section);
    await markLeft(event.id, {bagIds: [leftBag.id]});

    await launchAtEvent(services);

    for (const figure of ['3.5 kg', '1 bag', '1,200 pieces', '1 open issue']) {
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    }
  });

  it('marks the sums that lack a bag', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section, {weight: buildKilograms(3.5), pieceCount: 40});
    await addBag(section, {weight: null, pieceCount: null});

    await launchAtEvent(services);

    expect(screen.getByLabelText('3.5+ kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('40+ pieces')).toBeOnTheScreen();
  });

  it.each([
    ['Active · 3.5+ kg · 2 bags', buildKilograms(3.5)],
    ['Active · 2 bags', null],
  ])('collapses to "%s" with an unweighed bag', async (line, weight) => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section, {weight});
    await addBag(section, {weight: null});
    await launchAtEvent(services, 'Bags');

    await scrollTab(200);

    expect(screen.getByText(line)).toBeOnTheScreen();
  });

  it('collapses the totals and keeps the action on a short screen', async () => {
    setWindow(360, 640);
    const {services} = await createActiveCleanup();

    await launchAtEvent(services);

    expect(screen.queryByLabelText('0 pieces')).toBeNull();
    expect(screen.getByText('0.0 kg · 0 bags')).toBeOnTheScreen();
    expect(getControl('Finish collection')).toBeOnTheScreen();
  });

  it.each([
    ['on a short screen', 640, 1],
    ['at a large font size', 844, 1.3],
  ])('has two lines above a list %s', async (_, height, fontScale) => {
    setWindow(460, height, fontScale);

    await launchWithRecords('Bags');

    expect(screen.getByText(COLLAPSED_LINE)).toBeOnTheScreen();
    expect(screen.queryByText('Finish collection')).toBeNull();
  });

  it.each(['Sections', 'Bags', 'Dangerous items', 'Issues', 'Summary'])(
    'collapses to status and total when %s scrolls',
    async tabName => {
      await launchWithRecords(tabName);

      await scrollTab(300);

      expect(screen.getByText(COLLAPSED_LINE)).toBeOnTheScreen();
      expect(screen.queryByText('Finish collection')).toBeNull();
    },
  );

  it('expands only when the list is back at its top', async () => {
    await launchWithRecords('Bags');
    await scrollTab(300);

    await scrollTab(20);
    expect(screen.getByText(COLLAPSED_LINE)).toBeOnTheScreen();
    await scrollTab(0);

    expect(getControl('Finish collection')).toBeOnTheScreen();
  });

  it('follows the scroll offset of the tab that is shown', async () => {
    await launchWithRecords('Bags');
    await scrollTab(300);

    await openTab('Sections');
    expect(screen.queryByText(COLLAPSED_LINE)).toBeNull();
    await openTab('Bags');

    expect(screen.getByText(COLLAPSED_LINE)).toBeOnTheScreen();
  });

  it('offers the status action in the menu while collapsed', async () => {
    await launchWithRecords('Bags');
    await scrollTab(300);

    await pressControl('More actions');
    await pressControl('Finish collection');

    expect(screen.getByText(/^Collection done · /)).toBeOnTheScreen();
  });

  it('keeps the action in the menu while the keyboard is open', async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services);
    await showKeyboard();
    expect(screen.queryByText('Finish collection')).toBeNull();

    await pressControl('More actions');

    expect(getControl('Finish collection')).toBeOnTheScreen();
  });

  it('shows the place and notes under Details', async () => {
    const {services, addEvent} = await createTestRepository();
    await addEvent({place: 'Gull Bay', notes: 'Low tide at {{count}}'});
    await launchAtEvent(services);
    await pressControl('More actions');

    await pressControl('Details');

    expect(screen.getByText('Gull Bay')).toBeOnTheScreen();
    expect(screen.getByText('Low tide at {{count}}')).toBeOnTheScreen();
  });

  it('opens Compare from the menu', async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services);
    await pressControl('More actions');

    await pressControl('Compare');

    expect(screen.getByRole('heading', {name: 'Compare'})).toBeOnTheScreen();
  });

  it('returns to the events list from any tab', async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services, 'Bags');

    await pressControl('Back');

    expect(screen.getByLabelText('Search cleanups')).toBeOnTheScreen();
  });
});

describe('tab bar', () => {
  it('marks only the open tab as selected', async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services);

    await openTab('Dangerous items');

    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(
      'Dangerous items',
    );
  });

  it('includes the issue count in the name of the Issues tab', async () => {
    const {services, section, addHazard} = await createActiveCleanup();
    await addHazard(section, {secured: false});

    await launchAtEvent(services);

    expect(
      screen.getByRole('tab', {name: 'Issues, 1 open issue'}),
    ).toBeOnTheScreen();
  });

  it('shows labels at a width of 360 dp', async () => {
    setWindow(360, 640);
    const {services} = await createActiveCleanup();

    await launchAtEvent(services);

    expect(queryTabLabel('Handover')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', {name: 'Sections'})).toBeNull();
  });

  it('replaces the labels with a tab title at a font scale of 2', async () => {
    setWindow(390, 844, 2);
    const {services} = await createActiveCleanup();

    await launchAtEvent(services);

    expect(queryTabLabel('Handover')).toBeNull();
    expect(screen.getByRole('heading', {name: 'Sections'})).toBeOnTheScreen();
  });

  it('is hidden while the keyboard is open', async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services);

    await showKeyboard();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
    await hideKeyboard();

    expect(screen.getAllByRole('tab')).toHaveLength(6);
  });
});
