import 'react-native-gesture-handler/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 30_000 });
// The library's own cleanup yields first, which lets a pending response update the tree outside act().
afterEach(cleanupAsync);

// Jest has no layout engine: FlashList gets a phone-sized viewport and rows of a typical height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// expo-router's testing library substitutes this module for Reanimated, which would stop animations from running.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The real sheet opens and closes only after a native layout pass.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// The preset's ScrollView has no native tag, which Reanimated needs to follow a list's scroll offset.
ScrollView.prototype.getScrollableNode = () => 1;
