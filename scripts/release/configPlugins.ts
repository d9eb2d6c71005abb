import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { buildSettings } from './settings';

/** The config can be read with no settings, but no native project is generated without them. */
export function withSettingsRequired(config: ExpoConfig): ExpoConfig {
  const check = <Project>(project: Project): Project => {
    buildSettings(process.env);
    return project;
  };
  return withInfoPlist(withAndroidManifest(config, check), check);
}

/** From Android 11, Sentry reports a frozen app natively and unscrubbed, and no option in JavaScript stops it. */
export function withoutFreezeReports(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');
    return project;
  });
}
