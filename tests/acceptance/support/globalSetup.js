const { startTestBackend } = require('../../../dev/stack/startTestBackend');

module.exports = async function startSharedBackend() {
  globalThis.backend = await startTestBackend();
  // Test workers inherit the environment but not the globals.
  process.env.TEST_BACKEND = JSON.stringify(globalThis.backend);
};
