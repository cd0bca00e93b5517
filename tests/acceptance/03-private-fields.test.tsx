import { screen } from '@testing-library/react-native';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

test('another account sees neither a private date of birth nor a private phone', async () => {
  const owner = await signIn();
  const viewer = await signIn();
  const { publicCode, handle } = await callApi(owner, 'PUT', '/me/profile', {
    handle: `user_${owner.userId.slice(0, 8)}`,
    displayName: 'Sample Owner',
    city: 'turbat',
    dob: '1999-03-04',
    phone: '0300 7654321',
    visibility: { displayName: true, dob: false, phone: false },
  });
  await callApi(owner, 'PUT', '/me/pin', { pin: '0042' });
  const publicProfile = await callApi(viewer, 'GET', `/profiles/${publicCode}`);

  await launchApp({ url: `/p/${publicCode}`, signedInAs: viewer });

  expect(await screen.findByText('Sample Owner')).toBeOnTheScreen();
  expect(screen.queryByText(/Date of birth|1999|Phone|7654321/)).toBeNull();
  expect(publicProfile).toEqual({
    publicCode,
    handle,
    displayName: 'Sample Owner',
  });
});
