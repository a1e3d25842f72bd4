import {Image, NativeModules} from 'react-native';

const launchImageLibrary = jest.fn();
const createResizedImage = jest.fn(async uri => ({
  uri: `${uri}.jpg`,
  name: 'small.jpg',
  size: 300,
  width: 1600,
  height: 1200,
}));
NativeModules.ImagePicker = {launchImageLibrary};
NativeModules.ImageResizer = {createResizedImage};
const {
  createImagePickingAdapter,
} = require('../../services/adapters/ImagePickingAdapter');

const isDenied = jest.fn(async () => false);
const adapter = createImagePickingAdapter({isDenied});
const pick = (response, limit = 2) => {
  launchImageLibrary.mockImplementation((_options, reply) => reply(response));
  return adapter.pick({limit, longEdge: 1600});
};
const photos = (...names) => ({
  assets: names.map(name => ({uri: `file:///${name}`, type: 'image/jpg'})),
});

beforeEach(jest.clearAllMocks);

test('pictures become JPEGs without metadata, never enlarged and never too many', async () => {
  expect(await pick(photos('a.heic', 'b.png', 'c.jpg'))).toEqual({
    status: 'picked',
    images: ['file:///a.heic.jpg', 'file:///b.png.jpg'].map(uri => ({
      uri,
      name: 'small.jpg',
      type: 'image/jpeg',
      size: 300,
    })),
  });
  expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 2,
    includeExtra: false,
  });
  const [, width, height, format, , mode, onlyScaleDown, , , keepMeta] =
    createResizedImage.mock.calls[0];
  expect({width, height, format, mode, onlyScaleDown, keepMeta}).toEqual({
    width: 1600,
    height: 1600,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
    keepMeta: false,
  });
});

test.each([
  [{didCancel: true}, {status: 'picked', images: []}],
  [{errorCode: 'permission'}, {status: 'denied'}],
  [{errorCode: 'others'}, {status: 'failed'}],
  [{assets: [{}]}, {status: 'failed'}],
])('the answer %j is %j', async (response, result) => {
  expect(await pick(response)).toEqual(result);
});

test('a picture that cannot be decoded is a failure', async () => {
  createResizedImage.mockRejectedValueOnce(
    new Error('Unable to load source image'),
  );
  expect(await pick(photos('a.raw'))).toEqual({status: 'failed'});
});

test('the picker stays shut when access is denied or no room is left', async () => {
  isDenied.mockResolvedValueOnce(true);
  expect(await pick(photos('a.jpg'))).toEqual({status: 'denied'});
  expect(await pick(photos('a.jpg'), 0)).toEqual({
    status: 'picked',
    images: [],
  });
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('a purged picture does not exist', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockResolvedValueOnce({width: 1, height: 1})
    .mockRejectedValueOnce(new Error('No such file'));
  expect(await adapter.exists({uri: 'file:///a.jpg'})).toBe(true);
  expect(await adapter.exists({uri: 'file:///a.jpg'})).toBe(false);
});
