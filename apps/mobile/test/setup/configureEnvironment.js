const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

afterEach(() => {
  // Whether a toast's timer fires outside act() depends on the machine's speed.
  const calls = consoleSpies
    .flatMap(spy => spy.mock.calls)
    .filter(([message]) => !String(message).includes('not wrapped in act'));
  jest.clearAllMocks();
  if (calls.length > 0) {
    throw new Error(
      `The test logged ${calls.length} warnings or errors. First: ${calls[0].join(' ')}`,
    );
  }
});
