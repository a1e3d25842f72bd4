import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Image} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePickingService} from '../ImagePickingService';
import type {LocalFile} from '../LocalFile';
import type {PhotoLibraryService} from '../PhotoLibraryService';

const JPEG_QUALITY = 85;
const NO_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

/** Small pictures too: they may be HEIC, or tell where they were taken. */
const reencode = async (
  source: string,
  longEdge: number,
): Promise<LocalFile> => {
  const {uri, name, size} = await ImageResizer.createResizedImage(
    source,
    longEdge,
    longEdge,
    'JPEG',
    JPEG_QUALITY,
    NO_ROTATION,
    CACHE_FOLDER,
    KEEP_METADATA,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {uri, name, size, type: 'image/jpeg'};
};

export const createImagePickingAdapter = (
  photoLibrary: PhotoLibraryService,
): ImagePickingService => {
  const pick: ImagePickingService['pick'] = async ({limit, longEdge}) => {
    // The system's picker would open whatever the player has refused.
    if (await photoLibrary.isDenied()) {
      return {status: 'denied'};
    }
    // To the library, a limit of 0 means no limit.
    if (limit < 1) {
      return {status: 'picked', images: []};
    }
    const {errorCode, assets = []} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
    });
    if (errorCode) {
      return {status: errorCode === 'permission' ? 'denied' : 'failed'};
    }
    // Older Android pickers ignore the limit. One at a time spares memory.
    const images: LocalFile[] = [];
    for (const {uri} of assets.slice(0, limit)) {
      if (!uri) {
        return {status: 'failed'};
      }
      images.push(await reencode(uri, longEdge));
    }
    return {status: 'picked', images};
  };

  return {
    pick: options => pick(options).catch(() => ({status: 'failed'})),
    exists: ({uri}) =>
      Image.getSize(uri).then(
        () => true,
        () => false,
      ),
  };
};
