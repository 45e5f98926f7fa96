const ESM_ONLY = 'uuid|jose|d3-.*|internmap|node-pg-migrate|three';

const inNode = {
  transform: { '\\.[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{packages,tools,dev}/**/*.test.ts'],
    },
    {
      ...inNode,
      displayName: 'server',
      testMatch: ['<rootDir>/apps/backend/**/*.test.ts'],
    },
  ],
};
