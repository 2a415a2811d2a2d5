import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React keeps this function, which fake timers do not replace. With a constant
// time, its scheduling does not depend on the machine's speed, and it captures
// a stack trace only for the first 10,000 elements, not for 10,000 a second.
performance.now = () => 0;
