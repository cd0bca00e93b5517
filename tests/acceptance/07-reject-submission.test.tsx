import { screen } from '@testing-library/react-native';

import { pressEnabledButton, typeReason } from '@tests/support/moderation';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { submitPendingOpportunity } from './support/pendingOpportunity';
import { signIn } from './support/signIn';

test('a rejection needs a reason, which the submitter sees', async () => {
  const user = await signIn();
  const { id, title } = await submitPendingOpportunity(user);
  const app = await launchApp({ url: '/moderation', signedInAs: await signIn('moderator') });
  await pressEnabledButton(new RegExp(`^${title}`));
  await pressEnabledButton('Reject');

  await typeReason('   ');
  await pressEnabledButton('Reject post');
  expect(await screen.findByText('Give a reason.')).toBeVisible();
  expect((await callApi(user, 'GET', `/me/submissions/${id}`)).status).toBe('pending');

  await typeReason('The link opens another job.');
  await pressEnabledButton('Reject post');
  await screen.findByText(`Rejected: ${title}`);

  await app.restart({ url: '/submissions', signedInAs: user });
  expect(await screen.findByText(/The link opens another job\./)).toBeVisible();
});
