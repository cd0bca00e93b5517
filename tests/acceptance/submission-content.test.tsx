import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton, typeText } from '@tests/support/interactions';
import { acceptPostingRules, addImage, fillSubmitForm } from '@tests/support/submitForm';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

/** Runs inside `act`, because the mounted app keeps updating during the requests. */
function getOnlySubmission(user) {
  return act(async () => {
    const { items } = await callApi(user, 'GET', '/me/submissions');
    return callApi(user, 'GET', `/me/submissions/${items[0].id}`);
  });
}

test('an image, an encoded link and a date are unchanged by an edit', async () => {
  const user = await signIn();
  const content = { applyUrl: 'https://example.org/%D9%81?a=b+c', deadline: '2099-03-01' };
  await launchApp({ url: '/submit', signedInAs: user });
  await fillSubmitForm({ title: randomUUID(), ...content });
  await acceptPostingRules();
  await addImage();
  await pressButton('Send for review');
  await pressButton(/^Edit$/);
  const { imageId } = await getOnlySubmission(user);

  await typeText('Title', 'Edited title');
  await pressButton('Send for review');

  await screen.findByRole('button', { name: /^Edited title, Pending/ });
  expect(imageId).not.toBeNull();
  expect(await getOnlySubmission(user)).toMatchObject({ ...content, imageId, version: 2 });
});

test('a pasted post fills the form', async () => {
  const { services } = await launchApp({ url: '/submit', signedInAs: await signIn() });
  services.clipboard.text = 'Field Officer required\nApply: https://example.org/officer';

  await pressButton('Paste');

  expect(await screen.findByDisplayValue('https://example.org/officer')).toBeOnTheScreen();
});
