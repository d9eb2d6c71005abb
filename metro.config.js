require('tsx/cjs');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { readAppSettings } = require('./lib/readAppSettings');
const { appGateways } = require('./scripts/gateways');
const { isRelease, refuseDevModule } = require('./scripts/release/settings');

// Firebase is tested on React Native's own fetch, not on Expo's replacement.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
const gateways = appGateways(process.env);
const resolveOthers = config.resolver.resolveRequest;

config.resolver.resolveRequest = (context, name, platform) => {
  const resolution = resolveOthers(context, gateways[name] ?? name, platform);
  if (isRelease(process.env) && resolution.type === 'sourceFile') refuseDevModule(resolution.filePath);
  return resolution;
};
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.run[\\/]/].flat();

// The web build inlines the settings, so a transform cached under other settings would be stale.
config.cacheVersion = isRelease(process.env) ? 'release' : JSON.stringify(readAppSettings(process.env));

module.exports = config;
