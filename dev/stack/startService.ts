import execa from 'execa';
import { get } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

interface ServiceOptions {
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  /** The service has started once this URL returns a 2xx status. */
  readinessUrl: string;
  /** Receives the service's standard output and standard error. */
  output?: NodeJS.WritableStream;
}

interface Service {
  stop: () => Promise<void>;
}

const startupTimeoutMs = 120_000;
const pollIntervalMs = 100;
const maxRecentOutputLength = 20_000;

function isReady(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    get(url, { agent: false }, (response) => {
      response.resume();
      resolve(response.statusCode !== undefined && response.statusCode < 300);
    }).on('error', () => resolve(false));
  });
}

/** Starts a child process and resolves when it is ready. A failed start throws with its output. */
export async function startService(options: ServiceOptions): Promise<Service> {
  const { command, args, cwd, env, readinessUrl, output } = options;
  const child = execa(command, args, {
    cwd,
    env: { ...process.env, ...env },
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
  });
  // The output must always be read: a child process blocks once its pipe is full.
  let recentOutput = '';
  child.all?.on('data', (chunk) => {
    recentOutput = `${recentOutput}${chunk}`.slice(-maxRecentOutputLength);
  });
  if (output) child.all?.pipe(output, { end: false });

  async function stop(): Promise<void> {
    child.kill();
    await child;
  }

  const deadline = Date.now() + startupTimeoutMs;
  while (!(await isReady(readinessUrl))) {
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`${readinessUrl} did not become ready. Output:\n${recentOutput}`);
    }
    await sleep(pollIntervalMs);
  }
  return { stop };
}
