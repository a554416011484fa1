import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Jest has no layout, so FlashList is given a phone-sized window and card-sized items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 373, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 186, height: 170 })
}));

// Jest's scroll views have no native tag, which this hook needs for the sortable list's auto-scroll.
jest.mock('react-native-reanimated/lib/module/hook/useScrollOffset', () => ({
  useScrollOffset: () => require('react-native-reanimated').useSharedValue(0)
}));
