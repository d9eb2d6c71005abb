// A browser has no secure store.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
