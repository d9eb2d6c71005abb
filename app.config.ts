import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { APP_ID, APP_NAME, APP_SCHEME } from './constants/app';
import { THEMES } from './constants/theme';
import { PERMISSION_TEXTS } from './locales/permissions';
import { version } from './package.json';
import { withoutFreezeReports, withSettingsRequired } from './scripts/release/configPlugins';
import { buildSettingsIfGiven, isRelease } from './scripts/release/settings';

const settings = buildSettingsIfGiven(process.env);

const [light, dark] = [THEMES.light.colors, THEMES.dark.colors];
const texts = PERMISSION_TEXTS.ro;

const app: ExpoConfig = {
  name: APP_NAME,
  slug: 'vine-mesterul',
  scheme: APP_SCHEME,
  version,
  // The browser is a preview for development: it has no secure store.
  platforms: isRelease(process.env) ? ['ios', 'android'] : ['ios', 'android', 'web'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: light.accent,
  locales: { ro: { ios: PERMISSION_TEXTS.ro }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'ro', CFBundleAllowMixedLocalizations: true, ...texts },
  },
  android: {
    package: APP_ID,
    // Saved lists and drafts are personal, and a backup would outlive signing out.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: light.accentTint,
    },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_CALENDAR', 'WRITE_CALENDAR'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', lang: 'ro', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease(process.env) }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    ['expo-localization', { supportedLocales: ['ro', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: texts.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: texts.NSPhotoLibraryUsageDescription,
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: texts.NSCalendarsUsageDescription,
        remindersPermission: texts.NSRemindersUsageDescription,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: light.accent, defaultChannel: 'alerts' },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: settings?.mapKeys.android, iosGoogleMapsApiKey: settings?.mapKeys.ios },
    ],
    '@react-native-community/datetimepicker',
    // The plugin uploads source maps, and fails a build that has no token to do it with.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

/** `config` is app.json, where `eas init` writes the project's id and owner. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  return withSettingsRequired(
    withoutFreezeReports({ ...config, ...app, extra: { ...config.extra, settings } }),
  );
}
