import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {FilePickingService} from '../FilePickingService';

const UNKNOWN_TYPE = 'application/octet-stream';

// Android goes by the type that a file was downloaded with, and a CSV file
// often comes as an old Excel file or as plain bytes.
const spreadsheetTypes = (): string[] =>
  Platform.OS === 'android'
    ? ['text/*', 'application/csv', types.xls, types.xlsx, UNKNOWN_TYPE]
    : ['public.delimited-values-text', types.plainText, types.xlsx];

/**
 * An import sends its file again after the check has been read, and iOS deletes
 * a picked file after about a minute unless it is moved.
 */
const keep = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return copy.localUri;
};

export const filePickingAdapter: FilePickingService = {
  pickSpreadsheet: async () => {
    try {
      const [{uri, name, type, size}] = await pick({type: spreadsheetTypes()});
      return {
        uri: Platform.OS === 'ios' ? await keep(uri) : uri,
        name: name ?? 'import',
        // Android refuses to upload a part that has no type.
        type: type ?? UNKNOWN_TYPE,
        size,
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
