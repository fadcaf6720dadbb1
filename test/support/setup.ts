import logger from '@nozbe/watermelondb/utils/common/logger';
import {act, configure} from '@testing-library/react-native';

logger.silence();
configure({asyncUtilTimeout: 15_000});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, so bottom-sheet never finds the one it scrolls.
const {warn} = console;
console.warn = (...parts) =>
  String(parts[0]).includes('scrollable node handle') || warn(...parts);

// Testing Library sets this flag to true inside act() and to false inside waitFor(). React only needs it truthy.
const OUTSIDE_ACT = 'outside act';
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = OUTSIDE_ACT;
});

// Navigation and animations update state from timers. Like a press, each is an event that belongs inside act().
const {setTimeout: startTimer} = globalThis;
globalThis.setTimeout = (callback, delayMs, ...args) =>
  startTimer(() => {
    const runCallback = () => {
      callback(...args);
    };
    return globalThis.IS_REACT_ACT_ENVIRONMENT === OUTSIDE_ACT
      ? act(runCallback)
      : runCallback();
  }, delayMs);
