/* eslint-disable @react-native/no-deep-imports -- The focus logic under test has no public export. */
import {TextInput} from 'react-native';
import {Commands} from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import TextInputState from 'react-native/Libraries/Components/TextInput/TextInputState';

import {
  enterText,
  getInput,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {hideKeyboard, showKeyboard} from '../../support/keyboard';
import {createActiveCleanup} from '../../support/testRepository';

/** The commands that reach Android, where `focus` shows the keyboard. */
let nativeCommands;

// The preset's TextInput skips React Native's focus logic; this restores it.
beforeEach(() => {
  nativeCommands = [];
  for (const name of ['focus', 'blur']) {
    TextInput.prototype[name].mockImplementation(function () {
      TextInputState[`${name}TextInput`](this);
    });
    jest.spyOn(Commands, name).mockImplementation(input => {
      nativeCommands.push(`${name} ${input.props['aria-label']}`);
    });
  }
});

afterEach(hideKeyboard);

afterAll(() => {
  for (const name of ['focus', 'blur']) {
    TextInput.prototype[name].mockReset();
    Commands[name].mockRestore();
  }
});

async function typeWeight(weight) {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services, 'Bags');
  await pressControl('Add bag');
  getInput('Weight').parent.instance.focus();
  await showKeyboard();
  await enterText('Weight', weight);
  nativeCommands = [];
}

describe('after Back has hidden the keyboard', () => {
  it('shows it for the next bag', async () => {
    await typeWeight('3.5');
    await hideKeyboard();

    await pressControl('Save and new');

    expect(nativeCommands.at(-1)).toBe('focus Weight');
  });

  it('shows it for a field with an error', async () => {
    await typeWeight('60');
    await hideKeyboard();

    await pressControl('Save');

    expect(nativeCommands.at(-1)).toBe('focus Weight');
  });
});

it('leaves an open keyboard alone for the next bag', async () => {
  await typeWeight('3.5');

  await pressControl('Save and new');

  expect(nativeCommands).toEqual([]);
});

describe('a failed write takes the keyboard from the restored values', () => {
  it.each([
    ['bag', 'Bags', 'Add bag', 'Weight'],
    ['section', undefined, 'Add section', 'Name'],
  ])('of a %s', async (_form, tab, opener, label) => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services, tab);
    await pressControl(opener);
    getInput(label).parent.instance.focus();
    await showKeyboard();
    await enterText(label, '3');
    services.database.failStatement(/^COMMIT/, {isPersistent: true});

    await pressControl('Save and new');

    expect(nativeCommands.at(-1)).toBe(`blur ${label}`);
  });
});
