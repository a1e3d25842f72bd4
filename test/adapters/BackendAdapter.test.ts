// Runs axios on React Native's own XMLHttpRequest, FormData, Blob and
// FileReader. Only the native modules under them are played.
const mockListeners = new Map();
const mockSent = [];

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (event, listener) => {
      mockListeners.set(event, listener);
      return {remove: () => mockListeners.delete(event)};
    },
    sendRequest: (method, _name, url, headers, data, ...rest) => {
      const [, , , started, withCredentials] = rest;
      mockSent.unshift({method, url, headers, data, withCredentials});
      started(1);
    },
    abortRequest: () => {
      mockSent[0].aborted = true;
    },
  },
}));
jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({
  __esModule: true,
  default: {
    readAsText: async ({blobId}) => blobId,
    readAsDataURL: async ({blobId, type}) =>
      `data:${type || 'application/octet-stream'};base64,${btoa(blobId)}`,
  },
}));

for (const file of [
  'Network/XMLHttpRequest',
  'Network/FormData',
  'Blob/Blob',
  'Blob/FileReader',
]) {
  global[file.split('/')[1]] = jest.requireActual(
    `react-native/Libraries/${file}`,
  ).default;
}
// axios looks for XMLHttpRequest as it loads.
const {
  createBackendAdapter,
} = require('../../services/adapters/BackendAdapter');

const backend = createBackendAdapter('https://api.example.org/v1/');
const emit = (event, ...values) => mockListeners.get(event)([1, ...values]);
const answer = (status, type, body) => {
  emit('didReceiveNetworkResponse', status, {'Content-Type': type});
  emit('didReceiveNetworkData', body);
  emit('didCompleteNetworkResponse', '', false);
};
const exchange = async (request, network) => {
  const outcome = backend.send(request).catch(() => 'rejected');
  await jest.advanceTimersByTimeAsync(0);
  network();
  await jest.advanceTimersByTimeAsync(0);
  return outcome;
};

test('sends JSON without cookies, and resolves with a refusal too', async () => {
  const response = await exchange(
    {
      method: 'POST',
      path: '/places',
      params: {q: '秋葉原 a=b', page: undefined},
      body: {a: 1},
    },
    () => answer(422, 'application/json', '{"code":"invalid"}'),
  );
  expect(response).toEqual({status: 422, data: {code: 'invalid'}});
  expect(mockSent[0]).toMatchObject({
    method: 'POST',
    url: 'https://api.example.org/v1/places?q=%E7%A7%8B%E8%91%89%E5%8E%9F+a%3Db',
    headers: {'content-type': 'application/json'},
    data: '{"a":1}',
    withCredentials: false,
  });
});

test('uploads files by address, after the text, and leaves the boundary to the platform', async () => {
  const image = {uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg'};
  const onUploadProgress = jest.fn();
  await exchange(
    {
      method: 'POST',
      path: '/reports',
      form: {files: {images: [{...image, size: 9}]}, fields: {body: 'text'}},
      onUploadProgress,
    },
    () => {
      emit('didSendNetworkData', 25, 100);
      answer(201, 'application/json', '{}');
    },
  );
  expect(mockSent[0].data.getParts()).toMatchObject([
    {fieldName: 'body', string: 'text'},
    {fieldName: 'images', ...image},
  ]);
  expect(mockSent[0].headers).not.toHaveProperty('content-type');
  expect(onUploadProgress).toHaveBeenCalledWith(0.25);
});

describe.each([
  ['iOS', type => ({type})],
  ['Android', () => ({})],
])('a private picture on %s', (_os, typeOf) => {
  const fetchPicture = (status, type, content) =>
    exchange({path: '/images/key', image: true}, () =>
      answer(status, type, {
        blobId: content,
        offset: 0,
        size: content.length,
        ...typeOf(type),
      }),
    );

  test('becomes a data address of its type', async () => {
    expect(await fetchPicture(200, 'image/jpeg', 'pixels')).toEqual({
      status: 200,
      data: 'data:image/jpeg;base64,cGl4ZWxz',
    });
  });

  test('can be refused like any other call', async () => {
    expect(
      await fetchPicture(
        401,
        'application/json; charset=utf-8',
        '{"code":"signIn"}',
      ),
    ).toEqual({status: 401, data: {code: 'signIn'}});
  });
});

test('rejects when no answer comes, and an abort stops the native call', async () => {
  expect(
    await exchange({path: '/games'}, () =>
      emit('didCompleteNetworkResponse', 'No route', false),
    ),
  ).toBe('rejected');

  const controller = new AbortController();
  expect(
    await exchange({path: '/games', signal: controller.signal}, () =>
      controller.abort(),
    ),
  ).toBe('rejected');
  expect(mockSent[0].aborted).toBe(true);
});
