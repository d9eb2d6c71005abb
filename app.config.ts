import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_NAME, APP_SCHEME } from './constants/app';
import { readAppSettings } from './lib/readAppSettings';

const settings = readAppSettings(process.env);

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'vine-mesterul',
  scheme: APP_SCHEME,
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'ro.vinemesterul.app' },
  android: { package: 'ro.vinemesterul.app' },
  web: { output: 'single', lang: 'ro' },
  extra: { settings },
};

export default config;
