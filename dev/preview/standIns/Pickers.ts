import type {FilePickingService} from '../../../services/FilePickingService';
import type {ImagePickingService} from '../../../services/ImagePickingService';
import type {LocalFile} from '../../../services/LocalFile';
import {device} from '../Device';

const chooseFiles = (accept: string, multiple: boolean): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });

const resize = async (file: File, longEdge: number): Promise<LocalFile> => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const uri = canvas.toDataURL('image/jpeg', 0.85);
  return {
    uri,
    name: file.name,
    type: 'image/jpeg',
    size: Math.round(uri.length * 0.75),
  };
};

export const imagePicking: ImagePickingService = {
  pick: async ({limit, longEdge}) => {
    if (device.get().photos === 'denied') {
      return {status: 'denied'};
    }
    const files = (await chooseFiles('image/*', true)).slice(0, limit);
    return Promise.all(files.map(file => resize(file, longEdge))).then(
      images => ({status: 'picked', images}),
      () => ({status: 'failed'}),
    );
  },
  exists: async () => true,
};

export const filePicking: FilePickingService = {
  pickSpreadsheet: async () => {
    const [file] = await chooseFiles('.csv,.tsv,.txt,.xlsx', false);
    return file
      ? {
          uri: URL.createObjectURL(file),
          name: file.name,
          type: file.type,
          size: file.size,
        }
      : null;
  },
};
