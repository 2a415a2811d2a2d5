import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

export const WINDOW_HEIGHT = 844;
/** From the bottom of the window, so it includes the bottom inset. */
export const KEYBOARD_HEIGHT = 300;

/** Sends the event with which Android reports the keyboard. */
function emitKeyboardEvent(eventName: string, height: number) {
  const screenY = WINDOW_HEIGHT - height;
  const endCoordinates = {screenX: 0, screenY, width: 390, height};
  return act(async () => DeviceEventEmitter.emit(eventName, {endCoordinates}));
}

export function showKeyboard() {
  return emitKeyboardEvent('keyboardDidShow', KEYBOARD_HEIGHT);
}

export function hideKeyboard() {
  return emitKeyboardEvent('keyboardDidHide', 0);
}
