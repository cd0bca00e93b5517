import { act } from '@testing-library/react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeNetworking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { client } from '@/api/generated/client.gen';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { imageStore } from './imageStore';

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: function Directory(parentUri, name) {
    return { uri: `${parentUri}/${name}` };
  },
  File: function File(directory, name) {
    return { uri: `${directory.uri}/${name}`, exists: name === 'poster.jpg' };
  },
}));

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: () => ({ remove() {} }), abortRequest() {}, sendRequest: jest.fn() },
}));

/** Loads the build of axios that Metro resolves, over React Native's own networking classes. */
function createPhoneAxios() {
  Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeXMLHttpRequest });
  return jest.requireActual('axios/dist/browser/axios.cjs').create();
}

test('an upload reaches the native client as a file part with no Content-Type header', async () => {
  const { result } = await renderHookWithProviders(() => useImageUpload('image'), {
    services: { imageStore },
  });
  client.setConfig({ axios: createPhoneAxios() });

  await act(async () => {
    result.current.sendWithImage({ fileName: 'poster.jpg' }, jest.fn()).catch(() => undefined);
  });

  const [, , , headers, body] = NativeNetworking.sendRequest.mock.calls[0];
  expect(headers).not.toHaveProperty('content-type');
  expect(body.getParts()).toMatchObject([
    {
      uri: 'file:///documents/unsent-images/poster.jpg',
      headers: {
        'content-disposition': expect.stringContaining('name="file"; filename="poster.jpg"'),
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});

test('a missing file is refused before the request', async () => {
  await expect(imageStore.createUploadBody('absent.jpg')).rejects.toThrow('absent.jpg');
});
