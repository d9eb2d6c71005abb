require('tsx/cjs');
const { getSentryExpoConfig, withSentryResolver } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');
const { appGateways } = require('./scripts/gateways');
const {
  buildSettings,
  buildSettingsIfGiven,
  isRelease,
  refuseDevModule,
} = require('./scripts/release/settings');

// Firebase is tested on React Native's own fetch, not on Expo's replacement.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Sentry marks a bundle so as to find its source map, which only a release uploads.
// The mark takes a stack trace, for which a browser would parse the whole preview twice.
const config = withSentryResolver(
  (isRelease(process.env) ? getSentryExpoConfig : getDefaultConfig)(__dirname),
  /* includeWebReplay */ false,
);
const gateways = appGateways(process.env);
const resolveOthers = config.resolver.resolveRequest;
let settings = buildSettingsIfGiven(process.env);

config.resolver.resolveRequest = (context, name, platform) => {
  // This file loads with no settings, but nothing is bundled without them.
  settings ??= buildSettings(process.env);
  // One of Sentry's packages would get the CommonJS build of its core, as a second copy.
  const isESMImport = context.isESMImport || name === '@sentry/core';
  const resolution = resolveOthers({ ...context, isESMImport }, gateways[name] ?? name, platform);
  if (isRelease(process.env) && resolution.type === 'sourceFile') refuseDevModule(resolution.filePath);
  return resolution;
};
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.run[\\/]/].flat();

// A module runs when one of its named exports is first used. Those that cannot wait are in app/run-at-start.ts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build inlines the settings, so a transform cached under other settings would be stale.
config.cacheVersion = isRelease(process.env) ? 'release' : JSON.stringify({ settings });

module.exports = config;
