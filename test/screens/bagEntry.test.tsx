import {screen} from '@testing-library/react-native';
import {Keyboard, TextInput} from 'react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  pressControl,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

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

/** The label of the input that most recently received `focus()`. */
function getFocusedLabel() {
  const input = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  return (input as TextInput).props['aria-label'];
}

describe('Save and new', () => {
  it('logs a repeat bag with two presses plus digits', async () => {
    const context = await openBagForm();
    await pressControl('Metal');
    await logBag('3.5', '40');
    let pressCount = 0;

    async function typeInto(label: string, digits: string) {
      if (getFocusedLabel() !== label) {
        pressCount += 1;
        getInput(label).parent?.instance.focus();
      }
      await enterText(label, digits);
    }

    await typeInto('Weight', '4.2');
    await typeInto('Pieces', '35');
    pressCount += 1;
    await pressControl('Save and new');

    expect(pressCount).toBe(2);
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
