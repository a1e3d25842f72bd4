import {
  errorCodes,
  isErrorWithCode,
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

export const filePickingAdapter: FilePickingService = {
  pickSpreadsheet: async () => {
    try {
      const [{uri, name, type, size}] = await pick({type: spreadsheetTypes()});
      // Android refuses to upload a part that has no type.
      return {uri, name: name ?? 'import', type: type ?? UNKNOWN_TYPE, size};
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
