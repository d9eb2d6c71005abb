import { getReactNativePersistence } from 'firebase/auth';
import { secureStorage } from './secureStorage';

export const authPersistence = getReactNativePersistence(secureStorage);
