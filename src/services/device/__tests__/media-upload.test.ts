import NativeFormData from 'react-native/Libraries/Network/FormData';

import { openMediaDirectory } from '../media-directory';

const setRequestHeader = jest.fn();
const send = jest.fn();

/** The part of React Native's XMLHttpRequest that axios uses. Every request succeeds. */
class TestRequest {
  status = 201;
  responseText = '{"remoteAssetId":"a"}';
  onloadend = () => {};
  setRequestHeader = setRequestHeader;
  open() {}
  send(body: NativeFormData) {
    send(body);
    this.onloadend();
  }
}

Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: TestRequest });
// axios looks for XMLHttpRequest when it loads.
const { createApiClient } = jest.requireActual('@/api/api-client');
const { createSyncApi } = jest.requireActual('@/api/sync-api');

let uri: string;

beforeAll(async () => {
  const directory = await openMediaDirectory('account');
  await directory.writeFile('a.jpg', new Uint8Array(3), 'image/jpeg');
  uri = directory.getUri('a.jpg');
  const file = directory.getFormFile('a.jpg', 'image/jpeg');
  await createSyncApi(createApiClient('')).uploadFile({ assetId: 'a', file, byteCount: 3 });
});

test('an upload sends the asset id, and the file by its URI', () => {
  expect(send.mock.lastCall[0].getParts()).toMatchObject([
    { fieldName: 'remoteAssetId', string: 'a' },
    { fieldName: 'file', uri, type: 'image/jpeg' },
  ]);
});

test('an upload leaves the content type and its boundary to the platform', () => {
  expect(setRequestHeader.mock.calls.map(([name]) => name)).not.toContain('Content-Type');
});
