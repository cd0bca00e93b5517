import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '@tests/support/interactions';
import { renderSubmitForm } from '@tests/support/renderSubmitForm';
import { fillSubmitForm, waitForDraft } from '@tests/support/submitForm';

async function restartWithDraft(restartOptions = {}) {
  const app = await renderSubmitForm();
  await typeText('Title', 'Half-written title');
  await waitForDraft('Half-written title');
  await app.restart({ url: '/submit', ...restartOptions });
}

test('a draft can be continued after a restart', async () => {
  await restartWithDraft();

  await pressButton('Continue draft');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half-written title');
});

test('starting again empties the form', async () => {
  await restartWithDraft();

  await pressButton('Start again');
  await pressButton('Discard draft');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('another account does not see the draft', async () => {
  await restartWithDraft({ signedInAs: 'user-2' });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('an untouched form leaves no draft', async () => {
  const app = await renderSubmitForm();
  await screen.findByLabelText('Title');

  await app.restart({ url: '/submit' });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a sent form leaves no draft', async () => {
  const app = await renderSubmitForm();
  await fillSubmitForm();
  await waitForDraft('turbat');
  await pressButton('Send for review');
  await screen.findByText('My submissions');

  await app.restart({ url: '/submit' });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});
