import logger from '@nozbe/watermelondb/utils/common/logger';
import {configure} from '@testing-library/react-native';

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
