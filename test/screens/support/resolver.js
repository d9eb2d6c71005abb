const resolveForReactNative = require(require('jest-expo/jest-preset').resolver);

// Jest needs CommonJS, which these offer only to Node. Auth and Firestore run their React Native builds.
const NODE_BUILDS = /^(firebase\/|@firebase\/(functions|util)$)/;
const SERVER_PACKAGES =
  /node_modules\/(firebase-admin|firebase-functions|@google-cloud|google-|gaxios|@grpc|jwks-rsa|protobufjs)|\/functions\/src/;

module.exports = (name, options) =>
  NODE_BUILDS.test(name) || SERVER_PACKAGES.test(options.basedir)
    ? options.defaultResolver(name, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForReactNative(name, options);
