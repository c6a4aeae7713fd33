const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// The tests use real timers for SQL and HTTP, so the app's own timers also fire between act() calls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

afterEach(() => {
  const calls = consoleSpies.flatMap(spy => spy.mock.calls);
  jest.clearAllMocks();
  if (calls.length > 0) {
    throw new Error(
      `The test logged ${calls.length} warnings or errors. First: ${calls[0].join(' ')}`,
    );
  }
});
