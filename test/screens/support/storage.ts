import AsyncStorage from '@react-native-async-storage/async-storage';
import { phone } from './phone';

export const keychainText = () => [...phone.keychain.values()].join('');

export const plainText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
