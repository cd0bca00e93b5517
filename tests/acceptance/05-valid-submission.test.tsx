import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton } from '@tests/support/interactions';
import { acceptPostingRules, fillSubmitForm } from '@tests/support/submitForm';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

test('a valid submission is Pending in My submissions and absent from the feed', async () => {
  const user = await signIn();
  const title = `Course ${randomUUID()}`;
  const app = await launchApp({ url: '/submit', signedInAs: user });
  await fillSubmitForm({ title, applyUrl: ` www.example.org/${title.slice(-8)} ` });
  await acceptPostingRules();

  await pressButton('Send for review');

  expect(
    await screen.findByRole('button', { name: new RegExp(`^${title}, Pending`) }),
  ).toBeVisible();
  expect(app.getPathname()).toBe('/submissions');

  // The feed is newest first, so an approved submission would be on its first page.
  const { items } = await act(() => callApi(null, 'GET', '/opportunities'));
  await app.restart({ url: '/' });
  await screen.findAllByText(items[0].title);
  expect(items.map((item) => item.title)).not.toContain(title);
  expect(screen.queryByText(title)).toBeNull();
});
