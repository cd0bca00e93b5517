import { runScript } from './runScript';

afterEach(() => {
  process.exitCode = undefined;
  jest.restoreAllMocks();
});

test('an error thrown before the first await prints only its message', async () => {
  const printedMessage = new Promise((resolve) =>
    jest.spyOn(console, 'error').mockImplementation(resolve),
  );

  runScript(() => {
    throw new Error('server/.venv is missing');
  });

  expect(await printedMessage).toBe('server/.venv is missing');
});
