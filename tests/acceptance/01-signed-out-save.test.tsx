import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

test('on a fresh install the feed shows items, and Save asks to sign in and then saves', async () => {
  const user = await signIn();
  await launchApp({ subject: user.subject });
  const [saveButton] = await screen.findAllByRole('button', { name: /^Save / });

  fireEvent.press(saveButton);

  expect(await screen.findByText('Sign in to save')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findAllByRole('button', { name: /^Remove .+ from Saved$/ });
  await waitFor(async () => expect((await callApi(user, 'GET', '/saved')).items).toHaveLength(1));
});
