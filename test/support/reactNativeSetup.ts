import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack trace for each element. At Jest's
// limit of 100 frames, that takes a fifth of a screen test's time.
Error.stackTraceLimit = 5;
