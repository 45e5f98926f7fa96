const { once } = require('node:events');

/** Jest's globalTeardown. The backend drops its database as it stops. */
module.exports = async function stopBackend() {
  const backend = globalThis.testBackend;
  if (backend.kill()) await once(backend, 'exit');
};
