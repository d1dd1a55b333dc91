import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { View } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expo-video'));

// Jest has no layout. These sizes give FlashList a 900-point viewport of 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 3000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  // The dropdown opens only after it is measured.
  View.prototype.measureInWindow = (callback) => callback(0, 100, 200, 50);
  await AsyncStorage.clear();
});
