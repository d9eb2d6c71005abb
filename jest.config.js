require('tsx/cjs');
require('./test/support/stack');
const expoPreset = require('jest-expo/jest-preset');
const { appGateways, serverGateways } = require('./scripts/gateways');

const gateways = Object.entries({ ...appGateways(process.env), ...serverGateways(process.env) });

const shared = {
  moduleNameMapper: {
    ...Object.fromEntries(gateways.map(([alias, file]) => [`^${alias}$`, file])),
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/.run'],
};

const swc = ['@swc/jest', { jsc: { target: 'es2022' } }];
// These need only to become CommonJS, which takes Babel far longer.
const ES_MODULES = 'supercluster|kdbush|@firebase/firestore';

const node = {
  ...shared,
  transform: { '\\.ts$': swc },
  setupFiles: ['<rootDir>/test/support/seededProperties.ts'],
};

const screensOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/screens/{,${platform}/}*.test.tsx`],
  testEnvironment: '<rootDir>/test/screens/support/environment.js',
  resolver: '<rootDir>/test/screens/support/resolver.js',
  transform: { [`/node_modules/(${ES_MODULES})/`]: swc },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/nativeModules.tsx'],
});

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  projects: [
    { ...node, displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
    { ...node, displayName: 'domain', testMatch: ['<rootDir>/test/domain/**/*.test.ts'] },
    {
      ...node,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.ts'],
      setupFiles: [...node.setupFiles, '<rootDir>/test/support/ownProject.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'],
    },
    screensOn('android'),
    screensOn('ios'),
  ],
};
