import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { PageMyOrganization } from '@/api/generated';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function sendRequest(name: string) {
  await pressControl('button', 'Add your organization');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressControl('radio', 'NGO');
  await pressControl('button', 'City');
  fireEvent.changeText(await screen.findByLabelText('Search city or district'), 'Turbat');
  await pressControl('radio', /^Turbat/);
  fireEvent.changeText(screen.getByLabelText('Description'), 'Runs weekend reading groups.');
  await pressControl('button', 'Send for review');
}

test('an approved request lets its requester edit and then leave the organization', async () => {
  const name = `Forum ${randomUUID()}`;
  const user = await signIn();
  const app = await launchApp({ url: '/organizations/mine', signedInAs: user });
  await sendRequest(name);
  await screen.findByText('Pending');

  const { items } = await callApi<PageMyOrganization>(user, 'GET', '/me/organizations');
  await callApi(
    await signIn('moderator'),
    'POST',
    `/moderation/organizations/${items[0]?.id}/approve`,
    {},
  );
  await app.restart({ url: '/organizations/mine' });
  await pressControl('button', `${name}, Member`);

  await pressControl('button', 'Edit description and logo');
  fireEvent.changeText(await screen.findByLabelText('Description'), 'Now also runs a library.');
  await pressControl('button', 'Save');
  await screen.findByText('Changes saved.');
  expect(await screen.findByText('Now also runs a library.')).toBeOnTheScreen();

  await pressControl('button', 'Leave organization');
  await pressControl('button', 'Leave');
  await screen.findByText(`You left ${name}.`);
  await waitFor(() => expect(screen.queryByText("You're a member")).toBeNull());
});

test('a duplicate name is reported on the name field', async () => {
  await launchApp({ url: '/organizations/mine', signedInAs: await signIn() });

  await sendRequest('chiltan education TRUST');

  expect(await screen.findByText(/already on Dareecha/)).toBeOnTheScreen();
});
