import { screen } from '@testing-library/react-native';

import { pressEnabledButton } from '@tests/support/moderation';

import { launchApp } from './support/launchApp';
import { submitPendingOpportunity } from './support/pendingOpportunity';
import { signIn } from './support/signIn';

test('an approved submission appears in the feed and its submitter is notified', async () => {
  const user = await signIn();
  const { title } = await submitPendingOpportunity(user);
  const app = await launchApp({ url: '/moderation', signedInAs: await signIn('moderator') });
  await pressEnabledButton(new RegExp(`^${title}`));

  await pressEnabledButton('Approve');
  await screen.findByText(`Approved: ${title}`);

  await app.restart({ url: '/', signedInAs: user });
  expect(await screen.findAllByText(title)).not.toHaveLength(0);
  await pressEnabledButton(/^Notifications/);
  expect(await screen.findByText('Submission approved')).toBeVisible();
});
