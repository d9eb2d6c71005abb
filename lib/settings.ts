import Constants from 'expo-constants';
import type { AppSettings } from './readAppSettings';

export const settings = Constants.expoConfig?.extra?.settings as AppSettings;
