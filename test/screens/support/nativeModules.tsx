import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import './notifications';
import { phone as mockPhone } from './phone';

// Only the phone's native modules are doubled. Firebase is real, and talks to the emulators.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
  createEventInCalendarAsync: async (event) => jest.requireActual('./phone').phone.calendar.push(event),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const settings = jest.requireActual('@/lib/readAppSettings').readAppSettings(process.env);
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { version: '1.0.0', extra: { settings } } },
  };
});

jest.mock('expo-secure-store', () => {
  const checked = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key ${key}.`);
    return key;
  };
  return {
    getItemAsync: async (key: string) => {
      if (mockPhone.keychainError)
        throw Object.assign(new Error('SecureStore failed.'), { code: mockPhone.keychainError });
      return mockPhone.keychain.get(checked(key)) ?? null;
    },
    deleteItemAsync: async (key: string) => void mockPhone.keychain.delete(checked(key)),
    setItemAsync: async (key: string, value: string) => {
      if (Buffer.byteLength(value) > 2048) throw new Error('SecureStore can fail on values over 2 KB.');
      mockPhone.keychain.set(checked(key), value);
    },
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  refresh: async () => mockPhone.setConnected(mockPhone.isConnected),
  addEventListener: (listener) => {
    mockPhone.networkListeners.add(listener);
    listener({ isConnected: mockPhone.isConnected });
    return () => mockPhone.networkListeners.delete(listener);
  },
}));

// As LocationModule.kt, for a user who declines Google's dialog whenever it shows.
jest.mock('expo-location', () => {
  const Accuracy = { Balanced: 3, High: 4 };
  const enableNetworkProviderAsync = async () => {
    if (!mockPhone.hasOnlyGps) return;
    mockPhone.accuracyDialogs += 1;
    throw new Error('Location request failed due to unsatisfied device settings');
  };
  return {
    Accuracy,
    enableNetworkProviderAsync,
    getForegroundPermissionsAsync: async () => ({ granted: mockPhone.position !== null }),
    requestForegroundPermissionsAsync: async () => ({ granted: mockPhone.position !== null }),
    getProviderStatusAsync: async () => ({ networkAvailable: !mockPhone.hasOnlyGps }),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: async ({ accuracy, mayShowUserSettingsDialog = true }) => {
      if (mayShowUserSettingsDialog) await enableNetworkProviderAsync();
      if (mockPhone.hasOnlyGps && accuracy < Accuracy.High)
        throw new Error('Current location is unavailable.');
      return { coords: { latitude: mockPhone.position?.lat, longitude: mockPhone.position?.lng } };
    },
  };
});

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockPhone.launchUrl,
  clearInitialURL: () => void (mockPhone.launchUrl = null),
  openSettings: async () => void mockPhone.openedUrls.push('app-settings:'),
  openURL: async (url: string) => {
    if (url.startsWith('tel:') && !mockPhone.canCall) throw new Error('No app handles tel:.');
    mockPhone.openedUrls.push(url);
  },
}));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: () => undefined, animateCamera: () => undefined }));
    return <View testID="native-map" {...props} />;
  }
  const Marker = (props) => <View testID="native-marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, Circle: View, PROVIDER_GOOGLE: 'google' };
});

Object.assign(NativeModules, {
  RNCDatePicker: {
    open: async () => ({ action: 'dateSetAction', timestamp: mockPhone.dialogAnswer.getTime() }),
  },
  RNCTimePicker: {
    open: async () => ({ action: 'timeSetAction', timestamp: mockPhone.dialogAnswer.getTime() }),
  },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
