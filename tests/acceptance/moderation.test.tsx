import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressEnabledButton, typeReason } from '@tests/support/moderation';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { publishOpportunity, submitPendingOpportunity } from './support/pendingOpportunity';
import { signIn } from './support/signIn';

test('a visitor signs in and reports a listing from Detail', async () => {
  const moderator = await signIn('moderator');
  const { id } = await publishOpportunity(moderator);
  await launchApp({ url: `/o/${id}` });

  await pressEnabledButton('Report');
  await pressEnabledButton('Sign in');
  fireEvent.press(await screen.findByRole('radio', { name: 'Fake or a scam' }));
  await pressEnabledButton('Send report');

  await screen.findByText(/A moderator will check this post/);
  const { items } = await callApi(moderator, 'GET', '/moderation/reports');
  expect(items.find((group) => group.id === id).reasons).toEqual([
    { reason: 'fake', reportCount: 1 },
  ]);
});

test('a moderator archives a listing as fake from Detail', async () => {
  const moderator = await signIn('moderator');
  const { id } = await publishOpportunity(moderator);
  await launchApp({ url: `/o/${id}`, signedInAs: moderator });

  await pressEnabledButton('Archive');
  fireEvent.press(await screen.findByRole('radio', { name: /^Fake/ }));
  await pressEnabledButton('Archive as fake');

  expect(await screen.findByText('Removed as fake')).toBeVisible();
});

test("a moderator suspends a submitter's posting from a review", async () => {
  const user = await signIn();
  const { id } = await submitPendingOpportunity(user);
  await launchApp({
    url: `/moderation/opportunities/${id}`,
    signedInAs: await signIn('moderator'),
  });

  await pressEnabledButton('Suspend');
  await typeReason('Repeated scams');
  await pressEnabledButton('Suspend posting');

  await screen.findByRole('button', { name: 'Reinstate' });
  expect((await callApi(user, 'GET', '/me')).isPostingSuspended).toBe(true);
});

test('a moderator approves an organization request and adds a member by handle', async () => {
  const { id } = await callApi(await signIn(), 'POST', '/organizations', {
    name: `Forum ${randomUUID()}`,
    type: 'initiative',
    city: 'gwadar',
    description: 'Runs evening courses for young people.',
  });
  const handle = `user_${randomUUID().slice(0, 8)}`;
  await callApi(await signIn(), 'PUT', '/me/profile', {
    handle,
    displayName: 'Sample',
    city: 'gwadar',
  });
  await launchApp({
    url: `/moderation/organizations/${id}`,
    signedInAs: await signIn('moderator'),
  });

  await pressEnabledButton('Approve');
  await pressEnabledButton('Add a member');
  fireEvent.changeText(await screen.findByLabelText(/^Handle/), `@${handle}`);
  await pressEnabledButton('Add');

  expect(await screen.findByText(new RegExp(handle))).toBeVisible();
});
