const { fork } = require('node:child_process');

/** Jest's globalSetup. Tests find the backend at TEST_API_URL, and its data at TEST_DATABASE_URL. */
module.exports = async function startBackend() {
  const backend = fork(require.resolve('../../dev/backend/forTests.ts'), {
    execArgv: ['--import', 'tsx'],
  });

  const { apiUrl, databaseUrl } = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', () =>
      reject(new Error('The test backend did not start. Start PostgreSQL, or set DATABASE_URL.')),
    );
  });

  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_DATABASE_URL = databaseUrl;
  globalThis.testBackend = backend;
};
