import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { addDays, getToday } from '@/utils/dates';

import { callApi, runCli, runSql } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

async function publishOpportunity(title) {
  const { id, version } = await callApi(await signIn(), 'POST', '/opportunities', {
    category: 'job',
    title,
    description: 'Visit villages and record the results of each survey.',
    city: 'quetta',
    mode: 'onsite',
    deadline: addDays(getToday(), 20),
    applyUrl: 'https://example.org/survey',
    acceptsPostingRules: true,
  });
  const moderator = await signIn('moderator');
  await callApi(moderator, 'POST', `/moderation/opportunities/${id}/approve`, { version });
  return id;
}

async function expireOpportunity(id) {
  for (const table of ['opportunities', 'published_opportunities']) {
    await runSql(`UPDATE ${table} SET deadline = $2 WHERE id = $1`, [id, addDays(getToday(), -1)]);
  }
  await runCli('archive-expired-opportunities');
}

async function pullToRefresh() {
  fireEvent(await screen.findByTestId('saved-list'), 'refresh');
}

test('an archived saved item shows as Closed in Saved and is gone from the Feed', async () => {
  const title = `Survey officer ${randomUUID().slice(0, 8)}`;
  const id = await publishOpportunity(title);
  const user = await signIn();
  const app = await launchApp({ signedInAs: user });
  fireEvent.press(await screen.findByRole('button', { name: `Save ${title}` }));
  await waitFor(async () => expect((await callApi(user, 'GET', '/saved')).items).toHaveLength(1));

  await expireOpportunity(id);
  await app.restart({ url: '/saved' });
  await pullToRefresh();

  expect(await runSql('SELECT status FROM opportunities WHERE id = $1', [id])).toEqual([
    { status: 'archived' },
  ]);
  const closedCardName = new RegExp(`^${title}, .*Closed`);
  expect(await screen.findByRole('button', { name: closedCardName })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));
  await screen.findByText('Latest');
  await waitFor(() => expect(screen.queryByText(title)).toBeNull());
});
