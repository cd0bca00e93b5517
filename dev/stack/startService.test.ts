import getPort from 'get-port';

import { startService } from './startService';

// Listens only after it has written more than a pipe holds.
const VERBOSE_SERVER = `
  const writeLine = (remainingCount) => {
    if (remainingCount === 0) return server.listen(process.env.PORT, '127.0.0.1');
    process.stdout.write('x'.repeat(4000), () => setTimeout(writeLine, 1, remainingCount - 1));
  };
  const server = require('node:http').createServer((request, response) => response.end());
  writeLine(500);
`;

async function startScript(script) {
  const port = await getPort({ host: '127.0.0.1' });
  return startService({
    command: process.execPath,
    args: ['-e', script],
    cwd: __dirname,
    env: { PORT: String(port) },
    readinessUrl: `http://127.0.0.1:${port}/`,
  });
}

test('a service with no output stream is not blocked by its own output', async () => {
  const service = await startScript(VERBOSE_SERVER);

  await expect(service.stop()).resolves.toBeUndefined();
});

test('a failed start throws with the output', async () => {
  await expect(startScript('console.error("invalid setting")')).rejects.toThrow(/invalid setting/);
});
