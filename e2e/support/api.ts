import { completeLogin } from '../../dev/signInProvider/completeLogin';
import { getStackUrls } from './stackUrls';

export interface Session {
  token: string;
  user: { id: string };
}

interface ApiRequest {
  method: string;
  path: string;
  token?: string;
  body?: unknown;
}

/** Returns the parsed response body, and throws on a status outside 2xx. */
export async function sendApiRequest<Result>({
  method,
  path,
  token,
  body,
}: ApiRequest): Promise<Result> {
  const response = await fetch(getStackUrls().apiUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

export async function createSession(subject: string): Promise<Session> {
  const body = await completeLogin({ issuerUrl: getStackUrls().issuerUrl, subject });
  return sendApiRequest<Session>({ method: 'POST', path: '/auth/session', body });
}
