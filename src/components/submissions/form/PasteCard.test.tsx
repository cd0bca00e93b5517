import { screen } from '@testing-library/react-native';

import { defineRoute } from '@dev/fakeServer/defineRoute';
import { pressButton, typeText } from '@tests/support/interactions';
import { listRequests, renderSubmitForm } from '@tests/support/renderSubmitForm';

const parsedPost = { title: 'Parsed title', contact: '0300 1234567', deadline: null };

async function renderWithClipboard(text) {
  const routes = [defineRoute('POST', '/opportunities/parse', () => parsedPost)];
  const { services } = await renderSubmitForm({ routes });
  services.clipboard.text = text;
}

async function pastePost() {
  await pressButton('Paste');
  await screen.findByDisplayValue('0300 1234567');
}

test('each filled field is marked for checking', async () => {
  await renderWithClipboard('post');

  await pastePost();

  expect(screen.getAllByText('Please check this')).toHaveLength(2);
});

test('typed text is not overwritten', async () => {
  await renderWithClipboard('post');
  await typeText('Title', 'My own title');

  await pastePost();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My own title');
});

test('editing a filled field removes its mark', async () => {
  await renderWithClipboard('post');
  await pastePost();

  await typeText('Title', 'Corrected title');

  expect(screen.getAllByText('Please check this')).toHaveLength(1);
});

test('Undo clears only the filled fields that were not edited', async () => {
  await renderWithClipboard('post');
  await pastePost();
  await typeText('Title', 'Corrected title');

  await pressButton('Undo');

  expect(screen.getByLabelText('Contact')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Corrected title');
});

test.each([
  [/Copy the post first/, ' '],
  [/over 20000 characters/, 'x'.repeat(20_001)],
])('unusable text is refused without a request: %s', async (expectedMessage, text) => {
  await renderWithClipboard(text);

  await pressButton('Paste');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listRequests('POST', '/opportunities/parse')).toEqual([]);
});
