import { getReactNativePersistence } from 'firebase/auth';
import { secureStorage } from '../storage/secureStorage';

export const authPersistence = getReactNativePersistence(secureStorage);
