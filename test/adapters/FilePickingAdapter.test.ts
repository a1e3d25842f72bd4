const KEPT = 'file:///Library/Caches/4F/import';

const start = os => {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  const pick = jest.fn();
  const keepLocalCopy = async () => [{status: 'success', localUri: KEPT}];
  Platform.OS = os;
  NativeModules.RNDocumentPicker = {pick, keepLocalCopy};
  return {
    pick,
    ...require('../../services/adapters/FilePickingAdapter').filePickingAdapter,
  };
};

describe.each([
  [
    'ios',
    'file:///tmp/Inbox/venues.csv',
    KEPT,
    ['public.delimited-values-text', 'org.openxmlformats.spreadsheetml.sheet'],
  ],
  [
    'android',
    'content://downloads/7',
    'content://downloads/7',
    [
      'text/*',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
  ],
])('on %s', (os, uri, lastingUri, types) => {
  test("it asks in the platform's own types, and gives a file that can be uploaded later", async () => {
    const {pick, pickSpreadsheet} = start(os);
    const file = {uri, name: 'venues.csv', type: 'text/csv', size: 12};
    pick.mockResolvedValueOnce([{...file, nativeType: file.type}]);
    expect(await pickSpreadsheet()).toEqual({...file, uri: lastingUri});
    expect(pick.mock.calls[0][0]).toMatchObject({
      mode: 'import',
      type: expect.arrayContaining(types),
    });

    pick.mockResolvedValueOnce([
      {uri, name: null, type: null, nativeType: null, size: null},
    ]);
    expect(await pickSpreadsheet()).toEqual({
      uri: lastingUri,
      name: 'import',
      type: 'application/octet-stream',
      size: null,
    });
  });

  test('cancelling is no failure, and a failure is not hidden', async () => {
    const {pick, pickSpreadsheet} = start(os);
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
    expect(await pickSpreadsheet()).toBeNull();
    pick.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
    await expect(pickSpreadsheet()).rejects.toEqual({
      code: 'UNABLE_TO_OPEN_FILE_TYPE',
    });
  });
});
