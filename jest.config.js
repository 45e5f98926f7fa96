const ESM_ONLY = 'uuid|jose|d3-[a-z-]+|internmap|node-pg-migrate|three';
const PHONE_LIBRARIES =
  '@?react-native|@?expo|@react-navigation|@sentry|@flyerhq|standard-navigation';

const swc = [
  '@swc/jest',
  { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
];

const inNode = {
  transform: { '\\.m?[jt]sx?$': swc },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
};

const withBackend = {
  globalSetup: '<rootDir>/e2e/support/startBackend.js',
  globalTeardown: '<rootDir>/e2e/support/stopBackend.js',
};

const onPhone = (platform) => ({
  ...withBackend,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/e2e/support/phoneEnvironment.js',
  setupFiles: ['<rootDir>/e2e/support/nativeMocks.ts'],
  // The preset's Babel is slow, so it gets only what needs it: the phone's libraries and adapters.
  transform: { '\\.mjs$': swc, '^(?!.*/(node_modules|native)/).*\\.tsx?$': swc },
  transformIgnorePatterns: [`/node_modules/(?!(${PHONE_LIBRARIES}|${ESM_ONLY}))`],
});

// A `.test.ts` file runs in plain Node, and a `.test.tsx` file under React Native's preset.
module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      // three warns when it is required, so tests load the source that its `exports` offer.
      moduleNameMapper: { '^three$': 'three/src/Three.Core.js' },
      testMatch: ['<rootDir>/{apps/mobile,packages,tools,dev}/**/*.test.ts'],
    },
    { ...inNode, displayName: 'server', testMatch: ['<rootDir>/apps/backend/**/*.test.ts'] },
    { ...inNode, ...withBackend, displayName: 'e2e', testMatch: ['<rootDir>/e2e/**/*.test.ts'] },
    { ...onPhone('ios'), testMatch: ['<rootDir>/{apps/mobile,e2e}/**/*.test.tsx'] },
    { ...onPhone('android'), testMatch: ['<rootDir>/e2e/acceptance/*.test.tsx'] },
  ],
};
