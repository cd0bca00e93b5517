import { createServer } from 'node:http';

import { createProvider } from './createProvider';
import { handleInteraction } from './handleInteraction';

const issuerUrl = process.env.OIDC_ISSUER;
if (!issuerUrl) throw new Error('OIDC_ISSUER is not set');

const provider = createProvider(issuerUrl);
const handleProviderRequest = provider.callback();
const { hostname, port } = new URL(issuerUrl);

createServer((request, response) => {
  if (!request.url?.startsWith('/interaction/')) {
    void handleProviderRequest(request, response);
    return;
  }
  handleInteraction(provider, request, response).catch((error: unknown) => {
    response.writeHead(400, { 'Content-Type': 'text/plain' });
    response.end(`Sign-in failed (${String(error)}). Close this page and sign in again.`);
  });
}).listen(Number(port), hostname);
