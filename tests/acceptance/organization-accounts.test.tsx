import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton, typeText } from '@tests/support/interactions';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

async function pressRadio(name) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

async function approveRequest(user) {
  const { items } = await callApi(user, 'GET', '/me/organizations');
  const path = `/moderation/organizations/${items[0].id}/approve`;
  await callApi(await signIn('moderator'), 'POST', path, {});
}

async function sendRequest(name: string) {
  await pressButton('Add your organization');
  await typeText('Name', name);
  await pressRadio('NGO');
  await pressButton('City');
  await typeText('Search city or district', 'Turbat');
  await pressRadio(/^Turbat/);
  await typeText('Description', 'Runs weekend reading groups.');
  await pressButton('Send for review');
}

test('an approved request lets its requester edit and then leave the organization', async () => {
  const name = `Forum ${randomUUID()}`;
  const user = await signIn();
  const app = await launchApp({ url: '/organizations/mine', signedInAs: user });
  await sendRequest(name);
  await screen.findByText('Pending');

  await act(() => approveRequest(user));
  await app.restart({ url: '/organizations/mine' });
  await pressButton(`${name}, Member`);

  await pressButton('Edit description and logo');
  await typeText('Description', 'Now also runs a library.');
  await pressButton('Save');
  await screen.findByText('Changes saved.');
  expect(await screen.findByText('Now also runs a library.')).toBeOnTheScreen();

  await pressButton('Leave organization');
  await pressButton('Leave');
  await screen.findByText(`You left ${name}.`);
  await waitFor(() => expect(screen.queryByText("You're a member")).toBeNull());
});

test('a duplicate name is reported on the name field', async () => {
  await launchApp({ url: '/organizations/mine', signedInAs: await signIn() });

  await sendRequest('chiltan education TRUST');

  expect(await screen.findByText(/already on Dareecha/)).toBeOnTheScreen();
});
