const { readdirSync } = require('node:fs');
const path = require('node:path');

const { startTestBackend } = require('../../../dev/stack/startTestBackend');

const acceptanceDirectory = path.dirname(__dirname);

function selectsAcceptanceTest(testPathPattern) {
  const pattern = new RegExp(testPathPattern, 'i');
  return readdirSync(acceptanceDirectory).some((fileName) =>
    pattern.test(path.join(acceptanceDirectory, fileName)),
  );
}

/** A run whose path filter excludes the acceptance tests needs neither Python nor PostgreSQL. */
module.exports = async function startSharedBackend({ testPathPattern }) {
  if (!selectsAcceptanceTest(testPathPattern)) return;
  globalThis.backend = await startTestBackend();
  // Test workers inherit the environment but not the globals.
  process.env.TEST_BACKEND = JSON.stringify(globalThis.backend);
};
