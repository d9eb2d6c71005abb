import { AppState } from 'react-native';
import { CLUJ } from '@/dev/sampleDocuments';
import { locateDevice, locateDeviceQuietly } from '@/lib/device/location';
import { onNetworkChange } from '@/lib/server/network';
import { secureStorage } from '@/lib/storage/secureStorage';
import { phone } from '../support/phone';

beforeEach(() => phone.reset());

test('a phone with GPS alone gets a position, and sees the accuracy dialog only after a tap', async () => {
  const found = { point: { lat: CLUJ.lat, lng: CLUJ.lng } };
  phone.hasOnlyGps = true;

  expect(await locateDeviceQuietly()).toEqual(found);
  expect(phone.accuracyDialogs).toBe(0);
  expect(await locateDevice()).toEqual(found);
  expect(phone.accuracyDialogs).toBe(1);
});

test('a value that the keystore cannot decrypt is gone, and any other failure is told', async () => {
  await secureStorage.setItem('draft', 'Str. Teilor nr. 14');

  phone.keychainError = 'ERR_DECRYPT';
  expect(await secureStorage.getItem('draft')).toBeNull();
  phone.keychainError = 'ERR_KEY_STORE';
  await expect(secureStorage.getItem('draft')).rejects.toMatchObject({ code: 'ERR_KEY_STORE' });
});

describe('a signal that came back unannounced', () => {
  const listener = jest.fn();
  let stop: () => void;

  beforeEach(() => {
    jest.useFakeTimers();
    stop = onNetworkChange(listener);
    phone.setConnected(false);
    phone.isConnected = true;
    listener.mockClear();
  });

  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('is noticed on return from the background', () => {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('is noticed within seconds in the open app, which then stops asking', () => {
    jest.advanceTimersByTime(5000);
    expect(listener.mock.calls).toEqual([[true]]);
    jest.advanceTimersByTime(60_000);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
