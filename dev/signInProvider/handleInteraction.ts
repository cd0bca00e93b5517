import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type Provider from 'oidc-provider';

import { renderLoginPage } from './loginPage';
import { clientId } from './testLogins';

/** Serves the login page, and on POST signs in `subject` with consent already granted. */
export async function handleInteraction(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const interaction = await provider.interactionDetails(request, response);
  const accountId = new URLSearchParams(await text(request)).get('subject')?.trim();
  if (!accountId) {
    response.writeHead(200, { 'Content-Type': 'text/html', 'Cache-Control': 'no-store' });
    response.end(renderLoginPage());
    return;
  }

  const grant = new provider.Grant({ accountId, clientId });
  grant.addOIDCScope(String(interaction.params.scope));
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}
