import {TextInput} from 'react-native';

import {enterText, getInput, pressControl} from './app';

/** The label of the input that most recently received `focus()`. */
export function getFocusedLabel(): string | undefined {
  const input = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  return (input as TextInput | undefined)?.props['aria-label'];
}

/** Counts presses, including the one that focuses an input. Typing is free. */
export function createPressCounter() {
  let pressCount = 0;
  return {
    getPressCount: () => pressCount,
    async pressControl(name: string | RegExp) {
      pressCount += 1;
      await pressControl(name);
    },
    async enterText(label: string, text: string) {
      const input = getInput(label);
      const focusedLabel = getFocusedLabel();
      const hasFocus = focusedLabel
        ? focusedLabel === label
        : input.props.autoFocus;
      if (!hasFocus) {
        pressCount += 1;
        input.parent?.instance.focus();
      }
      await enterText(label, text);
    },
  };
}
