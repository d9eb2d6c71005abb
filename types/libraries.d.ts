import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';
import type { ro } from '@/locales/ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ro };
  }
}

// Firebase exports this on React Native, but leaves it out of the package's shared declarations.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
