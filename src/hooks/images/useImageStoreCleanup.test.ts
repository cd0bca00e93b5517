import { act, waitFor } from '@testing-library/react-native';

import { endSession } from '@/stores/session';
import { pressButton } from '@tests/support/interactions';
import { renderSubmitForm } from '@tests/support/renderSubmitForm';
import { addImage, waitForDraft } from '@tests/support/submitForm';

test('a launch keeps only the image that a draft names', async () => {
  const { services, restart } = await renderSubmitForm();
  await addImage();
  await pressButton('Remove image');
  await addImage();
  await waitForDraft('cropped-2.png');

  await restart({ url: '/submit' });

  await waitFor(() => expect(services.imageStore.listFileNames()).toEqual(['cropped-2.png']));
});

test('signing out deletes every stored image', async () => {
  const { services } = await renderSubmitForm();
  await addImage();

  await act(() => endSession('signOut'));

  expect(services.imageStore.listFileNames()).toEqual([]);
});
