import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/utils/dates';

import { callApi, runCli, runSql } from './support/backend';
import { launchApp } from './support/launchApp';
import { publishOpportunity } from './support/pendingOpportunity';
import { signIn } from './support/signIn';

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
  const { id, title } = await publishOpportunity(await signIn('moderator'));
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
  const { items } = await callApi(null, 'GET', '/opportunities');
  expect(items.map((item) => item.id)).not.toContain(id);
});
