require('tsx/cjs');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { readAppSettings } = require('./lib/readAppSettings');
const { appGateways } = require('./scripts/gateways');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
const gateways = appGateways(process.env);
const resolveOthers = config.resolver.resolveRequest;

config.resolver.resolveRequest = (context, name, platform) =>
  resolveOthers(context, gateways[name] ?? name, platform);

// The web build inlines the settings, so a transform cached under other settings would be stale.
config.cacheVersion = JSON.stringify(readAppSettings(process.env));

module.exports = config;
