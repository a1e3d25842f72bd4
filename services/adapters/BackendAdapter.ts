import axios from 'axios';
import type {BackendRequest, BackendService} from '../BackendService';
import type {LocalFile} from '../LocalFile';

type AppendFile = (
  data: FormData,
  field: string,
  file: LocalFile,
) => void | Promise<void>;

const appendByUri: AppendFile = (data, field, {uri, name, type}) =>
  data.append(field, {uri, name, type} as unknown as Blob);

const readBlob = (
  blob: Blob,
  method: 'readAsDataURL' | 'readAsText',
): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });

/** The answer to a call for a picture, which may be a refusal. */
const readPicture = async (blob: Blob, type: string): Promise<unknown> =>
  type.startsWith('application/json')
    ? JSON.parse(await readBlob(blob, 'readAsText'))
    : // Android's blobs come without their type.
      readBlob(blob.slice(0, blob.size, type), 'readAsDataURL');

export const createBackendAdapter = (
  baseURL: string,
  appendFile: AppendFile = appendByUri,
): BackendService => {
  // With credentials on, Android would share the score portals' cookie jar.
  const client = axios.create({
    baseURL,
    withCredentials: false,
    validateStatus: null,
  });

  const toFormData = async ({
    fields,
    files,
  }: NonNullable<BackendRequest['form']>): Promise<FormData> => {
    const data = new FormData();
    for (const [field, value] of Object.entries(fields)) {
      data.append(field, value);
    }
    for (const [field, list] of Object.entries(files)) {
      for (const file of list) {
        await appendFile(data, field, file);
      }
    }
    return data;
  };

  return {
    send: async ({path, body, form, image, onUploadProgress, ...rest}) => {
      const {status, headers, data} = await client.request<unknown>({
        ...rest,
        url: path,
        data: form ? await toFormData(form) : body,
        responseType: image ? 'blob' : undefined,
        onUploadProgress:
          onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
      });
      return {
        status,
        data: image
          ? await readPicture(data as Blob, String(headers['content-type']))
          : data,
      };
    },
  };
};
