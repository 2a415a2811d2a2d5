import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {createPressCounter, getFocusedLabel} from '../../support/pressCounter';
import {createActiveCleanup} from '../../support/testRepository';

async function openBagForm() {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services, 'Bags');
  await pressControl('Add bag');
  return context;
}

async function logBag(weight: string, pieceCount: string) {
  await enterText('Weight', weight);
  await enterText('Pieces', pieceCount);
  await pressControl('Save and new');
}

function listStoredBags({services}: Awaited<ReturnType<typeof openBagForm>>) {
  return services.database.executeSql(
    'SELECT label, weightTenths, pieceCount, wasteType FROM bags ORDER BY rowid',
  );
}

describe('Save and new', () => {
  it('logs a repeat bag with two presses plus digits', async () => {
    const context = await openBagForm();
    await pressControl('Metal');
    await logBag('3.5', '40');
    const counter = createPressCounter();

    await counter.enterText('Weight', '4.2');
    await counter.enterText('Pieces', '35');
    await counter.pressControl('Save and new');

    expect(counter.getPressCount()).toBe(2);
    expect(getFocusedLabel()).toBe('Weight');
    expect(await listStoredBags(context)).toEqual([
      {label: 'B-001', weightTenths: 35, pieceCount: 40, wasteType: 'metal'},
      {label: 'B-002', weightTenths: 42, pieceCount: 35, wasteType: 'metal'},
    ]);
  });

  it('keeps the section and type, and resets everything else', async () => {
    await openBagForm();
    await pressControl('Wood');
    await pressControl('Torn');
    await enterText('Notes', 'Pallet boards');

    await logBag('3.5', '40');

    expect(getInput('Label')).toHaveDisplayValue('B-002');
    expect(getControl('Section, North cove')).toBeOnTheScreen();
    expect(getControl('Wood')).toBeChecked();
    expect(getControl('Intact')).toBeChecked();
    for (const label of ['Weight', 'Pieces', 'Notes']) {
      expect(getInput(label)).toHaveDisplayValue('');
    }
  });

  it('keeps the inputs mounted and the keyboard open', async () => {
    await openBagForm();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    const weightInput = getInput('Weight');

    await logBag('3.5', '40');

    expect(weightInput).toBeOnTheScreen();
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  it('confirms with a vibration and the label', async () => {
    const {services} = await openBagForm();

    await logBag('3.5', '40');

    expect(services.haptics.playConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByText('B-001 saved')).toBeOnTheScreen();
  });

  it('reports success when only the next label cannot be read', async () => {
    const context = await openBagForm();
    context.services.database.failStatement(/labelNumber \+ 1/, {
      isPersistent: true,
    });

    await logBag('3.5', '40');

    expect(
      screen.getByText('B-001 saved. Type a label for the next bag.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Not saved')).toBeNull();
    expect(getInput('Label')).toHaveDisplayValue('');
    expect(await listStoredBags(context)).toHaveLength(1);
  });
});
