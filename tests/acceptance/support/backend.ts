import axios from 'axios';
import { Client } from 'pg';

import { runPython } from '@dev/stack/python';

/** The server that every acceptance test of this run shares. */
export const backend = JSON.parse(process.env.TEST_BACKEND);

/** Returns the response body. `session` is null for a visitor. It also works after `goOffline`. */
export async function callApi(session, method, path, body = undefined, headers = {}) {
  const { status, data } = await axios.request({
    adapter: 'http',
    baseURL: backend.apiUrl,
    url: path,
    method,
    data: body,
    headers: { ...(session && { Authorization: `Bearer ${session.token}` }), ...headers },
    validateStatus: null,
  });
  if (status >= 400) {
    const message = `${method} ${path} returned ${status}: ${JSON.stringify(data)}`;
    throw Object.assign(new Error(message), { status, body: data });
  }
  return data;
}

/** Returns the result rows. */
export async function runSql(statement, parameters = []) {
  const client = new Client({ connectionString: backend.databaseUrl });
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `python -m dareecha` with `args` and returns its standard output. */
export function runCli(...args) {
  return runPython(['-m', 'dareecha', ...args], backend.env);
}
