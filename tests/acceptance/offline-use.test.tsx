import { act, fireEvent, screen } from '@testing-library/react-native';

import { hideToast } from '@/utils/toast';
import { pressButton } from '@tests/support/interactions';
import { goOffline } from '@tests/support/network';
import { acceptPostingRules, fillSubmitForm, waitForDraft } from '@tests/support/submitForm';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';
import { waitForSync } from './support/waitForSync';

test('a card that was never opened online opens with its full text', async () => {
  const app = await launchApp();
  await waitForSync();
  await goOffline();
  await app.restart();
  const [card] = await screen.findAllByRole('button', { name: /, (On-site|Online|Hybrid), / });

  fireEvent.press(card);

  expect(await screen.findByRole('heading', { name: 'About' })).toBeOnTheScreen();
});

test('sending a submission offline shows the toast and keeps the draft', async () => {
  const user = await signIn();
  await goOffline();
  const app = await launchApp({ url: '/', signedInAs: user });

  await pressButton('Submit');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  await fillSubmitForm({ title: 'Written without signal' });
  await acceptPostingRules();
  act(() => hideToast());
  await pressButton('Send for review');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect((await callApi(user, 'GET', '/me/submissions')).items).toEqual([]);

  await waitForDraft('Written without signal');
  await app.restart({ url: '/submit' });
  await pressButton('Continue draft');
  expect(await screen.findByDisplayValue('Written without signal')).toBeOnTheScreen();
});
