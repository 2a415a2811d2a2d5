import {act, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {GroupedList} from '../../components/generic/GroupedList';
import {createSeedRecords} from '../../dev/benchmark/seedRecords';
import {
  flushUpdates,
  launchApp,
  launchAtEvent,
  openTab,
  pressControl,
} from '../support/app';
import {buildPhoto} from '../support/builders';
import {createDatabaseTemplate} from '../support/databaseTemplate';
import {createActiveCleanup} from '../support/testRepository';

// Without a layout, every row measures 0 px and FlashList mounts all of them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({x: 0, y: 0, width: 390, height: 844});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 64}),
  };
});

const MAX_MOUNTED_ROWS = 40;
const OTHER_TABS = ['Bags', 'Dangerous items', 'Handover', 'Issues', 'Summary'];

/** At scale 1 the event has 10 sections, 200 bags and 20 dangerous items. */
function createEvents(scale) {
  return createSeedRecords({seed: 'test', scale, issueShare: 0.2});
}

const SERVICE_FACTORIES = {
  usual: createDatabaseTemplate(createEvents(1)),
  large: createDatabaseTemplate(createEvents(5)),
  largeWithoutHazards: createDatabaseTemplate(
    createEvents(5).map(records => ({...records, hazards: [], photos: []})),
  ),
};

async function launchWithSeedData(size) {
  const services = await SERVICE_FACTORIES[size]();
  await launchApp(services);

  async function countStatements(action) {
    services.database.statements.length = 0;
    await action();
    return services.database.statements.length;
  }

  return {countStatements};
}

function openEvent() {
  return pressControl(/^Open cleanup/);
}

function expectFewRows(rowText) {
  expect(screen.getAllByText(rowText).length).toBeLessThanOrEqual(
    MAX_MOUNTED_ROWS,
  );
}

test('opens each tab with as many statements at 1,000 bags as at 200', async () => {
  async function countTabStatements(size) {
    const {countStatements} = await launchWithSeedData(size);
    const statementCounts = [await countStatements(openEvent)];
    for (const tabName of OTHER_TABS) {
      statementCounts.push(await countStatements(() => openTab(tabName)));
    }
    screen.unmount();
    return statementCounts;
  }
  expect(await countTabStatements('large')).toEqual(
    await countTabStatements('usual'),
  );
});

test('does not refetch hidden tabs after a write', async () => {
  async function countWriteStatements(visitedTabs) {
    const {countStatements} = await launchWithSeedData('usual');
    await openEvent();
    for (const tabName of [...visitedTabs, 'Sections']) {
      await openTab(tabName);
    }
    const count = await countStatements(() =>
      pressControl('Finish collection'),
    );
    screen.unmount();
    return count;
  }
  expect(await countWriteStatements(OTHER_TABS)).toBe(
    await countWriteStatements([]),
  );
});

test('loads the bags of a past handover one page at a time', async () => {
  await launchWithSeedData('usual');
  await openEvent();
  await openTab('Handover');
  await pressControl('Select all ready');
  await pressControl('Municipal crew');
  await pressControl('Confirm handover');
  await pressControl('View');
  const getList = () => screen.UNSAFE_getAllByType(GroupedList).at(-1);
  const countLoadedBags = () =>
    getList().props.data.filter(entry => entry.type === 'bags').length;

  expect(countLoadedBags()).toBe(40);
  await act(async () => getList().props.onEndReached());
  await flushUpdates();
  expect(countLoadedBags()).toBe(80);
});

describe('mounts at most 40 rows', () => {
  beforeEach(() => launchWithSeedData('large'));

  test('in the events list', () => {
    expectFewRows(/^Past cleanup/);
  });

  test.each([
    ['Sections', /^Shore \d+$/],
    ['Bags', /^B-\d+$/],
    ['Dangerous items', /seaweed/],
    ['Handover', /seaweed/],
    ['Issues', /Shore \d+/],
  ])('in the %s tab', async (tabName, rowText) => {
    await openEvent();
    await openTab(tabName);
    expectFewRows(rowText);
  });

  test.each([
    ['Bags', /^Section$/],
    ['Summary', 'Show all 50 sections'],
  ])('in the section sheet of the %s tab', async (tabName, buttonName) => {
    await openEvent();
    await openTab(tabName);
    await pressControl(buttonName);
    expectFewRows(/^Shore \d+$/);
  });
});

describe('without dangerous items above the bags, mounts at most 40 rows', () => {
  beforeEach(async () => {
    await launchWithSeedData('largeWithoutHazards');
    await openEvent();
    await openTab('Handover');
  });

  test('in the Handover tab', () => {
    expectFewRows(/^B-\d+$/);
  });

  test('in the section sheet of the Handover tab', async () => {
    await pressControl('By section');
    expectFewRows(/^Shore \d+$/);
  });
});

describe('a section with 500 photos mounts at most 40', () => {
  async function openSection() {
    const {services, repository, section} = await createActiveCleanup();
    const newPhotos = Array.from({length: 500}, (_, index) =>
      buildPhoto({kind: index < 499 ? 'before' : 'after'}),
    );
    await repository.saveSection({...section, newPhotos});
    await launchAtEvent(services);
    await pressControl('North cove');
  }

  function expectFewPhotos() {
    expect(screen.UNSAFE_getAllByType(Image).length).toBeLessThanOrEqual(
      MAX_MOUNTED_ROWS,
    );
  }

  test('on its screen', async () => {
    await openSection();
    expectFewPhotos();
  });

  test.each(['Edit', 'Compare', /^After photo/])('after %s', async name => {
    await openSection();
    await pressControl(name);
    expectFewPhotos();
  });
});

test('a section with 100 inspections mounts at most 40', async () => {
  const {services, section, addInspection} = await createActiveCleanup();
  for (let count = 0; count < 100; count += 1) {
    await addInspection(section.id, {
      result: 'needs_recleaning',
      notes: 'Foam',
    });
  }
  await launchAtEvent(services);
  await pressControl('North cove');
  expectFewRows('Foam');

  await pressControl('Show all 100 inspections');

  expectFewRows('Foam');
});
