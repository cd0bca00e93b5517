import { screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/utils/dates';
import { pressButton } from '@tests/support/interactions';
import { acceptPostingRules, fillSubmitForm } from '@tests/support/submitForm';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

test('a deadline of yesterday blocks Submit with a deadline error', async () => {
  const user = await signIn();
  const app = await launchApp({ url: '/submit', signedInAs: user });
  await fillSubmitForm({ deadline: addDays(getToday(), -1) });
  await acceptPostingRules();

  await pressButton('Send for review');

  expect(await screen.findByText('The deadline has passed. Pick today or later.')).toBeVisible();
  expect(app.getPathname()).toBe('/submit');
  expect((await callApi(user, 'GET', '/me/submissions')).items).toEqual([]);
});
