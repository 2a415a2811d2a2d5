import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {createPressCounter} from '../../support/pressCounter';
import {createActiveCleanup} from '../../support/testRepository';

async function openBagsTab() {
  const context = await createActiveCleanup();
  await context.addSection(context.event.id, {name: 'Pier'});
  await launchAtEvent(context.services, 'Bags');
  return context;
}

async function listBags({repository, event}) {
  return (await repository.getEventRecords(event.id)).bags;
}

async function openBatchForm(bagCount: string) {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services, 'Bags');
  await pressControl('Add several');
  await enterText('Number of bags', bagCount);
  return context;
}

describe('Add several', () => {
  it('enters 14 bags, 86 kg and 600 pieces with at most 8 presses', async () => {
    const {repository, event} = await openBagsTab();
    const counter = createPressCounter();

    await counter.pressControl('Add several');
    await counter.enterText('Number of bags', '14');
    await counter.pressControl(/^Section/);
    await counter.pressControl('Pier');
    await counter.enterText('Total weight', '86');
    await counter.enterText('Total pieces', '600');
    await counter.pressControl('Plastic');
    await counter.pressControl('Save');

    expect(counter.getPressCount()).toBeLessThanOrEqual(8);
    expect(screen.getByText('14 bags saved')).toBeOnTheScreen();
    expect((await repository.listSectionRows(event.id))[1]).toMatchObject({
      bagCount: 14,
      weight: buildKilograms(86),
      pieceCount: 600,
    });
  });

  it('shows the labels and shares before saving', async () => {
    await openBatchForm('14');

    await enterText('Total weight', '86');

    expect(screen.getByText('B-001 to B-014')).toBeOnTheScreen();
    expect(screen.getByText(/^About 6.1\skg each/)).toBeOnTheScreen();
  });

  it('adds open bags without totals', async () => {
    await openBatchForm('3');

    await pressControl('Save');

    expect(screen.getByText('3 bags unweighed')).toBeOnTheScreen();
  });

  it.each(['', '1', '201'])(
    'refuses a count of %p with the range',
    async bagCount => {
      await openBatchForm(bagCount);

      await pressControl('Save');

      expect(
        screen.getByText('Enter a number from 2 to 200'),
      ).toBeOnTheScreen();
    },
  );

  it('refuses a total that gives a bag more than the limit', async () => {
    await openBatchForm('2');
    await enterText('Total weight', '100.1');

    await pressControl('Save');

    expect(
      screen.getByText(/^Each bag must get from 0.1\skg to 50.0\skg/),
    ).toBeOnTheScreen();
  });

  it('marks a share in the list until it is edited', async () => {
    await openBatchForm('2');
    await enterText('Total weight', '10');
    await pressControl('Save');

    await pressControl(/^B-001/);
    await enterText('Weight', '4.2');
    await pressControl('Save');

    expect(getControl(/^B-001/)).not.toHaveTextContent(/≈/);
    expect(getControl(/^B-002/)).toHaveTextContent(/≈\s5.0\skg/);
  });

  it('unmarks a share whose weight is confirmed', async () => {
    await openBatchForm('2');
    await enterText('Total weight', '10');
    await pressControl('Save');

    await pressControl(/^B-001/);
    await pressControl('Confirm weight');
    await pressControl('Save');

    expect(getControl(/^B-001/)).toHaveTextContent(/5.0\skg/);
    expect(getControl(/^B-001/)).not.toHaveTextContent(/≈/);
  });

  it('can be taken back by deleting the selected bags', async () => {
    const context = await openBatchForm('30');
    await pressControl('Save');

    await pressControl('Select');
    await pressControl('Select all');
    await pressControl(/^Delete/);
    await pressControl('Delete');

    expect(screen.getByText('30 bags deleted')).toBeOnTheScreen();
    expect(await listBags(context)).toEqual([]);
  });
});

describe('a weight over the limit', () => {
  async function openBagForm() {
    const context = await createActiveCleanup();
    await launchAtEvent(context.services, 'Bags');
    await pressControl('Add bag');
    return context;
  }

  it('is split with at most 4 presses', async () => {
    const context = await createActiveCleanup();
    await launchAtEvent(context.services, 'Bags');
    const counter = createPressCounter();

    await counter.pressControl('Add bag');
    await counter.enterText('Weight', '120');
    await counter.enterText('Pieces', '1');
    await counter.pressControl('Fishing gear');
    await counter.pressControl(/^Split into 3 bags/);

    expect(counter.getPressCount()).toBeLessThanOrEqual(4);
    const share = {
      wasteType: 'fishing_gear',
      weight: buildKilograms(40),
      status: 'filled',
    };
    expect(await listBags(context)).toMatchObject([share, share, share]);
  });

  it('withdraws its error and offer when the weight is corrected', async () => {
    await openBagForm();
    await enterText('Weight', '125');
    expect(screen.getByText(/0–50 kg range/)).toBeOnTheScreen();

    await enterText('Weight', '12.5');

    expect(screen.queryByText(/0–50 kg range|Split into/)).toBeNull();
  });

  it('is not split while another field is invalid', async () => {
    const context = await openBagForm();
    await enterText('Weight', '120');
    await enterText('Pieces', '2.5');

    await pressControl(/^Split into 3 bags/);

    expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
    expect(await listBags(context)).toEqual([]);
  });

  it('is split in the weighing queue, which goes on to the next bag', async () => {
    const context = await createActiveCleanup();
    await context.addBag(context.section, {weight: null});
    await context.addBag(context.section, {weight: null});
    await launchAtEvent(context.services, 'Bags');
    await pressControl('Weigh now');
    await enterText('Weight', '60');

    await pressControl(/^Split into 2 bags/);

    expect(getControl('Previous bag')).toBeOnTheScreen();
    expect(await listBags(context)).toMatchObject([
      {label: 'B-001', weight: buildKilograms(30)},
      {label: 'B-002', weight: null},
      {label: 'B-003', weight: buildKilograms(30)},
    ]);
  });

  it('offers to resume a finished collection before splitting a stored bag', async () => {
    const context = await createActiveCleanup();
    await context.addBag(context.section);
    await context.repository.changeEventStatus(context.event.id, 'finish');
    await launchAtEvent(context.services, 'Bags');
    await pressControl(/^B-001/);
    await enterText('Weight', '60');

    await pressControl(/^Split into 2 bags/);
    await pressControl('Resume cleaning');

    expect(screen.getByText('B-001 saved as 2 bags')).toBeOnTheScreen();
  });
});
