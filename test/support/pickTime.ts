import {fireEvent, screen} from '@testing-library/react-native';

import {pressControl} from './app';

/** Picks `time` in the time picker of the `TimestampField` that is shown. */
export async function pickTime(time: string) {
  await pressControl(/^Time, /);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), time);
  await pressControl('Done');
}
